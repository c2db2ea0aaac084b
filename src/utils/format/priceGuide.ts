import type { PriceGuide, PriceRange } from '#src/utils/rules/ad/marketViews';
import { formatMoney, moneyText } from '#src/utils/rules/core/money';
import { counted } from '#src/utils/rules/member/standingWording';

export const FIGURES = {
  sold: { label: 'Sold for', unit: 'deal' },
  asking: { label: 'Asking now', unit: 'ad' },
} as const;
export type Figure = keyof typeof FIGURES;

export function hasFigures(guide: PriceGuide): boolean {
  return Boolean(guide.sold ?? guide.asking) || guide.wantedBy > 0;
}

export function wantedText(count: number): string | null {
  return count === 0 ? null : `${counted(count, 'player')} ${count === 1 ? 'wants' : 'want'} this`;
}

/** What a median stands on, as in "12 ads, 15–40 €". */
export function spreadText(figure: Figure, { count, low, high }: PriceRange): string {
  const basis = counted(count, FIGURES[figure].unit);
  return low === high ? basis : `${basis}, ${moneyText(low)}–${formatMoney(high)}`;
}
