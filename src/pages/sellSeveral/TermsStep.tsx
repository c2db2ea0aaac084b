import { useState, type ReactNode } from 'react';
import { OfflineDraftNotice } from '#src/components/adForm/DraftSaved';
import { ExchangeFields } from '#src/components/adForm/ExchangeFields';
import type { FormProps } from '#src/components/adForm/formProps';
import { HandoverFields } from '#src/components/adForm/HandoverFields';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Heading } from '#src/components/ui/Text';
import { useRevealErrors } from '#src/utils/hooks/revealErrors';
import { useT } from '#src/utils/hooks/useT';
import { useIsOffline } from '#src/utils/state/store';
import { hasAny, termErrors } from './shelfForm';
import type { Shelf } from './useShelf';

interface Props {
  shelf: Shelf;
  failure: string | null;
  isUploading: boolean;
  onBack: () => void;
  onPublish: () => void;
}

export function TermsStep({ shelf: { rows, changeAll }, failure, isUploading, onBack, onPublish }: Props): ReactNode {
  const t = useT();
  const isOffline = useIsOffline();
  const revealErrors = useRevealErrors();
  const [showsErrors, setShowsErrors] = useState(false);
  // Every row holds the same terms.
  const [{ id, form }] = rows;
  const errors = termErrors(t, form);
  const fields: FormProps = { draftId: id, form, errors: showsErrors ? errors : {}, onChange: changeAll };

  function publish(): void {
    if (!hasAny(errors)) return onPublish();
    setShowsErrors(true);
    revealErrors();
  }

  return (
    <>
      <FormScroll>
        <Heading aria-live="polite">{t('sellSeveralPage.handoverQuestion')}</Heading>
        <HandoverFields {...fields} />
        <Heading>{t('sellSeveralPage.exchangeQuestion')}</Heading>
        <ExchangeFields {...fields} />
      </FormScroll>
      <BottomBar>
        {isOffline ? <OfflineDraftNotice /> : <Notice isError>{failure}</Notice>}
        <Row>
          <Button look="secondary" label={t('ui.back')} onPress={onBack} />
          <Button
            grow
            label={isUploading ? t('adForm.uploading') : t('sellSeveralPage.publish', { count: rows.length })}
            disabled={isOffline || isUploading}
            onPress={publish}
          />
        </Row>
      </BottomBar>
    </>
  );
}
