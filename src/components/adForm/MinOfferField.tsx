import type { ReactNode } from 'react';
import { MoneyField } from '#src/components/form/Field';
import { useT } from '#src/utils/hooks/useT';
import type { FormProps } from './formProps';

export function MinOfferField({ form, errors, onChange }: Omit<FormProps, 'draftId'>): ReactNode {
  const t = useT();
  return (
    <MoneyField
      label={t('adForm.minOffer')}
      hint={t('adForm.minOfferHint')}
      value={form.minOffer}
      error={errors.minOffer}
      onChangeText={minOffer => onChange({ minOffer })}
    />
  );
}
