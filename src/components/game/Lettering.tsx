import type { ReactNode } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';

export interface LetteringProps {
  children: string;
  style: StyleProp<TextStyle>;
}

/** Words that are part of a picture, so they do not follow the system's text size. */
export function Lettering(props: LetteringProps): ReactNode {
  return <Text allowFontScaling={false} numberOfLines={7} {...props} />;
}
