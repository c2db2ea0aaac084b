import { skipToken } from '@reduxjs/toolkit/query';
import { lazy, Suspense, useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CardGrid } from '#src/components/ad/CardGrid';
import { Chip, ChipStrip, toggled } from '#src/components/form/Chips';
import { Correction } from '#src/components/game/Correction';
import { GameLink } from '#src/components/game/GameLink';
import { shortlistWith } from '#src/components/game/platformGroups';
import { LocationButton } from '#src/components/place/LocationButton';
import { Screen } from '#src/components/shell/Screen';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { useSearchInfiniteQuery } from '#src/utils/api/ads';
import { useMetaQuery } from '#src/utils/api/api';
import { apiError } from '#src/utils/api/http';
import { searchText } from '#src/utils/format/search';
import { useDebounced } from '#src/utils/hooks/useDebounced';
import { useSiteName } from '#src/utils/hooks/useSiteName';
import { useT } from '#src/utils/hooks/useT';
import { useViewerLocation } from '#src/utils/hooks/useViewerLocation';
import { downloaded } from '#src/utils/navigation/downloaded';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import { MINUTE } from '#src/utils/rules/core/time';
import { platformName } from '#src/utils/rules/game/platforms';
import { filtersChanged, pageArrived } from '#src/utils/state/browse';
import { useAppDispatch, useAppSelector, useIsOffline } from '#src/utils/state/store';
import { SPACE, TOUCH_TARGET, WIDTH } from '#src/utils/theme/tokens';
import { column, useIsWide } from '#src/utils/theme/useTheme';
import { isNarrowed, needsPlace, searchParams } from './filters';
import { PlaceNotice } from './PlaceNotice';
import { SearchBar } from './SearchBar';
import { useSearchInAddress, type BrowseProps } from './useSearchInAddress';

// Not needed for the first cards, so a browser fetches them afterwards.
const later = () => downloaded(import('./laterParts'));
const FiltersSheet = lazy(async () => ({ default: (await later()).FiltersSheet }));
const NoAds = lazy(async () => ({ default: (await later()).NoAds }));
const SaveSearch = lazy(async () => ({ default: (await later()).SaveSearch }));

/** A phone on its side has no room for the platforms. */
const LEAST_TALL = 500;
const LEAST_ROOMY = 360;
/** After a short look at an ad, the cards stay where they were. */
const FRESH_MS = MINUTE;

export function BrowsePage(props: BrowseProps): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { text, filters, device, cachedPage, cachedSearch, visits } = useAppSelector(state => state.browse);
  const { location, isPending } = useViewerLocation();
  const [isFiltering, setFiltering] = useState(false);
  const [isAtTop, setAtTop] = useState(true);
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const isLow = height < LEAST_TALL && width > WIDTH.form;

  const settledText = useDebounced(text.trim());
  // Emptying the field, as signing out does, counts at once.
  const q = text && settledText;
  const search = useMemo(() => ({ text: q, filters }), [q, filters]);
  useSearchInAddress(props, search);
  const awaitsPlace = isPending || (device === 'locating' && !location && needsPlace(filters));
  // New ads would push the cards from under a reader who is further down.
  const query = useSearchInfiniteQuery(awaitsPlace ? skipToken : searchParams(q, filters, location), {
    refetchOnReconnect: isAtTop,
    refetchOnFocus: isAtTop,
  });
  useOnReturn(() => {
    const age = Date.now() - (query.fulfilledTimeStamp ?? Infinity);
    const isOutdated = age > (query.currentData?.pages[0].items.length ? FRESH_MS : 0);
    if (isAtTop && isOutdated) void query.refetch();
  });
  const isDemo = useMetaQuery().data?.demo;
  const siteName = useSiteName();
  const isOffline = useIsOffline();

  const firstPage = query.currentData?.pages[0];
  const noteArrival = useEffectEvent(
    () => firstPage && dispatch(pageArrived({ cards: firstPage.items, search, at: Date.now() })),
  );
  useEffect(() => void noteArrival(), [firstPage]);

  const isUnavailable = isOffline || (query.error && [0, 503].includes(apiError(query.error).status));
  const standsIn = isUnavailable && !firstPage && cachedPage.length > 0;
  const bar = <SearchBar text={standsIn && isOffline ? cachedSearch.text : text} onFilter={() => setFiltering(true)} />;
  const [best] = (q && !firstPage?.namesNoTitle && firstPage?.items) || [];

  return (
    <Screen
      heading={
        <>
          <Heading
            level={1}
            size={width < LEAST_ROOMY ? 'body' : 'heading'}
            numberOfLines={1}
            style={[styles.name, { maxWidth: width / 2 }]}
          >
            {isWide ? t('screen.Browse') : siteName}
          </Heading>
          {(isWide || isLow) && bar}
        </>
      }
      trailing={
        <LocationButton
          location={location}
          maxKm={filters.maxKm}
          isLocating={device === 'locating'}
          disabled={isOffline}
          onPress={() => setFiltering(true)}
        />
      }
    >
      <Stack gap="xs" style={column('page')}>
        {!isWide && !isLow && <Row style={styles.inset}>{bar}</Row>}
        {!isLow && (
          <ChipStrip isDisabled={isOffline}>
            {shortlistWith(filters.platforms).map(id => (
              <Chip
                key={id}
                label={platformName(t, id)}
                isOn={filters.platforms.includes(id)}
                disabled={isOffline}
                onPress={() => dispatch(filtersChanged({ platforms: toggled(filters.platforms, id) }))}
              />
            ))}
          </ChipStrip>
        )}
      </Stack>
      <CardGrid
        withBanners
        // A search that has not begun cannot be refreshed.
        query={awaitsPlace ? { ...query, refetch: async () => {} } : query}
        standIn={standsIn ? cachedPage : undefined}
        newSince={visits.newSince}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < TOUCH_TARGET)}
        empty={
          <Suspense>
            <NoAds search={search} miss={firstPage?.miss} />
          </Suspense>
        }
        ListHeaderComponent={
          <>
            {isDemo && <Hint>{t('browse.demo')}</Hint>}
            {standsIn && isNarrowed(cachedSearch) && (
              <Hint>{t('browse.lastResults', { search: searchText(t, cachedSearch) })}</Hint>
            )}
            {filters.maxAge !== null && <Hint>{t('browse.unratedLeftOut')}</Hint>}
            <PlaceNotice onChoose={() => setFiltering(true)} />
            <Correction page={firstPage} style={styles.hint} />
            {isNarrowed(search) && !standsIn && (
              <Row style={styles.links}>
                <Suspense>
                  <SaveSearch search={search} location={location} />
                </Suspense>
                {best && <GameLink gameId={best.gameId} label={best.title} />}
              </Row>
            )}
          </>
        }
      />
      <Suspense>{isFiltering && <FiltersSheet onClose={() => setFiltering(false)} />}</Suspense>
    </Screen>
  );
}

function Hint({ children }: { children: string }): ReactNode {
  return (
    <Text size="caption" tone="muted" style={styles.hint}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, paddingRight: SPACE.s },
  inset: { paddingHorizontal: SPACE.l },
  hint: { paddingBottom: SPACE.xs },
  links: { minHeight: TOUCH_TARGET, justifyContent: 'space-between' },
});
