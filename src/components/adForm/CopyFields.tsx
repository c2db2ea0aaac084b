import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { ChooseAtMostOne, MoreChip } from '#src/components/form/Chips';
import { Row } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { useGameQuery } from '#src/utils/api/catalogue';
import { useT } from '#src/utils/hooks/useT';
import { manualText } from '#src/utils/rules/ad/adWording';
import { manualMatters, regionMatters, REGIONS } from '#src/utils/rules/ad/copyFacts';
import { AGE_RATINGS, decidingRating, ratingName } from '#src/utils/rules/game/ageRatings';
import type { FormProps } from './formProps';

/** What the copy is. Each fact is optional, and is asked only where it matters. */
export function CopyFields({ form, errors, onChange }: FormProps): ReactNode {
  const t = useT();
  const { platformId, condition, region, hasManual, ageRating } = form;
  const { currentData: game } = useGameQuery(form.game?.id ?? skipToken);
  const known = decidingRating(game?.ageRatings ?? []);
  return (
    <>
      {(regionMatters(platformId) || region) && (
        <ChooseAtMostOne
          label={t('adForm.region')}
          options={REGIONS}
          nameOf={id => t(`adForm.regionName.${id}`)}
          value={region}
          error={errors.region}
          onChange={chosen => onChange({ region: chosen })}
        />
      )}
      {(manualMatters(platformId, condition) || hasManual !== null) && (
        <ChooseAtMostOne
          label={t('adForm.manual')}
          options={[true, false]}
          nameOf={isThere => manualText(t, isThere) ?? ''}
          value={hasManual}
          error={errors.hasManual}
          onChange={chosen => onChange({ hasManual: chosen })}
        />
      )}
      {known ? (
        <Notice>{t('adForm.ratedByCatalogue', { rating: ratingName(known) })}</Notice>
      ) : (
        <Unfolding label={t('adForm.addRating')} isOpen={ageRating !== null}>
          <ChooseAtMostOne
            label={t('adForm.rating')}
            options={AGE_RATINGS}
            nameOf={ratingName}
            value={ageRating}
            error={errors.ageRating}
            onChange={chosen => onChange({ ageRating: chosen })}
          />
        </Unfolding>
      )}
    </>
  );
}

/** One line until it is used. */
function Unfolding({ label, isOpen, children }: { label: string; isOpen: boolean; children: ReactNode }): ReactNode {
  const [wasOpened, setOpened] = useState(isOpen);
  if (isOpen || wasOpened) return children;
  return (
    <Row>
      <MoreChip label={label} onPress={() => setOpened(true)} />
    </Row>
  );
}
