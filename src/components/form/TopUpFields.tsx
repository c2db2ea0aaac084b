import type { ReactNode } from 'react';
import { useT } from '#src/utils/hooks/useT';
import { PARTIES, type Party } from '#src/utils/rules/ad/adTerms';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import type { Phrase } from '#src/utils/text/phrase';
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
  payerNames: Record<Party, Phrase>;
  onChange: (changes: Partial<TopUpForm>) => void;
}

export function TopUpFields({ form, errors, hint, payerNames, onChange }: Props): ReactNode {
  const t = useT();
  return (
    <>
      <MoneyField
        label={t('offer.optionalTopUp')}
        hint={hint ?? t('offer.topUpHint')}
        value={form.topUpAmount}
        error={errors.topUpAmount}
        onChangeText={topUpAmount => onChange({ topUpAmount })}
      />
      {/[1-9]/.test(form.topUpAmount) && (
        <ChooseOne
          label={t('offer.whoPays')}
          options={PARTIES}
          nameOf={party => t(payerNames[party])}
          value={form.topUpPayer}
          error={errors.topUpPayer}
          onChange={topUpPayer => onChange({ topUpPayer })}
        />
      )}
    </>
  );
}
