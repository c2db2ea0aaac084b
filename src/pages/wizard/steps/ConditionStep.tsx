import type { ReactNode } from 'react';
import { CopyFields } from '#src/components/adForm/CopyFields';
import type { FormProps } from '#src/components/adForm/formProps';
import { OptionList } from '#src/components/form/Option';
import { useT } from '#src/utils/hooks/useT';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { conditionOn } from '#src/utils/rules/ad/adWording';

export function ConditionStep(fields: FormProps): ReactNode {
  const { form, errors, onChange } = fields;
  const t = useT();
  return (
    <>
      <OptionList
        label={t('condition.label')}
        options={CONDITION_IDS}
        wordingOf={condition => conditionOn(t, form.platformId, condition)}
        value={form.condition}
        error={errors.condition}
        onChange={condition => onChange({ condition })}
      />
      <CopyFields {...fields} />
    </>
  );
}
