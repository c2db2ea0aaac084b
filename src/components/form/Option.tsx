import type { ReactNode } from 'react';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { Field } from './Field';

interface Wording {
  label: string;
  hint: string;
}

const MARKS = { radio: ['circle', 'check-circle'], checkbox: ['square', 'check-square'] } as const;

export function Option({
  label,
  hint,
  role,
  isOn,
  onPress,
}: Wording & { role: keyof typeof MARKS; isOn: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isOn} onPress={onPress} style={[styles.option, isOn && styles.on]}>
      <Stack fill>
        <Text strong>{label}</Text>
        <Text size="small" tone="muted">
          {hint}
        </Text>
      </Stack>
      <Icon name={MARKS[role][Number(isOn)]} size={22} tone={isOn ? 'accent' : 'outline'} />
    </Touchable>
  );
}

interface ListProps<Value extends string> {
  label: string;
  options: readonly Value[];
  wordingOf: (option: Value) => Wording;
  value: Value | null;
  error?: string;
  onChange: (value: Value) => void;
}

export function OptionList<Value extends string>({
  label,
  options,
  wordingOf,
  value,
  error,
  onChange,
}: ListProps<Value>): ReactNode {
  return (
    <Field error={error}>
      <Stack gap="s" role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Option
            key={option}
            {...wordingOf(option)}
            role="radio"
            isOn={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Stack>
    </Field>
  );
}

const useStyles = themed(colors => ({
  option: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderRadius: RADIUS.cover,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.accent },
}));
