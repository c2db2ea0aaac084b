import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardGrid } from '#src/components/ad/CardGrid';
import { Chip, ChipStrip, toggled } from '#src/components/form/Chips';
import { SearchField } from '#src/components/form/Field';
import { Correction } from '#src/components/game/Correction';
import { shortlistWith } from '#src/components/game/platformGroups';
import { Screen } from '#src/components/shell/Screen';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { useSearchInfiniteQuery } from '#src/utils/api/ads';
import { useMetaQuery } from '#src/utils/api/api';
import { apiError } from '#src/utils/api/http';
import { useDebounced } from '#src/utils/hooks/useDebounced';
import { useT } from '#src/utils/hooks/useT';
import { platformName } from '#src/utils/rules/game/platforms';
import { filtersChanged, pageCached, textChanged } from '#src/utils/state/browse';
import { useAppDispatch, useAppSelector, useIsOffline } from '#src/utils/state/store';
import { dotted } from '#src/utils/text/isolate';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { activeCount, needsPlace, searchParams } from './filters';
import { FiltersSheet } from './FiltersSheet';
import { LocationButton } from './LocationButton';
import { NoAds } from './NoAds';
import { PlaceNotice } from './PlaceNotice';
import { useSearchInAddress, type BrowseProps } from './useSearchInAddress';

export function BrowsePage(props: BrowseProps): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { text, filters, location, device, cachedPage } = useAppSelector(state => state.browse);
  const setText = (typed: string): unknown => dispatch(textChanged(typed));
  const [isFiltering, setFiltering] = useState(false);
  const settledText = useDebounced(text.trim());
  // Emptying the field, as signing out does, counts at once.
  const q = text && settledText;
  useSearchInAddress(props, { text: q, filters });
  const awaitsDevice = device === 'locating' && !location && needsPlace(filters);
  const query = useSearchInfiniteQuery(awaitsDevice ? skipToken : searchParams(q, filters, location));
  const isDemo = useMetaQuery().data?.demo;
  const isOffline = useIsOffline();

  const firstPage = query.currentData?.pages[0];
  useEffect(() => {
    if (firstPage?.items.length) dispatch(pageCached(firstPage.items));
  }, [dispatch, firstPage]);

  const filterCount = activeCount(filters);
  const isUnavailable = isOffline || (query.error && [0, 503].includes(apiError(query.error).status));

  return (
    <Screen
      title={t('screen.Browse')}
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
        <Row style={styles.inset}>
          <Stack fill>
            <SearchField label={t('browse.search')} value={text} readOnly={isOffline} onChangeText={setText} />
          </Stack>
          <Button
            look={filterCount ? 'primary' : 'secondary'}
            icon="sliders"
            label={dotted(t('browse.filters'), filterCount)}
            disabled={isOffline}
            onPress={() => setFiltering(true)}
          />
        </Row>
        {!isOffline && (
          <ChipStrip>
            {shortlistWith(filters.platforms).map(id => (
              <Chip
                key={id}
                label={platformName(t, id)}
                isOn={filters.platforms.includes(id)}
                onPress={() => dispatch(filtersChanged({ platforms: toggled(filters.platforms, id) }))}
              />
            ))}
          </ChipStrip>
        )}
      </Stack>
      <CardGrid
        withBanners
        // A search that has not begun cannot be refreshed.
        query={awaitsDevice ? { ...query, refetch: async () => {} } : query}
        standIn={isUnavailable && cachedPage.length > 0 ? cachedPage : undefined}
        empty={<NoAds search={{ text: q, filters }} miss={firstPage?.miss} />}
        ListHeaderComponent={
          <>
            {isDemo && (
              <View style={styles.demo}>
                <Notice>{t('browse.demo')}</Notice>
              </View>
            )}
            {filters.maxAge !== null && (
              <Text size="small" tone="muted" style={styles.correction}>
                {t('browse.unratedLeftOut')}
              </Text>
            )}
            <PlaceNotice onChoose={() => setFiltering(true)} />
            <Correction page={firstPage} style={styles.correction} />
          </>
        }
      />
      {isFiltering && <FiltersSheet onClose={() => setFiltering(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.l },
  correction: { paddingBottom: SPACE.m },
  demo: { paddingBottom: SPACE.l },
});
