import { type PlatformId, PLATFORMS } from '#src/utils/rules/game/platforms';

const CONDITIONS = {
  new_sealed: { label: 'New, sealed', hint: 'Never opened, still in its wrapper' },
  like_new: { label: 'Like new', hint: 'Complete, with no marks on game or case' },
  good: { label: 'Good', hint: 'Light marks, plays perfectly' },
  worn: { label: 'Worn', hint: 'Clear wear or a damaged case, still plays' },
  disc_only: { label: 'Game only', hint: 'The game without its case or box' },
} as const;
export type Condition = keyof typeof CONDITIONS;
export const CONDITION_IDS = Object.keys(CONDITIONS) as Condition[];

const LOOSE = {
  disc: { label: 'Disc only', hint: 'The disc without its case' },
  cartridge: { label: 'Cartridge only', hint: 'The cartridge without its case or box' },
};

/** The conditions as they are worded on a platform, and neutrally where its medium is not known. */
export function conditionsOn(platformId: PlatformId | null): Record<Condition, { label: string; hint: string }> {
  const medium = platformId && PLATFORMS[platformId].medium;
  return medium ? { ...CONDITIONS, disc_only: LOOSE[medium] } : CONDITIONS;
}

export const PRICE_MODES = ['fixed', 'offers'] as const;
export type PriceMode = (typeof PRICE_MODES)[number];

export const EXCHANGE_MODES = ['off', 'any', 'specific'] as const;
export type ExchangeMode = (typeof EXCHANGE_MODES)[number];

export const PARTIES = ['seller', 'buyer'] as const;
export type Party = (typeof PARTIES)[number];

export function otherParty(party: Party): Party {
  return party === 'seller' ? 'buyer' : 'seller';
}

export const HANDOVERS = { in_person: 'In person', cod: 'Cash on delivery' } as const;
export type Handover = keyof typeof HANDOVERS;
export const HANDOVER_IDS = Object.keys(HANDOVERS) as Handover[];

export function handoversOf(ad: { inPerson: boolean; codEnabled: boolean }): Handover[] {
  return HANDOVER_IDS.filter(handover => (handover === 'cod' ? ad.codEnabled : ad.inPerson));
}

/** The figure that sorts and filters an ad. */
export function listedPrice(ad: { price: number | null; minOffer: number | null }): number | null {
  return ad.price ?? ad.minOffer;
}

interface Item {
  gameId: number | string;
  platformId: string;
  condition: string;
}

/** An offer is for one item. With another game, platform or condition, an ad is no longer what it was made on. */
export function isSameItem(a: Item, b: Item): boolean {
  return String(a.gameId) === String(b.gameId) && a.platformId === b.platformId && a.condition === b.condition;
}
