import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChooseMany, ChooseOne, toggled } from '#src/components/form/Chips';
import { MoneyField } from '#src/components/form/Field';
import { PlatformField } from '#src/components/game/PlatformChips';
import { LocationFields } from '#src/components/place/LocationFields';
import { useLocationChoice } from '#src/components/place/useLocationChoice';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { useAdCountQuery } from '#src/utils/api/ads';
import { useDebounced } from '#src/utils/hooks/useDebounced';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { useViewerLocation } from '#src/utils/hooks/useViewerLocation';
import { fieldErrors } from '#src/utils/rules/core/fields';
import type { Position } from '#src/utils/rules/place/distance';
import { adQuery } from '#src/utils/rules/search/searchInput';
import { DISTANCES_KM, METHOD_IDS, POSTED_IDS, SORTS } from '#src/utils/rules/search/searchTerms';
import type { FoundCount } from '#src/utils/rules/search/searchViews';
import { filtersChanged, locationChanged, NO_FILTERS, type Filters } from '#src/utils/state/browse';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { CopyFilters } from './CopyFilters';
import { needsPlace, searchParams } from './filters';

export function FiltersSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const saved = useAppSelector(state => state.browse);
  const [filters, setFilters] = useState(saved.filters);
  const { location } = useViewerLocation();
  const where = useLocationChoice(location);
  const counted = useCountOf(saved.text.trim(), filters, where.known ?? where.place.chosen ?? null);
  // An error goes when anything that led to it changes.
  const { busy, errors, summary, submit } = useSubmit({
    place: [where.known?.label, where.place.text, where.place.chosen?.id, needsPlace(filters)].join(),
    priceMin: filters.priceMin,
    priceMax: [filters.priceMin, filters.priceMax].join('–'),
  });

  function change(changes: Partial<Filters>): void {
    setFilters({ ...filters, ...changes });
    const hasNoPlace = !where.known && where.place.text === '' && where.device === 'unasked';
    if (hasNoPlace && needsPlace(changes)) void where.askDevice();
  }

  const apply = (): void =>
    submit(async () => {
      const found = await where.resolve();
      const problems = fieldErrors(t, adQuery.safeParse(searchParams('', filters, null)).error);
      if ('error' in found) return { ...problems, place: found.error };
      if (!found.location && needsPlace(filters)) return { ...problems, place: t('browse.needsPlace') };
      if (Object.keys(problems).length > 0) return problems;
      // A device that has yet to answer is not given up for an empty field.
      // Nor does the member's own place become a chosen one, which would not move with them.
      if (found.location !== location || saved.device === 'failed') dispatch(locationChanged(found.location));
      dispatch(filtersChanged(filters));
      onClose();
    });

  return (
    <Sheet title={t('browse.filters')} onClose={onClose}>
      <FormScroll>
        <PlatformField
          label={t('browse.platforms')}
          role="checkbox"
          chosen={filters.platforms}
          onPress={id => change({ platforms: toggled(filters.platforms, id) })}
        />
        <LocationFields choice={where} error={errors.place} />
        <ChooseOne
          label={t('wish.distance')}
          options={[...DISTANCES_KM, null]}
          nameOf={km => (km ? `${km} km` : t('browse.anyDistance'))}
          value={filters.maxKm}
          onChange={maxKm => change({ maxKm })}
        />
        <Row gap="m" style={styles.prices}>
          <Stack fill>
            <MoneyField
              label={t('browse.priceFrom')}
              value={filters.priceMin}
              error={errors.priceMin}
              onChangeText={priceMin => change({ priceMin })}
            />
          </Stack>
          <Stack fill>
            <MoneyField
              label={t('browse.priceTo')}
              value={filters.priceMax}
              error={errors.priceMax}
              onChangeText={priceMax => change({ priceMax })}
            />
          </Stack>
        </Row>
        <ChooseOne
          label={t('browse.sortBy')}
          options={SORTS}
          // The default is sent as no sort at all, which puts the closest titles before the newest ads.
          nameOf={sort => t(sort === NO_FILTERS.sort && saved.text.trim() ? 'browse.bestMatch' : `browse.sort.${sort}`)}
          value={filters.sort}
          onChange={sort => change({ sort })}
        />
        <ChooseMany
          label={t('browse.methods')}
          hint={t('browse.methodsHint')}
          options={METHOD_IDS}
          nameOf={method => t(`method.${method}`)}
          values={filters.methods}
          onChange={methods => change({ methods })}
        />
        <ChooseOne
          label={t('browse.postedWithin')}
          options={[...POSTED_IDS, null]}
          nameOf={posted => (posted ? t(`browse.posted.${posted}`) : t('browse.anyTime'))}
          value={filters.posted}
          onChange={posted => change({ posted })}
        />
        <CopyFilters filters={filters} onChange={change} />
      </FormScroll>
      <BottomBar>
        <Notice isError>{summary}</Notice>
        <Row wrap>
          <Button look="secondary" label={t('browse.reset')} onPress={() => change(NO_FILTERS)} />
          <Button
            grow
            label={
              counted
                ? t(counted.more ? 'browse.showMany' : 'browse.show', { count: counted.count })
                : t('browse.showAds')
            }
            busy={busy}
            onPress={apply}
          />
        </Row>
      </BottomBar>
    </Sheet>
  );
}

/** Undefined while it is not known. */
function useCountOf(text: string, filters: Filters, position: Position | null): FoundCount | undefined {
  const params = searchParams(text, filters, position);
  const wanted = JSON.stringify(params);
  const isSettled = useDebounced(wanted) === wanted;
  const canAsk = isSettled && (position || !needsPlace(filters)) && adQuery.safeParse(params).success;
  return useAdCountQuery(canAsk ? params : skipToken).currentData;
}

const styles = StyleSheet.create({ prices: { alignItems: 'flex-start' } });
