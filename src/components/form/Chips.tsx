import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Row } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable, type TouchableProps } from '#src/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed, useIsWide } from '#src/utils/theme/useTheme';
import { Field } from './Field';

export function Chip({
  label,
  isOn,
  role = 'checkbox',
  ...props
}: TouchableProps & { label: string; isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isOn} {...props} style={styles.target}>
      <Row style={[styles.chip, isOn && styles.on]}>
        <Text size="small" strong tone={isOn ? 'onAccent' : 'text'}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Ends a short list of chips, and leads to the rest. */
export function MoreChip({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Row gap="xs" style={styles.more}>
        <Text size="small" strong tone="accent">
          {label}
        </Text>
        <Icon name="chevron-down" size={16} tone="accent" />
      </Row>
    </Touchable>
  );
}

export function ChipRows(props: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().group, props.style]} />;
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ children, isDisabled }: { children: ReactNode; isDisabled?: boolean }): ReactNode {
  const styles = useStyles();
  // A mouse cannot scroll sideways, so on a desktop the chips wrap.
  if (useIsWide()) return <ChipRows style={styles.stripContent}>{children}</ChipRows>;
  return (
    <ScrollView
      horizontal
      // Disabled chips take no focus, so a keyboard could not scroll it otherwise.
      tabIndex={isDisabled ? 0 : undefined}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

interface GroupProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  hint?: string;
  error?: string;
  /** Follows the last chip. */
  children?: ReactNode;
}

function ChipGroup<Value>({
  label,
  options,
  nameOf,
  hint,
  error,
  children,
  role,
  isOn,
  onPress,
}: GroupProps<Value> & {
  role: 'radio' | 'checkbox';
  isOn: (option: Value) => boolean;
  onPress: (option: Value) => void;
}): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipRows role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {options.map(option => (
          <Chip
            key={String(option)}
            role={role}
            label={nameOf(option)}
            isOn={isOn(option)}
            onPress={() => onPress(option)}
          />
        ))}
        {children}
      </ChipRows>
    </Field>
  );
}

export function ChooseOne<Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & { value: Value | null; onChange: (value: Value) => void }): ReactNode {
  return <ChipGroup {...group} role="radio" isOn={option => option === value} onPress={onChange} />;
}

/** For an optional fact: a tap on the chosen chip takes it back. */
export function ChooseAtMostOne<Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & { value: Value | null; onChange: (value: Value | null) => void }): ReactNode {
  return (
    <ChipGroup
      {...group}
      role="checkbox"
      isOn={option => option === value}
      onPress={option => onChange(option === value ? null : option)}
    />
  );
}

export function ChooseMany<Value>({
  values,
  onChange,
  ...group
}: GroupProps<Value> & { values: Value[]; onChange: (values: Value[]) => void }): ReactNode {
  return (
    <ChipGroup
      {...group}
      role="checkbox"
      isOn={option => values.includes(option)}
      onPress={option => onChange(toggled(values, option))}
    />
  );
}

export function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

const useStyles = themed(colors => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.full },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
  },
  more: { paddingHorizontal: SPACE.xs },
  on: { backgroundColor: colors.accent },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { paddingHorizontal: SPACE.l, columnGap: SPACE.s },
}));
