import type { StackScreenProps } from '@react-navigation/stack';
import { nanoid } from '@reduxjs/toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { DraftSaved } from '#src/components/adForm/DraftSaved';
import { Screen } from '#src/components/shell/Screen';
import { rowsOf } from '#src/utils/drafts/shelves';
import type { StackParams } from '#src/utils/navigation/routes';
import { useAppSelector } from '#src/utils/state/store';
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
