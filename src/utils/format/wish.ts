import { dotted } from '#src/utils/rules/ad/adWording';
import { formatMoney } from '#src/utils/rules/core/money';
import { platformName } from '#src/utils/rules/game/platforms';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';

export function termsText({ platformId, maxPrice, maxKm }: WishlistItem): string {
  return dotted(
    platformId ? platformName(platformId) : 'Any platform',
    maxPrice && `up to ${formatMoney(maxPrice)}`,
    maxKm && `within ${maxKm} km`,
  );
}

export function onSaleText({ count, lowestPrice }: WishlistItem['onSale']): string {
  if (count === 0) return 'None on sale now';
  return lowestPrice === null ? `${count} open to offers` : `${count} from ${formatMoney(lowestPrice)}`;
}
