import type { User } from '#src/utils/rules/member/accountViews';
import type { PlaceName } from '#src/utils/rules/place/placeViews';

export function placeText({ postcode, town }: Pick<PlaceName, 'postcode' | 'town'>): string {
  return postcode ? `${postcode} ${town}` : town;
}

export function placeOfUser({ placeId, country, postcode, town }: User): PlaceName | null {
  return placeId && country && town ? { id: placeId, country, postcode, town } : null;
}
