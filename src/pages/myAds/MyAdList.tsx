import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PushQuestion } from '#src/components/account/PushQuestion';
import { toggled } from '#src/components/form/Chips';
import { SearchField } from '#src/components/form/Field';
import { PagedList } from '#src/components/list/PagedList';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Row, Stack } from '#src/components/ui/Layout';
import { useMyAdsInfiniteQuery } from '#src/utils/api/ads';
import { useDebounced } from '#src/utils/hooks/useDebounced';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import type { MyAdTab } from '#src/utils/rules/ad/adStates';
import { LIMITS } from '#src/utils/rules/core/limits';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { DraftList } from './DraftList';
import { ExpiredAds } from './ExpiredAds';
import { LooseEnds } from './LooseEnds';
import { MyAdRow } from './MyAdRow';
import { SeveralBar } from './SeveralBar';

const EMPTY_ICONS = { active: 'tag', paused: 'pause', sold: 'check' } as const;

export function MyAdList({ tab, ownerId }: { tab: MyAdTab; ownerId: string }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const query = useMyAdsInfiniteQuery({ status: tab, q }, { refetchOnFocus: true });
  useOnReturn(query.refetch);
  // Null unless several are being chosen.
  const [ticked, setTicked] = useState<string[] | null>(null);
  const toggle = useCallback((id: string) => setTicked(ids => toggled(ids ?? [], id)), []);

  const cards = query.data?.pages.flatMap(page => page.items) ?? [];
  // An ad that a search has hidden is not acted on unseen.
  const chosen = cards.filter(card => ticked?.includes(card.id));
  const hasTools = cards.length > 1 || text !== '' || q !== '';

  return (
    <>
      {hasTools && (
        <Row style={[column('form'), styles.tools]}>
          <Stack fill>
            <SearchField label={t('myAdsPage.search')} value={text} onChangeText={setText} />
          </Stack>
          <Button
            look="quiet"
            label={t(ticked ? 'ui.done' : 'myAdsPage.select')}
            onPress={() => setTicked(ticked ? null : [])}
            style={styles.select}
          />
        </Row>
      )}
      <PagedList
        query={query}
        extraData={ticked}
        initialNumToRender={12}
        contentContainerStyle={[column('form'), styles.list]}
        renderItem={({ item }) => <MyAdRow card={item} isTicked={ticked?.includes(item.id)} onTick={toggle} />}
        ListHeaderComponent={
          q ? null : (
            <>
              {tab === 'active' && cards.length > 0 && <PushQuestion about="ad" />}
              {tab !== 'sold' && <ExpiredAds count={query.currentData?.pages[0].expiredCount ?? 0} />}
              {tab === 'active' && <LooseEnds ownerId={ownerId} />}
              {tab === 'active' && <DraftList ownerId={ownerId} />}
            </>
          )
        }
        empty={
          q ? (
            <EmptyState icon="search" message={t('myAdsPage.noneFound', { text: q })} />
          ) : (
            <EmptyState icon={EMPTY_ICONS[tab]} message={t(`myAdsPage.empty.${tab}`)}>
              <Button label={t('screen.Wizard')} onPress={() => navigation.navigate('Wizard')} />
            </EmptyState>
          )
        }
      />
      {ticked && (
        <SeveralBar
          tab={tab}
          chosen={chosen}
          onAll={() => setTicked(cards.slice(0, LIMITS.gamesOnShelf).map(card => card.id))}
          onDone={left => setTicked(left.length > 0 ? left : null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  select: { paddingHorizontal: SPACE.s },
  list: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
});
