import type { ReactNode } from 'react';
import { CONDITIONS } from '../../../utils/rules/adTerms';
import { OptionList } from '../Option';
import type { StepProps } from './stepProps';

export function ConditionStep({ form, errors, onChange }: StepProps): ReactNode {
  return (
    <OptionList
      label="Condition"
      options={CONDITIONS}
      value={form.condition}
      error={errors.condition}
      onChange={condition => onChange({ condition })}
    />
  );
}
