import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChooseMany, ChooseOne, toggled } from '#src/components/form/Chips';
import { MoneyField } from '#src/components/form/Field';
import { PlatformField } from '#src/components/game/PlatformChips';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { conditionOn } from '#src/utils/rules/ad/adWording';
import { REGION_NAMES, REGIONS } from '#src/utils/rules/ad/copyFacts';
import { fieldErrors } from '#src/utils/rules/core/fields';
import { FILTER_AGES } from '#src/utils/rules/game/ageRatings';
import { adQuery } from '#src/utils/rules/search/searchInput';
import { DISTANCES_KM, METHOD_IDS, POSTED_IDS, SORTS } from '#src/utils/rules/search/searchTerms';
import { filtersChanged, locationChanged, NO_FILTERS, type Filters } from '#src/utils/state/browse';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { needsPlace, searchParams } from './filters';
import { LocationFields } from './LocationFields';
import { useLocationChoice } from './useLocationChoice';

export function FiltersSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const saved = useAppSelector(state => state.browse);
  const [filters, setFilters] = useState(saved.filters);
  const where = useLocationChoice(saved.location);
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
      if (found.location !== saved.location || saved.device !== 'locating') dispatch(locationChanged(found.location));
      dispatch(filtersChanged(filters));
      onClose();
    });

  return (
    <Sheet title={t('browse.filters')} onClose={onClose}>
      <FormScroll>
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
        <PlatformField
          label={t('browse.platforms')}
          role="checkbox"
          chosen={filters.platforms}
          onPress={id => change({ platforms: toggled(filters.platforms, id) })}
        />
        <ChooseMany
          label={t('condition.label')}
          options={CONDITION_IDS}
          nameOf={id => conditionOn(t, null, id).label}
          values={filters.conditions}
          onChange={conditions => change({ conditions })}
        />
        <ChooseMany
          label={t('ad.region')}
          hint={t('browse.regionHint')}
          options={REGIONS}
          nameOf={id => REGION_NAMES[id]}
          values={filters.regions}
          onChange={regions => change({ regions })}
        />
        <ChooseOne
          label={t('browse.age')}
          hint={t('browse.unratedLeftOut')}
          options={[...FILTER_AGES, null]}
          nameOf={age => (age ? t('browse.upToAge', { age }) : t('browse.anyAge'))}
          value={filters.maxAge}
          onChange={maxAge => change({ maxAge })}
        />
      </FormScroll>
      <BottomBar>
        <Notice isError>{summary}</Notice>
        <Row>
          <Button look="secondary" label={t('browse.reset')} onPress={() => change(NO_FILTERS)} />
          <Button grow label={t('browse.apply')} busy={busy} onPress={apply} />
        </Row>
      </BottomBar>
    </Sheet>
  );
}

const styles = StyleSheet.create({ prices: { alignItems: 'flex-start' } });
