import type { ReactNode } from 'react';
import type { FormProps } from '../../../components/adForm/formProps';
import { OptionList } from '../../../components/Option';
import { conditionsOn } from '../../../utils/rules/adTerms';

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
