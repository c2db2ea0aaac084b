import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSearchInfiniteQuery } from '../../utils/api/ads';
import { useMetaQuery } from '../../utils/api/api';
import { apiError } from '../../utils/api/http';
import { useAppNavigation } from '../../utils/navigation/routes';
import { platformName, PLATFORMS_BY_DEMAND } from '../../utils/rules/platforms';
import { filtersChanged, NO_FILTERS, pageCached } from '../../utils/state/browse';
import { useAppDispatch, useAppSelector, useIsOffline } from '../../utils/state/store';
import { useDebounced } from '../../utils/state/useDebounced';
import { SPACE } from '../../utils/theme/tokens';
import { column } from '../../utils/theme/useTheme';
import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { Chip, ChipStrip, toggled } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/Field';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { activeCount, searchParams } from './filters';
import { FiltersSheet } from './FiltersSheet';
import { LocationButton } from './LocationButton';

/** The rest are in Filters. */
const QUICK_PLATFORMS = 10;

export function BrowsePage(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { filters, location, cachedPage } = useAppSelector(state => state.browse);
  const [text, setText] = useState('');
  const [isFiltering, setFiltering] = useState(false);
  const q = useDebounced(text.trim());
  const query = useSearchInfiniteQuery(searchParams(q, filters, location));
  const isDemo = useMetaQuery().data?.demo;
  const isOffline = useIsOffline();

  const firstPage = query.currentData?.pages[0].items;
  useEffect(() => {
    if (firstPage?.length) dispatch(pageCached(firstPage));
  }, [dispatch, firstPage]);

  const filterCount = activeCount(filters);
  const isUnavailable = isOffline || apiError(query.error).status === 503;
  const reset = (): void => {
    setText('');
    dispatch(filtersChanged(NO_FILTERS));
  };
  const empty =
    q || filterCount > 0 ? (
      <EmptyState icon="search" message="No ads match these filters">
        <Button label="Reset filters" onPress={reset} />
      </EmptyState>
    ) : (
      <EmptyState icon="tag" message="Nothing is for sale yet, so yours could be the first ad">
        <Button label="Sell a game" onPress={() => navigation.navigate('Wizard')} />
      </EmptyState>
    );

  return (
    <Screen
      title="Browse"
      trailing={
        <LocationButton
          location={location}
          maxKm={filters.maxKm}
          disabled={isOffline}
          onPress={() => setFiltering(true)}
        />
      }
    >
      <Stack gap="xs" style={column('page')}>
        <Row style={styles.inset}>
          <Stack fill>
            <SearchField label="Search games" value={text} readOnly={isOffline} onChangeText={setText} />
          </Stack>
          <Button
            look={filterCount ? 'primary' : 'secondary'}
            icon="sliders"
            label={filterCount ? `Filters · ${filterCount}` : 'Filters'}
            disabled={isOffline}
            onPress={() => setFiltering(true)}
          />
        </Row>
        {!isOffline && (
          <ChipStrip>
            {PLATFORMS_BY_DEMAND.slice(0, QUICK_PLATFORMS).map(id => (
              <Chip
                key={id}
                label={platformName(id)}
                isOn={filters.platforms.includes(id)}
                onPress={() => dispatch(filtersChanged({ platforms: toggled(filters.platforms, id) }))}
              />
            ))}
          </ChipStrip>
        )}
        {isUnavailable && (
          <View style={[styles.inset, styles.banner]}>
            <Notice
              isError
              icon="wifi-off"
            >{`${isOffline ? 'You’re offline' : 'Search is unavailable'}. These are the ads you saw last.`}</Notice>
          </View>
        )}
      </Stack>
      <CardGrid
        query={query}
        // While a new search loads, the last results stay in place of a flash of skeletons.
        standIn={isUnavailable ? cachedPage : query.error ? undefined : query.data?.pages[0].items}
        empty={empty}
        ListHeaderComponent={
          isDemo ? (
            <View style={styles.demo}>
              <Notice>This is a demo with sample ads. Sign-in codes appear in the terminal.</Notice>
            </View>
          ) : null
        }
      />
      {isFiltering && <FiltersSheet onClose={() => setFiltering(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.l },
  banner: { paddingTop: SPACE.s },
  demo: { paddingBottom: SPACE.l },
});
