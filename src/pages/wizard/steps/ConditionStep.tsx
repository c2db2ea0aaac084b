import type { ReactNode } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { OptionList } from '#src/components/form/Option';
import { conditionsOn } from '#src/utils/rules/ad/adTerms';

export function ConditionStep({ form, errors, onChange }: FormProps): ReactNode {
  return (
    <OptionList
      label="Condition"
      options={conditionsOn(form.platformId)}
      value={form.condition}
      error={errors.condition}
      onChange={condition => onChange({ condition })}
    />
  );
}
