import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '#src/utils/hooks/useT';
import { SPACE, TYPE } from '#src/utils/theme/tokens';
import { TextField } from './Field';

type Props = ComponentProps<typeof TextField>;

export function EmailField(props: Props): ReactNode {
  return <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

/** For the six digits from a mail. */
export function CodeField(props: Omit<Props, 'label'>): ReactNode {
  const t = useT();
  return (
    <TextField
      label={t('account.code')}
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ code: { fontSize: TYPE.heading.fontSize, letterSpacing: SPACE.xs } });
