import type { StackScreenProps } from '@react-navigation/stack';
import { useEffect, type ReactNode } from 'react';
import { ReportButton } from '#src/components/safety/ReportButton';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Button, IconButton } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { NotLoaded } from '#src/components/ui/NotLoaded';
import { useAdQuery } from '#src/utils/api/ads';
import { isGone } from '#src/utils/api/http';
import { sharePage } from '#src/utils/device/sharePage';
import { useT } from '#src/utils/hooks/useT';
import { useViewerLocation } from '#src/utils/hooks/useViewerLocation';
import { showTab, type StackParams } from '#src/utils/navigation/routes';
import { adPath } from '#src/utils/rules/core/pagePaths';
import { BuyerView } from './BuyerView';
import { OwnerView } from './OwnerView';
import { WatchButton } from './WatchButton';

export function AdPage({ route, navigation }: StackScreenProps<StackParams, 'Ad'>): ReactNode {
  const t = useT();
  const { id } = route.params;
  const { location: position } = useViewerLocation();
  const { data, currentData, error, refetch } = useAdQuery({ id, position }, { refetchOnFocus: true });
  // The ad stays while it is read again from a new position, and with it an offer that is being typed.
  const ad = isGone(error) ? undefined : data?.id === id ? data : currentData;
  const title = ad?.title;
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  const actions = ad && (
    <>
      {!ad.own && (
        <ReportButton
          key={ad.id}
          subject={{ kind: 'ad', id: ad.id }}
          other={{ id: ad.sellerId, name: ad.sellerName, isBlocked: ad.isSellerBlocked }}
        />
      )}
      {!ad.own && ad.status === 'active' && <WatchButton adId={ad.id} />}
      <IconButton label={t('ui.share')} icon="share-2" onPress={() => sharePage(ad.title, adPath(ad.id))} />
    </>
  );
  return (
    <>
      <TopNavigation />
      <Screen leave="back" trailing={actions}>
        {ad ? (
          ad.own ? (
            <OwnerView ad={ad} />
          ) : (
            <BuyerView key={ad.id} ad={ad} />
          )
        ) : (
          <NotLoaded error={error} onRetry={refetch}>
            <EmptyState icon="slash" message={t('ad.gone')}>
              <Button label={t('adPage.browseOthers')} onPress={() => showTab(navigation, { screen: 'Browse' })} />
            </EmptyState>
          </NotLoaded>
        )}
      </Screen>
    </>
  );
}
