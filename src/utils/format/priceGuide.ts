import type { PriceGuide, PriceRange } from '#src/utils/rules/ad/marketViews';
import { formatMoney, moneyText, type Translator } from '#src/utils/text/translator';

export const FIGURES = ['sold', 'asking'] as const;
export type Figure = (typeof FIGURES)[number];

export function hasFigures(guide: PriceGuide): boolean {
  return Boolean(guide.sold ?? guide.asking) || guide.wantedBy > 0;
}

export function wantedText(t: Translator, count: number): string | null {
  return count === 0 ? null : t('prices.wantedBy', { count });
}

/** What a median stands on, as in "12 sellers, 15–40 €". */
export function spreadText(t: Translator, figure: Figure, { count, low, high }: PriceRange): string {
  const basis = t(`prices.${figure}.basis`, { count });
  return low === high ? basis : `${basis}, ${moneyText(t, low)}–${formatMoney(t, high)}`;
}
