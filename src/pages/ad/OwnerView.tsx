import { type ReactNode, useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useChangeAdMutation } from '../../utils/api/ads';
import { api } from '../../utils/api/api';
import { apiError } from '../../utils/api/http';
import { toast, toastError } from '../../utils/device/toast';
import { pendingText } from '../../utils/format/ad';
import { longDate } from '../../utils/format/time';
import { showTab, useAppNavigation } from '../../utils/navigation/routes';
import { canChangeAd, isOpen, type OwnerAction } from '../../utils/rules/adStates';
import { dotted } from '../../utils/rules/adWording';
import type { Ad } from '../../utils/rules/views';
import { draftDiscarded, editDraftId } from '../../utils/state/drafts';
import { useAppDispatch } from '../../utils/state/store';
import { AdLayout } from './AdLayout';
import { type FinalAction, ownerQuestion } from './ownerQuestions';

const DONE = { pause: 'Ad paused', resume: 'Ad is live again', sold: 'Marked as sold', delete: 'Ad deleted' };

function ownerNote({ status, own }: Ad): string {
  if (status === 'hidden') return 'The marketplace took this ad down';
  return dotted(
    own?.pendingOffers ? pendingText(own.pendingOffers) : 'Your ad',
    own?.expiresAt && `Expires on ${longDate(own.expiresAt)}`,
    own?.expiredAt && `Expired on ${longDate(own.expiredAt)}`,
  );
}

export function OwnerView({ ad }: { ad: Ad }): ReactNode {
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

  async function act(action: OwnerAction): Promise<void> {
    const { error } = await changeAd({ id, action });
    if (error) return toastError(apiError(error).message);
    toast(DONE[action]);
    if (action === 'sold' || action === 'delete') dispatch(draftDiscarded(editDraftId(id)));
    if (action === 'delete') showTab(navigation, { screen: 'MyAds' });
  }

  const sheet = asking && (
    <ConfirmSheet {...ownerQuestion(asking, ad)} onConfirm={() => act(asking)} onClose={() => setAsking(null)} />
  );
  return (
    <AdLayout ad={ad} sheet={sheet} note={ownerNote(ad)}>
      {isOpen(status) && (
        <Button grow look="secondary" label="Edit" onPress={() => navigation.navigate('Wizard', { ad: id })} />
      )}
      {canChangeAd(status, 'pause') && (
        <Button grow look="secondary" label="Pause" disabled={isLoading} onPress={() => act('pause')} />
      )}
      {canChangeAd(status, 'resume') && (
        <Button
          grow
          look="secondary"
          label={own?.expiredAt ? 'Renew' : 'Resume'}
          disabled={isLoading}
          onPress={() => act('resume')}
        />
      )}
      {canChangeAd(status, 'sold') && <Button grow label="Mark sold" onPress={() => ask('sold')} />}
      {isOpen(status) ? (
        <IconButton label="Delete" icon="trash-2" onPress={() => ask('delete')} />
      ) : (
        <Button grow look="secondary" icon="trash-2" label="Delete" onPress={() => ask('delete')} />
      )}
    </AdLayout>
  );
}
