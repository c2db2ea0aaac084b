import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactNode, useEffect } from 'react';
import { Button, IconButton } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { TopNavigation } from '../../components/TabBar';
import { useAdQuery } from '../../utils/api/ads';
import { apiError } from '../../utils/api/http';
import { sharePage } from '../../utils/device/sharePage';
import { showTab, type StackParams } from '../../utils/navigation/routes';
import { adPath } from '../../utils/rules/pagePaths';
import { useAppSelector } from '../../utils/state/store';
import { BuyerView } from './BuyerView';
import { OwnerView } from './OwnerView';

export function AdPage({ route, navigation }: StackScreenProps<StackParams, 'Ad'>): ReactNode {
  const { id } = route.params;
  const position = useAppSelector(state => state.browse.location);
  const { data, currentData, error, refetch } = useAdQuery({ id, position }, { refetchOnFocus: true });
  const isGone = apiError(error).status === 404;
  // The ad stays while it is read again from a new position, and with it an offer that is being typed.
  const ad = isGone ? undefined : data?.id === id ? data : currentData;
  const title = ad?.title;
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <>
      <TopNavigation />
      <Screen
        leave="back"
        trailing={ad && <IconButton label="Share" icon="share-2" onPress={() => sharePage(ad.title, adPath(ad.id))} />}
      >
        {ad ? (
          ad.own ? (
            <OwnerView ad={ad} />
          ) : (
            <BuyerView key={ad.id} ad={ad} />
          )
        ) : isGone ? (
          <EmptyState icon="slash" message="This ad is no longer available">
            <Button label="Browse other ads" onPress={() => showTab(navigation, { screen: 'Browse' })} />
          </EmptyState>
        ) : error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Spinner />
        )}
      </Screen>
    </>
  );
}
