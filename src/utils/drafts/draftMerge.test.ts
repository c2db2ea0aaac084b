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

test('the wanted game’s platform is a change like any other, and goes with its game', () => {
  const wanting = (id, exchangePlatformId) => ({
    ...adWith(),
    exchangeMode: 'specific',
    exchangeGame: { id },
    exchangePlatformId,
  });
  const base = { form: formOfAd(wanting('2', null)), version: '1' };
  const draft = startingDraft({ id: 'd', ownerId: '1', base, form: formOfAd(wanting('2', 'ps5')) });
  expect(rebased(draft, { ...wanting('2', null), price: 30 }).form).toMatchObject({
    price: '30',
    exchangePlatformId: 'ps5',
  });
  expect(rebased(draft, wanting('3', 'wii')).form).toMatchObject({
    exchangeGame: { id: '3' },
    exchangePlatformId: 'wii',
  });
});
