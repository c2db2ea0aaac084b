import { useState, type ReactNode } from 'react';
import { OfflineDraftNotice } from '#src/components/adForm/DraftSaved';
import type { FormProps } from '#src/components/adForm/formProps';
import { HandoverFields } from '#src/components/adForm/HandoverFields';
import { Option } from '#src/components/form/Option';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Heading } from '#src/components/ui/Text';
import { hasOwnExchange } from '#src/utils/drafts/fillShelf';
import { useRevealErrors } from '#src/utils/hooks/revealErrors';
import { useT } from '#src/utils/hooks/useT';
import { useIsOffline } from '#src/utils/state/store';
import { hasAny, termErrors } from './shelfForm';
import { Summary } from './Summary';
import type { Shelf } from './useShelf';

interface Props {
  shelf: Shelf;
  failure: string | null;
  isUploading: boolean;
  onBack: () => void;
  onPublish: () => void;
}

export function TermsStep({ shelf: { rows, change }, failure, isUploading, onBack, onPublish }: Props): ReactNode {
  const t = useT();
  const isOffline = useIsOffline();
  const revealErrors = useRevealErrors();
  const [showsErrors, setShowsErrors] = useState(false);
  // Every row holds the same handover.
  const [{ id, form }] = rows;
  const errors = termErrors(t, form);
  const fields: FormProps = {
    draftId: id,
    form,
    errors: showsErrors ? errors : {},
    onChange: changes =>
      change(
        rows.map(row => row.id),
        changes,
      ),
  };
  const plain = rows.filter(row => !hasOwnExchange(row.form));
  const takesAny = plain.every(row => row.form.exchangeMode === 'any');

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
        {plain.length > 0 && (
          <Option
            role="checkbox"
            label={t('sellSeveralPage.anyExchange')}
            hint={t('adForm.exchange.any.hint')}
            isOn={takesAny}
            onPress={() =>
              change(
                plain.map(row => row.id),
                { exchangeMode: takesAny ? 'off' : 'any', topUpAmount: '' },
              )
            }
          />
        )}
        <Heading>{t('sellSeveralPage.summary')}</Heading>
        <Summary rows={rows} />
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
