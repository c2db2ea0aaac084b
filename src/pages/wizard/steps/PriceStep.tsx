import type { ReactNode } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { MoneyField } from '#src/components/form/Field';
import { OptionList } from '#src/components/form/Option';
import { PriceAdvice } from './PriceAdvice';

const MODES = {
  fixed: { label: 'Fixed price', hint: 'Buyers take it at your price' },
  offers: { label: 'Open to offers', hint: 'Buyers propose a price, and you choose' },
};

export function PriceStep({ form, errors, onChange }: FormProps): ReactNode {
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
      {/* Last, so that it moves nothing when it arrives. */}
      <PriceAdvice form={form} onChange={onChange} />
    </>
  );
}
