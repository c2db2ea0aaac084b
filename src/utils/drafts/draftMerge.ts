// A three-way merge of a draft and its ad, from the ad as the draft knew it.
import { AD_SECTIONS } from '#src/utils/rules/ad/adInput';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { cleanLine, cleanText } from '#src/utils/rules/core/text';
import { adBody, formOfAd } from './adForm';
import type { AdForm, Draft, DraftPhoto } from './drafts';

/** Fields that only make sense together go from one side or the other as a whole. */
const PART_OF = {
  game: 'game',
  platformId: 'game',
  edition: 'edition',
  condition: 'condition',
  region: 'condition',
  hasManual: 'condition',
  ageRating: 'condition',
  priceMode: 'price',
  price: 'price',
  minOffer: 'price',
  exchangeMode: 'exchange',
  exchangeGame: 'exchange',
  exchangePlatformId: 'exchange',
  topUpAmount: 'exchange',
  topUpPayer: 'exchange',
  inPerson: 'handover',
  codEnabled: 'handover',
  deliveryCost: 'handover',
  place: 'place',
  description: 'description',
  photos: 'photos',
} as const satisfies Record<keyof AdForm, string>;
export type Part = (typeof PART_OF)[keyof typeof PART_OF];
const PARTS = [...new Set(Object.values(PART_OF))];

export const fieldsOf = (part: Part, form: AdForm): Partial<AdForm> =>
  Object.fromEntries(Object.entries(form).filter(([name]) => PART_OF[name as keyof AdForm] === part));
const photoId = ({ uploaded, key }: DraftPhoto): string => uploaded?.id ?? key;

/** A part as the server would keep it, so that "12,5" and "12.50" are one price. */
function meaning(part: Part, form: AdForm): unknown {
  switch (part) {
    case 'game':
      return [form.game?.id, form.platformId];
    case 'edition':
      return cleanLine(form.edition);
    case 'description':
      return cleanText(form.description);
    case 'place':
      return form.place?.id;
    case 'photos':
      return form.photos.filter(photo => !photo.refusal).map(photoId);
    default:
      return AD_SECTIONS[part].safeParse(adBody({ ...form, place: null })).data ?? fieldsOf(part, form);
  }
}

function isSame(part: Part, a: AdForm, b: AdForm): boolean {
  return JSON.stringify(meaning(part, a)) === JSON.stringify(meaning(part, b));
}

/** What both sides started from. What the draft itself sent is no change from elsewhere. */
function ancestor(part: Part, { base, sent, form }: Draft, live: AdForm): AdForm | undefined {
  return [form, ...sent].some(own => isSame(part, own, live)) ? live : base?.form;
}

export interface Differences {
  /** Changed in the draft. */
  mine: Part[];
  /** Changed on the ad, from elsewhere. */
  theirs: Part[];
  /** Changed in both, or by an unknown side. Photos never are, since both sides' are kept. */
  contested: Part[];
}

export function differences(draft: Draft, ad: Ad): Differences {
  const live = formOfAd(ad);
  const changedIn = (form: AdForm): Part[] =>
    PARTS.filter(part => {
      const start = ancestor(part, draft, live);
      return !start || !isSame(part, start, form);
    });
  const [mine, theirs] = [changedIn(draft.form), changedIn(live)];
  return { mine, theirs, contested: mine.filter(part => part !== 'photos' && theirs.includes(part)) };
}

/** Those that the seller has changed since the edit began. */
export function editedParts({ base, form }: Draft): Part[] {
  return base ? PARTS.filter(part => !isSame(part, base.form, form)) : [];
}

/** The ad's photos, less those that the draft removed, and then those that it added. */
function mergePhotos(draft: Draft, live: AdForm): DraftPhoto[] {
  const known = ancestor('photos', draft, live)?.photos ?? [];
  const own = draft.form.photos;
  const has = (photos: DraftPhoto[], photo: DraftPhoto): boolean => photos.map(photoId).includes(photoId(photo));
  return [
    ...live.photos.filter(photo => has(own, photo) || !has(known, photo)),
    ...own.filter(photo => !has(known, photo) && !has(live.photos, photo)),
  ];
}

/** The draft's changes on top of the ad as it is. A contested part stays as on the ad unless it is in `insisted`. */
export function rebased(draft: Draft, ad: Ad, insisted: Part[] = []): Draft {
  const live = formOfAd(ad);
  const { mine, contested } = differences(draft, ad);
  const carried = mine.filter(part => !contested.includes(part) || insisted.includes(part));
  const form: AdForm = Object.assign({ ...live }, ...carried.map(part => fieldsOf(part, draft.form)));
  return {
    ...draft,
    form: { ...form, photos: mergePhotos(draft, live) },
    base: { form: live, version: ad.updatedAt },
    sent: [],
  };
}

export function isBehind({ base }: Draft, ad: Ad): boolean {
  return !base?.version || base.version < ad.updatedAt;
}
