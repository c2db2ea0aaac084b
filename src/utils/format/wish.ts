import { dotted } from '../rules/adWording';
import { formatMoney } from '../rules/money';
import { platformName } from '../rules/platforms';
import type { WishlistItem } from '../rules/wishViews';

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
