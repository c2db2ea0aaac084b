import type { StackScreenProps } from '@react-navigation/stack';
import { nanoid } from '@reduxjs/toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { MemberGate } from '../../components/account/MemberGate';
import { DraftSaved } from '../../components/adForm/DraftSaved';
import { Screen } from '../../components/Screen';
import type { StackParams } from '../../utils/navigation/routes';
import { rowsOf } from '../../utils/state/shelves';
import { useAppSelector } from '../../utils/state/store';
import { ShelfSteps } from './ShelfSteps';

export function SellSeveralPage({ route, navigation }: StackScreenProps<StackParams, 'SellSeveral'>): ReactNode {
  const [newId] = useState(() => nanoid());
  const shelfId = route.params?.draft ?? newId;
  const isSaved = useAppSelector(state => rowsOf(state.drafts, shelfId, state.session.user?.id).length > 0);

  // With the draft in the address, a reload comes back to it.
  useEffect(() => {
    if (isSaved) navigation.setParams({ draft: shelfId });
  }, [isSaved, shelfId, navigation]);

  return (
    <Screen title="Sell several" leave="close" width="form" trailing={isSaved && <DraftSaved />}>
      <MemberGate needsProfile signInTitle="Sign in to sell your games">
        {user => <ShelfSteps key={`${user.id} ${shelfId}`} user={user} shelfId={shelfId} />}
      </MemberGate>
    </Screen>
  );
}
