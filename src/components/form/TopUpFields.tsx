import type { ReactNode } from 'react';
import { PARTIES, type Party } from '#src/utils/rules/ad/adTerms';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import { ChooseOne } from './Chips';
import { MoneyField } from './Field';

interface TopUpForm {
  topUpAmount: string;
  topUpPayer: Party | null;
}

interface Props {
  form: TopUpForm;
  errors: FieldErrors;
  hint?: string;
  payerNames: Record<Party, string>;
  onChange: (changes: Partial<TopUpForm>) => void;
}

export function TopUpFields({
  form,
  errors,
  hint = 'Money that evens out the swap',
  payerNames,
  onChange,
}: Props): ReactNode {
  return (
    <>
      <MoneyField
        label="Top-up (optional)"
        hint={hint}
        value={form.topUpAmount}
        error={errors.topUpAmount}
        onChangeText={topUpAmount => onChange({ topUpAmount })}
      />
      {/[1-9]/.test(form.topUpAmount) && (
        <ChooseOne
          label="Who pays the top-up?"
          options={PARTIES}
          nameOf={party => payerNames[party]}
          value={form.topUpPayer}
          error={errors.topUpPayer}
          onChange={topUpPayer => onChange({ topUpPayer })}
        />
      )}
    </>
  );
}
