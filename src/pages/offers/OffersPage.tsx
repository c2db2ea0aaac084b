import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { Screen } from '#src/components/shell/Screen';
import { Segments } from '#src/components/ui/Segments';
import { Spinner } from '#src/components/ui/Spinner';
import { useInboxQuery } from '#src/utils/api/offers';
import { useT } from '#src/utils/hooks/useT';
import { OFFERS_SEGMENTS, type TabParams } from '#src/utils/navigation/routes';
import { ConversationList } from './ConversationList';
import { OfferList } from './OfferList';
import { useSegment } from './useSegment';

type Props = BottomTabScreenProps<TabParams, 'Offers'>;

export function OffersPage(props: Props): ReactNode {
  const t = useT();
  return (
    <Screen title={t('screen.Offers')} width="form">
      <MemberGate signInTitle={t('offersPage.signIn')}>{() => <Inbox {...props} />}</MemberGate>
    </Screen>
  );
}

function Inbox({ route: { params }, navigation }: Props): ReactNode {
  const t = useT();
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
      <Segments
        width="form"
        tabs={OFFERS_SEGMENTS}
        nameOf={name => t(`offersPage.tab.${name}`)}
        counts={counts}
        value={segment}
        onChange={show}
      />
      {segment === 'messages' ? (
        <ConversationList />
      ) : (
        <OfferList key={`${segment} ${params?.ad}`} box={segment} adId={params?.ad} onShowAll={() => show(segment)} />
      )}
    </>
  );
}
