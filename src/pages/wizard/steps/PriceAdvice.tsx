import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { PriceFigures } from '#src/components/game/PriceFigures';
import { Button } from '#src/components/ui/Button';
import { useMarketQuery } from '#src/utils/api/market';
import { hasFigures } from '#src/utils/format/priceGuide';
import { usualPrice } from '#src/utils/rules/ad/priceGuide';
import { formatMoney, moneyText } from '#src/utils/rules/core/money';
import { platformName } from '#src/utils/rules/game/platforms';
import { useIsOffline } from '#src/utils/state/store';

/** Selling does not depend on the guide, so it has no loading or error state. */
export function PriceAdvice({ form: { game, platformId }, onChange }: Pick<FormProps, 'form' | 'onChange'>): ReactNode {
  const isOffline = useIsOffline();
  const { currentData: guide } = useMarketQuery(game && platformId ? { gameId: game.id, platformId } : skipToken);
  if (isOffline || !platformId || !guide || !hasFigures(guide)) return null;
  const usual = usualPrice(guide);
  return (
    <PriceFigures title={`On ${platformName(platformId)}`} guide={guide}>
      {usual !== null && (
        <Button
          look="secondary"
          label={`Use the usual price, ${formatMoney(usual)}`}
          onPress={() => onChange({ price: moneyText(usual) })}
        />
      )}
    </PriceFigures>
  );
}
