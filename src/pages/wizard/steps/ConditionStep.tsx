import type { ReactNode } from 'react';
import { conditionsOn } from '../../../utils/rules/adTerms';
import { OptionList } from '../Option';
import type { StepProps } from './stepProps';

export function ConditionStep({ form, errors, onChange }: StepProps): ReactNode {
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
