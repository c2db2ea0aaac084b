import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type Tone, TYPE } from '#src/utils/theme/tokens';
import { useColors } from '#src/utils/theme/useTheme';

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  tone?: Tone;
  strong?: boolean;
}

export function Text({ size = 'body', tone = 'text', strong, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      {...props}
      style={[styles.text, styles[size], strong && styles.strong, { color: useColors()[tone] }, style]}
    />
  );
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }): ReactNode {
  return <Text role="heading" aria-level={level} size="heading" strong {...props} />;
}

export function Price({ style, ...props }: Props): ReactNode {
  return <Text strong {...props} style={[styles.figures, style]} />;
}

const styles = StyleSheet.create({
  ...TYPE,
  // A browser breaks a long word only once the text has a width to keep to.
  text: { maxWidth: '100%' },
  strong: { fontWeight: '600' },
  figures: { fontVariant: ['tabular-nums'] },
});
