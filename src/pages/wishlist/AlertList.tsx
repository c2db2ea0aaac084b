import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '#src/components/list/PagedList';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { useAlertsInfiniteQuery } from '#src/utils/api/wishlist';
import { useMarkListSeen } from '#src/utils/hooks/useNews';
import { useT } from '#src/utils/hooks/useT';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import type { Alert } from '#src/utils/rules/wish/wishViews';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { AlertRow } from './AlertRow';

export function AlertList({ onAdd }: { onAdd: () => void }): ReactNode {
  const t = useT();
  const query = useAlertsInfiniteQuery(undefined, { refetchOnFocus: true });
  useOnReturn(query.refetch);
  useMarkListSeen('alerts');
  const alerts = query.currentData?.pages.flatMap(({ items }) => items);
  return (
    <PagedList
      query={{ ...query, currentData: alerts && { pages: [{ items: onePerAd(alerts), nextCursor: null }] } }}
      empty={
        <EmptyState icon="bell" message={t('wishlistPage.noAlerts')}>
          <Button label={t('wishlistPage.addGame')} onPress={onAdd} />
        </EmptyState>
      }
      renderItem={({ item }) => <AlertRow alert={item} />}
      contentContainerStyle={styles.list}
    />
  );
}

/** An ad can match two items. The alert that stays is the one that says what became of the mail. */
function onePerAd(alerts: Alert[]): Alert[] {
  const byAd = new Map<string, Alert>();
  for (const alert of alerts) {
    const key = alert.about === 'cheaper' || alert.about === 'sold' ? `news ${alert.id}` : alert.adId;
    const kept = byAd.get(key);
    if (!kept || kept.reason === 'told') byAd.set(key, alert);
  }
  return [...byAd.values()];
}

const styles = StyleSheet.create({ list: { ...column('form'), padding: SPACE.l, gap: SPACE.l } });
