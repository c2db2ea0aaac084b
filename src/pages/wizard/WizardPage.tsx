import type { StackScreenProps } from '@react-navigation/stack';
import { nanoid } from '@reduxjs/toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MemberGate } from '../../components/account/MemberGate';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useAdQuery } from '../../utils/api/ads';
import type { StackParams } from '../../utils/navigation/routes';
import type { User } from '../../utils/rules/views';
import { type AdForm, type Draft, editDraftId } from '../../utils/state/drafts';
import { useAppSelector, useUser } from '../../utils/state/store';
import { SPACE } from '../../utils/theme/tokens';
import { formOfAd, newForm } from './adForm';
import { Wizard } from './Wizard';

export function WizardPage({ route, navigation }: StackScreenProps<StackParams, 'Wizard'>): ReactNode {
  const { ad: adId, draft: requestedId } = route.params ?? {};
  const userId = useUser()?.id;
  const drafts = useAppSelector(state => state.drafts.byId);
  const [opened] = useState(() => ({ requested: drafts[requestedId ?? ''] as Draft | undefined, key: nanoid() }));
  // An address can name a draft that is published, or another member's. Either way a new one starts.
  const newAdDraftId =
    opened.requested && opened.requested.ownerId === userId ? opened.requested.id : `${userId}-${opened.key}`;
  const draftId = adId ? editDraftId(adId) : newAdDraftId;
  const isSaved = draftId in drafts;

  // With the draft in the address, a reload comes back to it.
  useEffect(() => {
    if (isSaved && !adId) navigation.setParams({ draft: draftId });
  }, [isSaved, adId, draftId, navigation]);

  return (
    <Screen
      title={adId ? 'Edit ad' : 'Sell a game'}
      leave="close"
      width="form"
      trailing={
        isSaved && (
          <Text size="small" tone="muted" style={styles.saved}>
            Draft saved
          </Text>
        )
      }
    >
      <MemberGate needsProfile signInTitle="Sign in to sell a game">
        {user => (adId ? <EditAd user={user} adId={adId} /> : <NewAd key={draftId} user={user} draftId={draftId} />)}
      </MemberGate>
    </Screen>
  );
}

function startingDraft(id: string, user: User, adId: string | null, form: AdForm): Draft {
  return { id, ownerId: user.id, adId, form, step: 0, savedAt: 0 };
}

function NewAd({ user, draftId }: { user: User; draftId: string }): ReactNode {
  const habits = useAppSelector(state => state.drafts.habits[user.id]);
  return <Wizard start={startingDraft(draftId, user, null, newForm(user, habits))} />;
}

function EditAd({ user, adId }: { user: User; adId: string }): ReactNode {
  const { currentData: ad, error, isFetching, refetch } = useAdQuery({ id: adId });
  if (ad?.own) return <Wizard start={startingDraft(editDraftId(adId), user, adId, formOfAd(ad))} />;
  if (isFetching) return <Spinner />;
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <EmptyState icon="lock" message="Only its seller can edit an ad" />
  );
}

const styles = StyleSheet.create({ saved: { paddingRight: SPACE.m } });
