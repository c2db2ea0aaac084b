import type { ReactNode } from 'react';
import { MoneyField } from '../../../components/Field';
import { OptionList } from '../Option';
import type { StepProps } from './stepProps';

const MODES = {
  fixed: { label: 'Fixed price', hint: 'Buyers take it at your price' },
  offers: { label: 'Open to offers', hint: 'Buyers propose a price, and you choose' },
};

export function PriceStep({ form, errors, onChange }: StepProps): ReactNode {
  const isFixed = form.priceMode === 'fixed';
  return (
    <>
      <OptionList
        label="Kind of price"
        options={MODES}
        value={form.priceMode}
        onChange={priceMode => onChange({ priceMode })}
      />
      <MoneyField
        label={isFixed ? 'Price' : 'Asking price (optional)'}
        value={form.price}
        error={errors.price}
        onChangeText={price => onChange({ price })}
      />
      {!isFixed && (
        <MoneyField
          label="Minimum offer (optional)"
          hint="Buyers see it, and cannot offer less"
          value={form.minOffer}
          error={errors.minOffer}
          onChangeText={minOffer => onChange({ minOffer })}
        />
      )}
    </>
  );
}
