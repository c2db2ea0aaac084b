import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '#src/components/list/PagedList';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { LIVE, useOffersInfiniteQuery, type OfferFilter } from '#src/utils/api/offers';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { OfferCard } from './OfferCard';
import { useHeldBack } from './useHeldBack';

export function OfferList({ box, adId, onShowAll }: OfferFilter & { onShowAll: () => void }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { query, round, heldBack, release } = useHeldBack(
    useOffersInfiniteQuery({ box, adId }, useIsFocused() ? LIVE : undefined),
  );
  useOnReturn(query.refetch);
  const empty = adId ? (
    <EmptyState icon="inbox" message={t('offersPage.noneOnAd')}>
      <Button label={t('offersPage.showAllOffers')} onPress={onShowAll} />
    </EmptyState>
  ) : box === 'received' ? (
    <EmptyState icon="inbox" message={t('offersPage.noneReceived')}>
      <Button label={t('screen.Wizard')} onPress={() => navigation.navigate('Wizard')} />
    </EmptyState>
  ) : (
    <EmptyState icon="send" message={t('offersPage.noneSent')}>
      <Button label={t('game.find')} onPress={() => showTab(navigation, { screen: 'Browse' })} />
    </EmptyState>
  );
  return (
    <>
      {adId && (
        <Row style={styles.filter}>
          <Stack fill>
            <Text size="small" tone="muted">
              {t('offersPage.onOneAd')}
            </Text>
          </Stack>
          <Button look="quiet" label={t('offersPage.showAll')} onPress={onShowAll} />
        </Row>
      )}
      <Stack fill>
        <PagedList
          key={round}
          query={query}
          empty={empty}
          renderItem={({ item }) => <OfferCard offer={item} />}
          contentContainerStyle={styles.list}
        />
        {heldBack > 0 && (
          <Button
            icon="arrow-up"
            label={t('offersPage.newOffers', { count: heldBack })}
            onPress={release}
            style={styles.news}
          />
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  filter: { ...column('form'), paddingLeft: SPACE.l },
  list: { ...column('form'), padding: SPACE.l, gap: SPACE.m },
  news: { position: 'absolute', top: SPACE.xs, alignSelf: 'center' },
});
