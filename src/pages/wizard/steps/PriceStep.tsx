import type { ReactNode } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { MinOfferField } from '#src/components/adForm/MinOfferField';
import { MoneyField } from '#src/components/form/Field';
import { OptionList } from '#src/components/form/Option';
import { useT } from '#src/utils/hooks/useT';
import { PRICE_MODES } from '#src/utils/rules/ad/adTerms';
import { PriceAdvice } from './PriceAdvice';

export function PriceStep({ form, errors, onChange }: FormProps): ReactNode {
  const t = useT();
  return (
    <>
      <OptionList
        label={t('wizardPage.priceKind')}
        options={PRICE_MODES}
        wordingOf={mode => ({ label: t(`ad.priceMode.${mode}`), hint: t(`wizardPage.priceModeHint.${mode}`) })}
        value={form.priceMode}
        onChange={priceMode =>
          onChange({ priceMode, ...(priceMode === 'swap' && form.exchangeMode === 'off' && { exchangeMode: 'any' }) })
        }
      />
      {form.priceMode !== 'swap' && <PriceFields form={form} errors={errors} onChange={onChange} />}
    </>
  );
}

function PriceFields({ form, errors, onChange }: Omit<FormProps, 'draftId'>): ReactNode {
  const t = useT();
  const isFixed = form.priceMode === 'fixed';
  return (
    <>
      <MoneyField
        label={isFixed ? t('ad.price') : t('wizardPage.askingPrice')}
        value={form.price}
        error={errors.price}
        onChangeText={price => onChange({ price })}
      />
      {!isFixed && <MinOfferField form={form} errors={errors} onChange={onChange} />}
      {/* Last, so that it moves nothing when it arrives. */}
      <PriceAdvice form={form} onChange={onChange} />
    </>
  );
}
