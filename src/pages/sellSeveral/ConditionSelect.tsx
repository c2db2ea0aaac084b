import { useState, type ReactNode } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { Field } from '#src/components/form/Field';
import { OptionList } from '#src/components/form/Option';
import { Icon } from '#src/components/ui/Icon';
import { FormScroll, Stack } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { conditionOn } from '#src/utils/rules/ad/adWording';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

export function ConditionSelect({ form, error, onChange }: FormProps & { error?: string }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen = form.condition && conditionOn(t, form.platformId, form.condition).label;
  return (
    <Field error={error}>
      <Touchable
        aria-label={chosen ? t('sellSeveralPage.conditionIs', { condition: chosen }) : t('sellSeveralPage.noCondition')}
        onPress={() => setOpen(true)}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <Stack fill>
          <Text tone={chosen ? 'text' : 'muted'}>{chosen ?? t('condition.label')}</Text>
        </Stack>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
      {isOpen && (
        <Sheet title={form.game?.title ?? t('condition.label')} onClose={() => setOpen(false)}>
          <FormScroll>
            <OptionList
              label={t('condition.label')}
              options={CONDITION_IDS}
              wordingOf={condition => conditionOn(t, form.platformId, condition)}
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
