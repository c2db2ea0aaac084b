// Some functions' results are stored. When one of these tests fails, do what its name says, and then record the new value.
import { hash } from 'node:crypto';
import { NO_DETAILS } from '#server/features/catalogue/games';
import { titleKey } from '#server/features/catalogue/record';
import { ADS_INDEX } from '#server/features/search/opensearch/adsIndex';
import { GAMES_INDEX } from '#server/features/search/opensearch/titles/gamesIndex';

const TITLES = [
  ...['The Legend of Zelda: Breath of the Wild', 'Grand Theft Auto V', 'Mega Man X', 'Pokémon Red Version', 'N++'],
  ...['Ratchet & Clank', 'F.E.A.R. 2: Project Origin', 'Warhammer 40,000: Space Marine', 'Final Fantasy X/X-2 HD'],
  ...[
    'Assassin’s Creed IV',
    'Ōkami',
    'NieR:Automata™',
    'FIFA 23',
    'Batman: Arkham City GOTY',
    'Fußball-Manager',
    'ゼルダの伝説',
  ],
];
const fingerprint = value => hash('sha256', JSON.stringify(value)).slice(0, 12);

test('a change to `titleKey` needs an upgrade step that keys stored rows again and deletes the fact `namesIndexedUpTo`', () => {
  expect(fingerprint(TITLES.map(titleKey))).toBe('442fb4fb4b1b');
});

test('a change to what OpenSearch holds of a game needs a higher `format`, and one to its terms new readings of saved searches', () => {
  const documents = TITLES.map((title, id) =>
    GAMES_INDEX.toDocument({
      ...NO_DETAILS,
      id,
      revision: 1,
      title,
      otherNames: TITLES.at(id - 1),
      platforms: 'ps4 wii',
      popularity: id,
    }),
  );
  expect({ [GAMES_INDEX.format]: fingerprint([GAMES_INDEX.properties, documents]) }).toEqual({ 2: 'ac1ee6a8b6c1' });
});

test('a change to what OpenSearch holds of an ad needs a higher `format`', () => {
  const ad = { id: 1, status: 'active', createdAt: 1, sellerId: 2, gameId: 3, platformId: 'ps4', lat: 0, lng: 0 };
  const documents = [
    {
      edition: 'Game of the Year Edition',
      price: 100,
      minOffer: null,
      exchangeMode: 'any',
      inPerson: 1,
      codEnabled: 0,
    },
    { edition: 'Collector’s Steelbook II', price: null, minOffer: 50, exchangeMode: 'off', inPerson: 0, codEnabled: 1 },
    { edition: null, price: null, minOffer: null, exchangeMode: 'specific', inPerson: 1, codEnabled: 1 },
  ].map(terms => ADS_INDEX.toDocument({ ...ad, ...terms }));
  expect({ [ADS_INDEX.format]: fingerprint([ADS_INDEX.properties, documents]) }).toEqual({ 2: 'af074504dd9d' });
});
