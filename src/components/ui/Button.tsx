import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACE, type Tone, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { useColors } from '#src/utils/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'fill', ink: 'text' },
  danger: { ground: 'danger', ink: 'onAccent' },
  quiet: { ground: null, ink: 'accent' },
  muted: { ground: null, ink: 'muted' },
  quietDanger: { ground: null, ink: 'danger' },
} satisfies Record<string, { ground: Tone | null; ink: Tone }>;

interface Props extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
}

export function Button({ label, look = 'primary', icon, busy, grow, style, onPress, ...props }: Props): ReactNode {
  const colors = useColors();
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, grow && styles.grow, ground && { backgroundColor: colors[ground] }, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} size={18} tone={ink} />}
      <Text strong tone={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A word in a page's header, for what is seldom needed. */
export function HeaderButton(props: Pick<Props, 'label' | 'onPress'>): ReactNode {
  return <Button {...props} look="muted" style={styles.inHeader} />;
}

export function IconButton({
  label,
  icon,
  tone,
  style,
  ...props
}: TouchableProps & { label: string; icon: IconName; tone?: Tone }): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.iconButton, style]}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  inHeader: { paddingHorizontal: SPACE.s },
  grow: { flexGrow: 1 },
  label: { textAlign: 'center', flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
