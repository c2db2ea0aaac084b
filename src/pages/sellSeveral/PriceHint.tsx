import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { hasFigures, spreadText, wantedText } from '#src/utils/format/priceGuide';
import { useT } from '#src/utils/hooks/useT';
import type { Grade } from '#src/utils/rules/ad/copyFacts';
import type { PriceGuide } from '#src/utils/rules/ad/marketViews';
import { usualPrice } from '#src/utils/rules/ad/priceGuide';
import { formatMoney } from '#src/utils/text/translator';

interface Props {
  /** From `useMarketQuery`. */
  guide: PriceGuide | undefined;
  grade: Grade;
  /** Gets the usual price, in euros. Without it there is no button. */
  onUse?: (euros: number) => void;
}

/** A price guide in two short lines, for a row of a list; nothing at all while there is nothing to say. */
export function PriceHint({ guide, grade, onUse }: Props): ReactNode {
  const t = useT();
  if (!guide || !hasFigures(guide)) return null;
  const figures = guide.grades[grade];
  const usual = usualPrice(figures);
  const figure = figures.sold ? 'sold' : 'asking';
  const range = figures[figure];
  return (
    <Row>
      <Stack fill>
        {range && (
          <Text size="small" tone="muted">
            {`${t(`prices.${figure}.label`)} ${formatMoney(t, range.median)} (${spreadText(t, figure, range)})`}
          </Text>
        )}
        {guide.wantedBy > 0 && (
          <Text size="small" tone="muted">
            {wantedText(t, guide.wantedBy)}
          </Text>
        )}
      </Stack>
      {usual !== null && onUse && (
        <Button look="quiet" label={t('sellSeveralPage.usePrice', { price: usual })} onPress={() => onUse(usual)} />
      )}
    </Row>
  );
}
