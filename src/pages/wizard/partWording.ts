import type { Part } from '#src/utils/drafts/draftMerge';
import type { AdForm } from '#src/utils/drafts/drafts';
import { titleOn } from '#src/utils/format/ad';
import { placeText } from '#src/utils/format/place';
import { conditionsOn, HANDOVERS } from '#src/utils/rules/ad/adTerms';
import { dotted } from '#src/utils/rules/ad/adWording';
import { platformName } from '#src/utils/rules/game/platforms';

/** Amounts are shown as typed, since a draft's may be unfinished. */
const euros = (typed: string, before: string = ''): string => typed && `${before}${typed.replace(/\s*€/, '')} €`;

function describeExchange(form: AdForm): string {
  const { exchangeMode, exchangeGame, exchangePlatformId, topUpAmount, topUpPayer } = form;
  if (exchangeMode === 'off') return 'No exchange';
  const wanted = exchangeMode === 'any' ? 'Any game' : exchangeGame && titleOn(exchangeGame.title, exchangePlatformId);
  return dotted(wanted, euros(topUpAmount, topUpPayer === 'seller' ? 'You add ' : 'The buyer adds '));
}

export const PART_WORDING: Record<Part, { name: string; describe: (form: AdForm) => string }> = {
  game: {
    name: 'Game',
    describe: ({ game, platformId }) => dotted(game?.title, platformId && platformName(platformId)),
  },
  edition: { name: 'Edition', describe: form => form.edition },
  condition: {
    name: 'Condition',
    describe: ({ condition, platformId }) => (condition ? conditionsOn(platformId)[condition].label : ''),
  },
  price: {
    name: 'Price',
    describe: ({ priceMode, price, minOffer }) =>
      priceMode === 'fixed' ? euros(price) : dotted('Open to offers', euros(price), euros(minOffer, 'At least ')),
  },
  exchange: { name: 'Exchange', describe: describeExchange },
  handover: {
    name: 'Handover',
    describe: ({ inPerson, codEnabled, deliveryCost }) =>
      dotted(inPerson ? HANDOVERS.in_person : '', codEnabled ? `${HANDOVERS.cod} ${euros(deliveryCost)}` : ''),
  },
  place: { name: 'Place', describe: ({ place }) => (place ? placeText(place) : '') },
  description: { name: 'Description', describe: form => form.description },
  photos: { name: 'Photos', describe: form => String(form.photos.length) },
};
