import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../utils/theme/tokens';
import { themed, useIsWide } from '../utils/theme/useTheme';
import { Field } from './Field';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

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

/** One line of chips that scrolls sideways. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  // A mouse cannot scroll sideways, so on a desktop the chips wrap.
  if (useIsWide()) return <View style={[styles.group, styles.stripContent]}>{children}</View>;
  return (
    <ScrollView
      horizontal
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
  error?: string;
}

function ChipGroup<Value>({
  label,
  options,
  nameOf,
  error,
  role,
  isOn,
  onPress,
}: GroupProps<Value> & {
  role: 'radio' | 'checkbox';
  isOn: (option: Value) => boolean;
  onPress: (option: Value) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label} error={error}>
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
        {options.map(option => (
          <Chip
            key={String(option)}
            role={role}
            label={nameOf(option)}
            isOn={isOn(option)}
            onPress={() => onPress(option)}
          />
        ))}
      </View>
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
  on: { backgroundColor: colors.accent },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { paddingHorizontal: SPACE.l, columnGap: SPACE.s },
}));
