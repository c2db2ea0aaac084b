export const CONDITION_IDS = ['new_sealed', 'like_new', 'good', 'worn', 'disc_only'] as const;
export type Condition = (typeof CONDITION_IDS)[number];

export const PRICE_MODES = ['fixed', 'offers', 'swap'] as const;
export type PriceMode = (typeof PRICE_MODES)[number];

export const EXCHANGE_MODES = ['off', 'any', 'specific'] as const;
export type ExchangeMode = (typeof EXCHANGE_MODES)[number];

export const PARTIES = ['seller', 'buyer'] as const;
export type Party = (typeof PARTIES)[number];

export function otherParty(party: Party): Party {
  return party === 'seller' ? 'buyer' : 'seller';
}

export const HANDOVER_IDS = ['in_person', 'cod'] as const;
export type Handover = (typeof HANDOVER_IDS)[number];

export function handoversOf(ad: { inPerson: boolean; codEnabled: boolean }): Handover[] {
  return HANDOVER_IDS.filter(handover => (handover === 'cod' ? ad.codEnabled : ad.inPerson));
}

/** The figure that sorts and filters an ad. */
export function listedPrice(ad: { price: number | null; minOffer: number | null }): number | null {
  return ad.price ?? ad.minOffer;
}

/** The database holds yes and no as 1 and 0. */
export function toAnswer(flag: boolean | number | null): boolean | null {
  return flag === null ? null : Boolean(flag);
}

export function toFlag(answer: boolean | null): number | null {
  return answer === null ? null : Number(answer);
}

interface Item {
  gameId: number | string;
  platformId: string;
  condition: string;
  edition: string | null;
  region: string | null;
  hasManual: boolean | number | null;
}

/** An offer is for one item. With another game, platform, condition, edition, region or manual, an ad is no longer what it was made on. */
export function isSameItem(a: Item, b: Item): boolean {
  return (
    String(a.gameId) === String(b.gameId) &&
    a.platformId === b.platformId &&
    a.condition === b.condition &&
    a.edition === b.edition &&
    a.region === b.region &&
    toAnswer(a.hasManual) === toAnswer(b.hasManual)
  );
}
