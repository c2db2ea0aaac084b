import { useState, type ReactNode } from 'react';
import { IconButton } from '#src/components/ui/Button';
import { pickPhotos } from '#src/utils/device/photos';
import { toastError } from '#src/utils/device/toast';
import { upload } from '#src/utils/drafts/uploadPhoto';
import { useT } from '#src/utils/hooks/useT';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import { useAppDispatch } from '#src/utils/state/store';

/** Picks a photo and uploads it. It then goes out as a message of its own. */
export function AddPhoto({ onUploaded }: { onUploaded: (photo: Photo) => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [isBusy, setBusy] = useState(false);

  async function add(): Promise<void> {
    const [local] = await pickPhotos('library', 1);
    if (!local) return;
    setBusy(true);
    const { uploaded, refusal } = await dispatch(upload(local));
    setBusy(false);
    if (uploaded) onUploaded(uploaded);
    else toastError(refusal ?? t('conversationPage.photoFailed'));
  }

  return (
    <IconButton
      icon={isBusy ? 'loader' : 'image'}
      tone="muted"
      label={t('conversationPage.addPhoto')}
      disabled={isBusy}
      onPress={() => add().catch((error: Error) => toastError(error.message))}
    />
  );
}
