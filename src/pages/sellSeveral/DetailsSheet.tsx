import type { ReactNode } from 'react';
import { ContentFields } from '#src/components/adForm/ContentFields';
import { CopyFields } from '#src/components/adForm/CopyFields';
import { ExchangeFields } from '#src/components/adForm/ExchangeFields';
import type { FormProps } from '#src/components/adForm/formProps';
import { GameFields } from '#src/components/adForm/GameFields';
import { MinOfferField } from '#src/components/adForm/MinOfferField';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { useT } from '#src/utils/hooks/useT';

/** What few rows need, and so has no place on the list: photos, a description, what the copy is, an exchange. */
export function DetailsSheet({ onClose, ...fields }: FormProps & { onClose: () => void }): ReactNode {
  const t = useT();
  return (
    <Sheet tall title={t('sellSeveralPage.yourCopy')} onClose={onClose}>
      <FormScroll>
        <GameFields {...fields} />
        <CopyFields {...fields} />
        <ContentFields {...fields} />
        {fields.form.priceMode === 'offers' && <MinOfferField {...fields} />}
        <ExchangeFields {...fields} />
      </FormScroll>
      <BottomBar>
        <Button label={t('ui.done')} onPress={onClose} />
      </BottomBar>
    </Sheet>
  );
}
