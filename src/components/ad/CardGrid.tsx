import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BannerSlots, RowWithBanner } from '#src/components/banner/BannerSlots';
import { PagedList, type PagedListProps } from '#src/components/list/PagedList';
import { useT } from '#src/utils/hooks/useT';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { SPACE, WIDTH } from '#src/utils/theme/tokens';
import { column, useIsWide } from '#src/utils/theme/useTheme';
import { AdCard, AdCardSkeleton } from './AdCard';

type Props = Pick<PagedListProps<Card>, 'query' | 'standIn' | 'empty' | 'ListHeaderComponent'> & {
  withBanners?: boolean;
};

export function CardGrid({ withBanners, ...props }: Props): ReactNode {
  const t = useT();
  const window = useWindowDimensions();
  // A scroll bar can make the content narrower than the window.
  const [contentWidth, setContentWidth] = useState(window.width);
  const [columns, gap] = useIsWide() ? [4, SPACE.xl] : [2, SPACE.m];
  const rowWidth = Math.floor(Math.min(contentWidth, window.width, WIDTH.page)) - 2 * SPACE.l;
  const width = Math.floor((rowWidth - gap * (columns - 1)) / columns);
  const renderCard = useCallback(({ item }: { item: Card }) => <AdCard card={item} width={width} />, [width]);

  const list = (
    <PagedList
      key={columns}
      {...props}
      numColumns={columns}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      renderItem={renderCard}
      CellRendererComponent={withBanners ? RowWithBanner : undefined}
      onContentSizeChange={measured => measured > 0 && setContentWidth(measured)}
      columnWrapperStyle={[styles.row, { gap }]}
      contentContainerStyle={styles.content}
      loading={
        <View role="progressbar" aria-label={t('ad.loading')} style={[styles.skeletons, { columnGap: gap }]}>
          {Array.from({ length: columns * 3 }, (_, index) => (
            <AdCardSkeleton key={index} width={width} />
          ))}
        </View>
      }
    />
  );
  if (!withBanners) return list;
  return (
    <BannerSlots columns={columns} width={rowWidth} search={props.query.originalArgs}>
      {list}
    </BannerSlots>
  );
}

const styles = StyleSheet.create({
  content: { ...column('page'), paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  row: { paddingBottom: SPACE.xl },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xl },
});
