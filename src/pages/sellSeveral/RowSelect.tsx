import { useState, type ReactNode } from 'react';
import { Field } from '#src/components/form/Field';
import { OptionList } from '#src/components/form/Option';
import { Icon } from '#src/components/ui/Icon';
import { FormScroll, Stack } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

interface Props<Value extends string> {
  /** Of the sheet. */
  title: string;
  label: string;
  /** For a screen reader, with the value. */
  name: string;
  options: readonly Value[];
  wordingOf: (option: Value) => { label: string; hint: string };
  value: Value | null;
  error?: string;
  onChange: (value: Value) => void;
}

/** Shows one choice in a row, and the others in a sheet. */
export function RowSelect<Value extends string>({ title, name, error, onChange, ...list }: Props<Value>): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen = list.value && list.wordingOf(list.value).label;
  return (
    <Field error={error}>
      <Touchable aria-label={name} onPress={() => setOpen(true)} style={[styles.box, Boolean(error) && styles.invalid]}>
        <Stack fill>
          <Text tone={chosen ? 'text' : 'muted'}>{chosen ?? list.label}</Text>
        </Stack>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <FormScroll>
            <OptionList
              {...list}
              onChange={value => {
                setOpen(false);
                onChange(value);
              }}
            />
          </FormScroll>
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = themed(colors => ({
  box: {
    // As tall as a text field with its border.
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: SPACE.m,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.cover,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.danger },
}));
