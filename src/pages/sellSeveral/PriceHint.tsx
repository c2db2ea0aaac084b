import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { FIGURES, hasFigures, spreadText, wantedText } from '#src/utils/format/priceGuide';
import type { PriceGuide } from '#src/utils/rules/ad/marketViews';
import { usualPrice } from '#src/utils/rules/ad/priceGuide';
import { formatMoney } from '#src/utils/rules/core/money';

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
