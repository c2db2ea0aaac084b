import { useState, type ReactNode } from 'react';
import { ChipRows, ChooseMany, ChooseOne, MoreChip } from '#src/components/form/Chips';
import { useT } from '#src/utils/hooks/useT';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { conditionOn } from '#src/utils/rules/ad/adWording';
import { REGION_NAMES, REGIONS } from '#src/utils/rules/ad/copyFacts';
import { FILTER_AGES } from '#src/utils/rules/game/ageRatings';
import type { Filters } from '#src/utils/state/browse';

interface Props {
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}

/** Condition, region and age are one chip until one of them is used. */
export function CopyFilters({ filters, onChange }: Props): ReactNode {
  const t = useT();
  const [isUnfolded, setUnfolded] = useState(
    filters.conditions.length + filters.regions.length > 0 || filters.maxAge !== null,
  );
  if (!isUnfolded)
    return (
      <ChipRows>
        <MoreChip label={t('browse.copyFilters')} onPress={() => setUnfolded(true)} />
      </ChipRows>
    );
  return (
    <>
      <ChooseMany
        label={t('condition.label')}
        options={CONDITION_IDS}
        nameOf={id => conditionOn(t, null, id).label}
        values={filters.conditions}
        onChange={conditions => onChange({ conditions })}
      />
      <ChooseMany
        label={t('ad.region')}
        hint={t('browse.regionHint')}
        options={REGIONS}
        nameOf={id => REGION_NAMES[id]}
        values={filters.regions}
        onChange={regions => onChange({ regions })}
      />
      <ChooseOne
        label={t('browse.age')}
        hint={t('browse.unratedLeftOut')}
        options={[...FILTER_AGES, null]}
        nameOf={age => (age ? t('browse.upToAge', { age }) : t('browse.anyAge'))}
        value={filters.maxAge}
        onChange={maxAge => onChange({ maxAge })}
      />
    </>
  );
}
