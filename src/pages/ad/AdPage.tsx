import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AdContent } from '../../components/adContent/AdContent';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useAdQuery } from '../../utils/api/ads';
import { apiError } from '../../utils/api/http';
import { serverUrl } from '../../utils/device/serverUrl';
import { shareLink } from '../../utils/device/share';
import { toast, toastError } from '../../utils/device/toast';
import { showTab, type StackParams } from '../../utils/navigation/routes';
import { adPath } from '../../utils/rules/pagePaths';
import type { Ad } from '../../utils/rules/views';
import { SPACE } from '../../utils/theme/tokens';
import { column, useIsWide } from '../../utils/theme/useTheme';
import { BuyerBar } from './BuyerBar';
import { OwnerBar } from './OwnerBar';

export function AdPage({ route, navigation }: StackScreenProps<StackParams, 'Ad'>): ReactNode {
  const { currentData, error, refetch } = useAdQuery(route.params.id, { refetchOnFocus: true });
  const isWide = useIsWide();
  const isGone = apiError(error).status === 404;
  const ad = isGone ? undefined : currentData;
  const title = ad?.title;
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <Screen leave="back" trailing={ad && <IconButton label="Share" icon="share-2" onPress={() => share(ad)} />}>
      {ad ? (
        <>
          <ScrollView contentContainerStyle={styles.content}>
            <AdContent ad={ad} badge={stateBadge(ad)} sideBySide={isWide} headingLevel={1} />
          </ScrollView>
          {ad.own ? <OwnerBar ad={ad} /> : <BuyerBar key={ad.id} ad={ad} />}
        </>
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
  );
}

function stateBadge({ status, reserved }: Ad): ReactNode {
  if (status === 'sold') return <Badge label="Sold" tone="text" />;
  if (status === 'paused') return <Badge label="Paused" />;
  if (status === 'hidden') return <Badge label="Taken down" tone="danger" />;
  return reserved && <Badge label="Reserved" tone="text" />;
}

async function share({ id, title }: Ad): Promise<void> {
  const url = serverUrl + adPath(id);
  try {
    if ((await shareLink(title, url)) === 'copied') toast('Link copied');
  } catch {
    toastError(`Sharing is not available here. The link is ${url}`);
  }
}

const styles = StyleSheet.create({
  content: { ...column('page'), paddingHorizontal: SPACE.l, paddingBottom: SPACE.xl },
});
