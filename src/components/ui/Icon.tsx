import type { ReactNode } from 'react';
import Feather from 'react-native-vector-icons/Feather';
import type glyphs from 'react-native-vector-icons/glyphmaps/Feather.json';
import type { Tone } from '#src/utils/theme/tokens';
import { useColors } from '#src/utils/theme/useTheme';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ name, size = 20, tone = 'text', color }: Props): ReactNode {
  const colors = useColors();
  return <Feather aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
