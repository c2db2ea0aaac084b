import type { ReactNode } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { OptionList } from '#src/components/form/Option';
import { useT } from '#src/utils/hooks/useT';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { conditionOn } from '#src/utils/rules/ad/adWording';

export function ConditionStep({ form, errors, onChange }: FormProps): ReactNode {
  const t = useT();
  return (
    <OptionList
      label={t('condition.label')}
      options={CONDITION_IDS}
      wordingOf={condition => conditionOn(t, form.platformId, condition)}
      value={form.condition}
      error={errors.condition}
      onChange={condition => onChange({ condition })}
    />
  );
}
