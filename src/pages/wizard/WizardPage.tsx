import type { StackScreenProps } from '@react-navigation/stack';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { DraftSaved } from '#src/components/adForm/DraftSaved';
import { Screen } from '#src/components/shell/Screen';
import { useFindPublished } from '#src/utils/api/saveAd';
import { editedParts } from '#src/utils/drafts/draftMerge';
import { editDraftId, type Draft } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import type { StackParams } from '#src/utils/navigation/routes';
import { useAppSelector, useUser } from '#src/utils/state/store';
import { EditAd } from './EditAd';
import { LeaveEditSheet } from './LeaveEditSheet';
import { NewAd } from './NewAd';

export function WizardPage({ route, navigation }: StackScreenProps<StackParams, 'Wizard'>): ReactNode {
  const t = useT();
  const { ad: editedId, draft: requestedId, ...picked } = route.params ?? {};
  const userId = useUser()?.id;
  const drafts = useAppSelector(state => state.drafts.byId);
  const [opened] = useState(() => ({ requested: drafts[requestedId ?? ''] as Draft | undefined, key: nanoid() }));
  // An address can name a draft that is published, or another member's. Either way a new one starts.
  const newAdDraftId =
    opened.requested && opened.requested.ownerId === userId ? opened.requested.id : `${userId}-${opened.key}`;
  const draftId = editedId ? editDraftId(editedId) : newAdDraftId;
  const isSaved = draftId in drafts;
  useFindPublished(opened.requested?.id === draftId ? [opened.requested] : []);
  // A draft that turns out to be published edits its ad, and the screen keeps to that ad once the draft is gone.
  const [made, setMade] = useState<{ draftId: string; adId: string } | null>(null);
  const madeId = drafts[draftId]?.adId;
  if (madeId && made?.draftId !== draftId) setMade({ draftId, adId: madeId });
  const adId = editedId ?? (made?.draftId === draftId ? made.adId : null);

  // With the draft in the address, a reload comes back to it.
  useEffect(() => {
    if (isSaved && !adId) navigation.setParams({ draft: draftId });
  }, [isSaved, adId, draftId, navigation]);

  const [leaving, setLeaving] = useState<{ goBack: () => void } | null>(null);
  // An edit that is being saved has nothing left to decide.
  const unsaved =
    isSaved && drafts[draftId].sent.length === 0 && editedParts(drafts[draftId]).length > 0 ? drafts[draftId] : null;

  return (
    <Screen
      title={adId ? t('wizardPage.editAd') : t('screen.Wizard')}
      leave="close"
      onLeave={unsaved ? goBack => setLeaving({ goBack }) : undefined}
      width="form"
      trailing={isSaved && <DraftSaved />}
    >
      <MemberGate needsProfile signInTitle={t('wizardPage.signIn')}>
        {user =>
          adId ? (
            <EditAd key={draftId} user={user} adId={adId} draftId={draftId} />
          ) : (
            <NewAd key={draftId} user={user} draftId={draftId} picked={picked} />
          )
        }
      </MemberGate>
      {leaving && unsaved && (
        <LeaveEditSheet draft={unsaved} onLeave={leaving.goBack} onClose={() => setLeaving(null)} />
      )}
    </Screen>
  );
}
