import { type ReactNode, useState } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { Field } from '#src/components/form/Field';
import { OptionList } from '#src/components/form/Option';
import { Icon } from '#src/components/ui/Icon';
import { FormScroll, Stack } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { conditionsOn } from '#src/utils/rules/ad/adTerms';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

export function ConditionSelect({ form, error, onChange }: FormProps & { error?: string }): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const conditions = conditionsOn(form.platformId);
  const chosen = form.condition && conditions[form.condition].label;
  return (
    <Field error={error}>
      <Touchable
        aria-label={`Condition: ${chosen ?? 'not chosen'}`}
        onPress={() => setOpen(true)}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <Stack fill>
          <Text tone={chosen ? 'text' : 'muted'}>{chosen ?? 'Condition'}</Text>
        </Stack>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
      {isOpen && (
        <Sheet title={form.game?.title ?? 'Condition'} onClose={() => setOpen(false)}>
          <FormScroll>
            <OptionList
              label="Condition"
              options={conditions}
              value={form.condition}
              onChange={condition => {
                setOpen(false);
                onChange({ condition });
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
