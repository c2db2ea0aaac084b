import type { StackScreenProps } from '@react-navigation/stack';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { DraftSaved } from '#src/components/adForm/DraftSaved';
import { Screen } from '#src/components/shell/Screen';
import { rowsOf } from '#src/utils/drafts/shelves';
import { useT } from '#src/utils/hooks/useT';
import type { StackParams } from '#src/utils/navigation/routes';
import { useAppSelector } from '#src/utils/state/store';
import { ShelfSteps } from './ShelfSteps';

export function SellSeveralPage({ route, navigation }: StackScreenProps<StackParams, 'SellSeveral'>): ReactNode {
  const t = useT();
  const [newId] = useState(() => nanoid());
  const shelfId = route.params?.draft ?? newId;
  const isSaved = useAppSelector(state => rowsOf(state.drafts, shelfId, state.session.user?.id).length > 0);

  // With the draft in the address, a reload comes back to it.
  useEffect(() => {
    if (isSaved) navigation.setParams({ draft: shelfId });
  }, [isSaved, shelfId, navigation]);

  return (
    <Screen title={t('screen.SellSeveral')} leave="close" width="form" trailing={isSaved && <DraftSaved />}>
      <MemberGate needsProfile signInTitle={t('sellSeveralPage.signIn')}>
        {user => <ShelfSteps key={`${user.id} ${shelfId}`} user={user} shelfId={shelfId} />}
      </MemberGate>
    </Screen>
  );
}
