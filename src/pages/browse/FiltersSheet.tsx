import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ChooseMany, ChooseOne } from '../../components/Chips';
import { MoneyField } from '../../components/Field';
import { BottomBar, FormScroll, Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { fieldErrors } from '../../utils/rules/fields';
import { PLATFORM_IDS, platformName } from '../../utils/rules/platforms';
import { adQuery } from '../../utils/rules/searchInput';
import { DISTANCES_KM, METHOD_IDS, METHODS, POSTED_IDS, SORTS } from '../../utils/rules/searchTerms';
import { type Filters, filtersChanged, locationChanged, NO_FILTERS } from '../../utils/state/browse';
import { useAppDispatch, useAppSelector } from '../../utils/state/store';
import { useSubmit } from '../../utils/state/useSubmit';
import { searchParams } from './filters';
import { LocationFields } from './LocationFields';
import { useLocationChoice } from './useLocationChoice';

const SORT_NAMES = { newest: 'Newest', cheapest: 'Cheapest', nearest: 'Nearest' };
const POSTED_NAMES = { '24h': '24 hours', '7d': '7 days', '30d': '30 days' };
const NEEDS_LOCATION = 'Searching by distance needs a place. Type one, or use your location';

export function FiltersSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(state => state.browse);
  const [filters, setFilters] = useState(saved.filters);
  const where = useLocationChoice(saved.location);
  const { busy, errors, summary, submit, clear } = useSubmit({
    priceMin: filters.priceMin,
    priceMax: filters.priceMax,
  });

  function change(changes: Partial<Filters>): void {
    clear();
    setFilters({ ...filters, ...changes });
    const hasNoPlace = !where.known && where.place.text === '' && where.device === 'unasked';
    if (hasNoPlace && (changes.maxKm || changes.sort === 'nearest')) void where.askDevice();
  }

  const apply = (): void =>
    submit(async () => {
      const found = await where.resolve();
      if ('error' in found) return { place: found.error };
      const { lat, ...problems } = fieldErrors(adQuery.safeParse(searchParams('', filters, found.location)).error);
      if (lat) return { ...problems, place: NEEDS_LOCATION };
      if (Object.keys(problems).length > 0) return problems;
      dispatch(locationChanged(found.location));
      dispatch(filtersChanged(filters));
      onClose();
    });

  return (
    <Sheet title="Filters" onClose={onClose}>
      <FormScroll>
        <LocationFields choice={where} />
        <ChooseOne
          label="Distance"
          options={[...DISTANCES_KM, null]}
          nameOf={km => (km ? `${km} km` : 'Any')}
          value={filters.maxKm}
          onChange={maxKm => change({ maxKm })}
        />
        <Row gap="m" style={styles.prices}>
          <Stack fill>
            <MoneyField
              label="Price from"
              value={filters.priceMin}
              error={errors.priceMin}
              onChangeText={priceMin => change({ priceMin })}
            />
          </Stack>
          <Stack fill>
            <MoneyField
              label="Price to"
              value={filters.priceMax}
              error={errors.priceMax}
              onChangeText={priceMax => change({ priceMax })}
            />
          </Stack>
        </Row>
        <ChooseOne
          label="Sort by"
          options={SORTS}
          nameOf={sort => SORT_NAMES[sort]}
          value={filters.sort}
          onChange={sort => change({ sort })}
        />
        <ChooseMany
          label="Methods"
          options={METHOD_IDS}
          nameOf={method => METHODS[method]}
          values={filters.methods}
          onChange={methods => change({ methods })}
        />
        <ChooseOne
          label="Posted within"
          options={[...POSTED_IDS, null]}
          nameOf={posted => (posted ? POSTED_NAMES[posted] : 'Any time')}
          value={filters.posted}
          onChange={posted => change({ posted })}
        />
        <ChooseMany
          label="Platforms"
          options={PLATFORM_IDS}
          nameOf={platformName}
          values={filters.platforms}
          onChange={platforms => change({ platforms })}
        />
      </FormScroll>
      <BottomBar>
        <Notice isError>{summary}</Notice>
        <Row>
          <Button look="secondary" label="Reset" onPress={() => change(NO_FILTERS)} />
          <Button grow label="Apply" busy={busy} onPress={apply} />
        </Row>
      </BottomBar>
    </Sheet>
  );
}

const styles = StyleSheet.create({ prices: { alignItems: 'flex-start' } });
