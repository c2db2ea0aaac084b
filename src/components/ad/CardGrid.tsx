import { useCallback, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BannerSlots, RowWithBanner } from '#src/components/banner/BannerSlots';
import { PagedList, type PagedListProps } from '#src/components/list/PagedList';
import { holdFirstView } from '#src/utils/device/servedPage';
import { useLasting } from '#src/utils/hooks/useLasting';
import { useT } from '#src/utils/hooks/useT';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { SPACE, WIDTH } from '#src/utils/theme/tokens';
import { column, useIsWide } from '#src/utils/theme/useTheme';
import { AdCard, AdCardSkeleton } from './AdCard';

/** After this long, the app's own signs of waiting are more use than the server's cards. */
const FIRST_VIEW_STAYS_MS = 2_000;
const GAP = SPACE.xxl;

type Props = Pick<PagedListProps<Card>, 'query' | 'standIn' | 'empty' | 'ListHeaderComponent' | 'onScroll'> & {
  withBanners?: boolean;
  /** Ads that were posted after this time are marked. */
  newSince?: number | null;
  /** By the ad's id, for a list of one game's copies. */
  sellerNames?: Record<string, string>;
};

export function CardGrid({ withBanners, newSince, sellerNames, ...props }: Props): ReactNode {
  const t = useT();
  const window = useWindowDimensions();
  // A scroll bar can make the content narrower than the window.
  const [contentWidth, setContentWidth] = useState(window.width);
  const columns = useIsWide() ? 2 : 1;
  const rowWidth = Math.floor(Math.min(contentWidth, window.width, WIDTH.page)) - 2 * SPACE.l;
  const width = Math.floor((rowWidth - GAP * (columns - 1)) / columns);
  const renderCard = useCallback(
    ({ item }: { item: Card }) => (
      <View style={{ width }}>
        <AdCard
          card={item}
          news={Date.parse(item.createdAt) > (newSince ?? Infinity) && t('ad.justIn')}
          sellerName={sellerNames && (sellerNames[item.id] ?? '')}
        />
      </View>
    ),
    [width, newSince, sellerNames, t],
  );
  const list = (
    <PagedList
      {...props}
      numColumns={columns}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      renderItem={renderCard}
      CellRendererComponent={withBanners ? RowWithBanner : undefined}
      onContentSizeChange={measured => measured > 0 && setContentWidth(measured)}
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
      contentContainerStyle={styles.content}
      loading={<Skeletons count={6 * columns} width={width} />}
    />
  );
  if (!withBanners) return list;
  return (
    <BannerSlots columns={columns} width={rowWidth} search={props.query.originalArgs}>
      {list}
    </BannerSlots>
  );
}

function Skeletons({ count, width }: { count: number; width: number }): ReactNode {
  const t = useT();
  const isOverdue = useLasting(true, FIRST_VIEW_STAYS_MS);
  useLayoutEffect(() => (isOverdue ? undefined : holdFirstView()), [isOverdue]);
  return (
    <View role="progressbar" aria-label={t('ad.loading')} style={styles.skeletons}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ width }}>
          <AdCardSkeleton />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...column('page'), paddingHorizontal: SPACE.l },
  row: { gap: GAP },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
});
