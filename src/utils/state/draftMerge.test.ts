import { formOfAd } from './adForm';
import { rebased } from './draftMerge';
import { startingDraft } from './drafts';

const adWith = (...photoIds) => ({
  game: { id: '1' },
  priceMode: 'fixed',
  price: 25,
  minOffer: null,
  topUpAmount: null,
  deliveryCost: null,
  description: '',
  gallery: photoIds.map(id => ({ id })),
});

test.each([
  ['each side’s additions and removals hold', { form: formOfAd(adWith('a', 'b', 'c')), version: '1' }, 'c theirs mine'],
  ['with no base, no photo is dropped', null, 'a c theirs b mine'],
])('photos: %s', (_name, base, expected) => {
  const draft = startingDraft({ id: 'd', ownerId: '1', base, form: formOfAd(adWith('b', 'c', 'mine')) });
  const { photos } = rebased(draft, adWith('a', 'c', 'theirs')).form;
  expect(photos.map(photo => photo.key).join(' ')).toBe(expected);
});
