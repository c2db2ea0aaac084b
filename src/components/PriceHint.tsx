import type { ReactNode } from 'react';
import { FIGURES, hasFigures, spreadText, wantedText } from '../utils/format/priceGuide';
import type { PriceGuide } from '../utils/rules/marketViews';
import { formatMoney } from '../utils/rules/money';
import { usualPrice } from '../utils/rules/priceGuide';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  /** From `useMarketQuery`. */
  guide: PriceGuide | undefined;
  /** Gets the usual price, in euros. Without it there is no button. */
  onUse?: (euros: number) => void;
}

/** A price guide in two short lines, for a row of a list; nothing at all while there is nothing to say. */
export function PriceHint({ guide, onUse }: Props): ReactNode {
  if (!guide || !hasFigures(guide)) return null;
  const usual = usualPrice(guide);
  const figure = guide.sold ? 'sold' : 'asking';
  const range = guide[figure];
  return (
    <Row>
      <Stack fill>
        {range && (
          <Text size="small" tone="muted">
            {`${FIGURES[figure].label} ${formatMoney(range.median)} (${spreadText(figure, range)})`}
          </Text>
        )}
        {guide.wantedBy > 0 && (
          <Text size="small" tone="muted">
            {wantedText(guide.wantedBy)}
          </Text>
        )}
      </Stack>
      {usual !== null && onUse && (
        <Button look="quiet" label={`Use ${formatMoney(usual)}`} onPress={() => onUse(usual)} />
      )}
    </Row>
  );
}
