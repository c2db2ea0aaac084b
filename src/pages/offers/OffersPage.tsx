import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { Screen } from '#src/components/shell/Screen';
import { Segments } from '#src/components/ui/Segments';
import { Spinner } from '#src/components/ui/Spinner';
import { useInboxQuery } from '#src/utils/api/offers';
import type { TabParams } from '#src/utils/navigation/routes';
import { ConversationList } from './ConversationList';
import { OfferList } from './OfferList';
import { useSegment } from './useSegment';

const SEGMENT_NAMES = { received: 'Received', sent: 'Sent', messages: 'Messages' };

type Props = BottomTabScreenProps<TabParams, 'Offers'>;

export function OffersPage(props: Props): ReactNode {
  return (
    <Screen title="Offers" width="form">
      <MemberGate signInTitle="Sign in to see your offers">{() => <Inbox {...props} />}</MemberGate>
    </Screen>
  );
}

function Inbox({ route: { params }, navigation }: Props): ReactNode {
  const { currentData: inbox, error } = useInboxQuery();
  const counts = { received: inbox?.received ?? 0, sent: inbox?.sent ?? 0, messages: inbox?.unread ?? 0 };
  const segment = useSegment(params, inbox || error ? counts : null);
  // So that a reload stays here once nothing waits. Received is where a bare address then leads anyway.
  useEffect(() => {
    if (segment && segment !== (params?.box ?? 'received')) navigation.setParams({ box: segment });
  }, [navigation, params, segment]);
  if (!segment) return <Spinner />;

  const show = (box: typeof segment): void => navigation.setParams({ box, ad: undefined });
  return (
    <>
      <Segments width="form" labels={SEGMENT_NAMES} counts={counts} value={segment} onChange={show} />
      {segment === 'messages' ? (
        <ConversationList />
      ) : (
        <OfferList key={`${segment} ${params?.ad}`} box={segment} adId={params?.ad} onShowAll={() => show(segment)} />
      )}
    </>
  );
}
