import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { useChangeAdMutation } from '#src/utils/api/ads';
import { api } from '#src/utils/api/api';
import { apiError } from '#src/utils/api/http';
import { toast, toastError } from '#src/utils/device/toast';
import { draftDiscarded, editDraftId } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { canChangeAd, isOpen, type OwnerAction } from '#src/utils/rules/ad/adStates';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { useAppDispatch } from '#src/utils/state/store';
import { AdLayout } from './AdLayout';
import { MarkSoldSheet } from './MarkSoldSheet';
import { OwnerNote, TakedownReason } from './OwnerNote';
import { deleteQuestion } from './ownerQuestions';

type FinalAction = 'sold' | 'delete';

export function OwnerView({ ad }: { ad: Ad }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [changeAd, { isLoading }] = useChangeAdMutation();
  const [asking, setAsking] = useState<FinalAction | null>(null);
  const { id, status, own } = ad;

  function ask(action: FinalAction): void {
    // Offers may have come, or been accepted on another device, since the ad was read.
    dispatch(api.util.invalidateTags(['Ad']));
    setAsking(action);
  }

  function finish(action: OwnerAction): void {
    toast(t(`adPage.after.${action}`));
    if (action === 'sold' || action === 'delete') dispatch(draftDiscarded(editDraftId(id)));
    if (action === 'delete') showTab(navigation, { screen: 'MyAds' });
  }

  async function act(action: Exclude<OwnerAction, 'sold'>): Promise<void> {
    const { error } = await changeAd({ id, action });
    if (error) toastError(apiError(error).message);
    else finish(action);
  }

  const close = (): void => setAsking(null);
  const sheet = (
    <>
      {asking === 'delete' && (
        <ConfirmSheet {...deleteQuestion(t, ad)} onConfirm={() => act('delete')} onClose={close} />
      )}
      {asking === 'sold' && canChangeAd(status, 'sold') && (
        <MarkSoldSheet ad={ad} onSold={() => finish('sold')} onClose={close} />
      )}
    </>
  );
  return (
    <AdLayout
      ad={ad}
      sheet={sheet}
      note={<OwnerNote ad={ad} />}
      aside={status === 'hidden' && <TakedownReason ad={ad} />}
    >
      {isOpen(status) && (
        <Button grow look="secondary" label={t('ui.edit')} onPress={() => navigation.navigate('Wizard', { ad: id })} />
      )}
      {canChangeAd(status, 'pause') && (
        <Button grow look="secondary" label={t('adPage.pause')} disabled={isLoading} onPress={() => act('pause')} />
      )}
      {canChangeAd(status, 'resume') && (
        <Button
          grow
          look="secondary"
          label={own?.expiredAt ? t('adPage.renew') : t('adPage.resume')}
          disabled={isLoading}
          onPress={() => act('resume')}
        />
      )}
      {canChangeAd(status, 'sold') && <Button grow label={t('adPage.markSold')} onPress={() => ask('sold')} />}
      {isOpen(status) ? (
        <IconButton label={t('adPage.delete')} icon="trash-2" onPress={() => ask('delete')} />
      ) : (
        <Button grow look="secondary" icon="trash-2" label={t('adPage.delete')} onPress={() => ask('delete')} />
      )}
    </AdLayout>
  );
}
