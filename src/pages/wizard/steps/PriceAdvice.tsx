import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import type { FormProps } from '../../../components/adForm/formProps';
import { Button } from '../../../components/Button';
import { PriceFigures } from '../../../components/PriceFigures';
import { useMarketQuery } from '../../../utils/api/market';
import { hasFigures } from '../../../utils/format/priceGuide';
import { formatMoney, moneyText } from '../../../utils/rules/money';
import { platformName } from '../../../utils/rules/platforms';
import { usualPrice } from '../../../utils/rules/priceGuide';
import { useIsOffline } from '../../../utils/state/store';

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
