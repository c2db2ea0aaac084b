import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { PriceFigures } from '#src/components/game/PriceFigures';
import { Button } from '#src/components/ui/Button';
import { useMarketQuery } from '#src/utils/api/market';
import { hasFigures } from '#src/utils/format/priceGuide';
import { useT } from '#src/utils/hooks/useT';
import { gradeOf } from '#src/utils/rules/ad/copyFacts';
import { usualPrice } from '#src/utils/rules/ad/priceGuide';
import { platformName } from '#src/utils/rules/game/platforms';
import { useIsOffline } from '#src/utils/state/store';
import { moneyText } from '#src/utils/text/translator';

/** Selling does not depend on the guide, so it has no loading or error state. */
export function PriceAdvice({
  form: { game, platformId, condition },
  onChange,
}: Pick<FormProps, 'form' | 'onChange'>): ReactNode {
  const t = useT();
  const isOffline = useIsOffline();
  const { currentData: guide } = useMarketQuery(
    game && platformId ? { gameId: game.id, platformId, withoutOwn: true } : skipToken,
  );
  if (isOffline || !platformId || !guide || !hasFigures(guide)) return null;
  const usual = usualPrice(guide.grades[gradeOf(condition)]);
  return (
    <PriceFigures title={t('wizardPage.pricesOn', { platform: platformName(t, platformId) })} guide={guide}>
      {usual !== null && (
        <Button
          look="secondary"
          label={t('wizardPage.useUsualPrice', { price: usual })}
          onPress={() => onChange({ price: moneyText(t, usual) })}
        />
      )}
    </PriceFigures>
  );
}
