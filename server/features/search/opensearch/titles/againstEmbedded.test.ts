import fc from 'fast-check';
import { buildApp } from '#server/app';
import { seededRandom } from '#server/demo/random';
import { seedAds } from '#server/demo/seed';
import { insertGame, updateGame } from '#server/features/catalogue/games';
import { mergeGames } from '#server/features/catalogue/merge';
import { fileRequest } from '#server/features/catalogue/requests';
import { BEST_KNOWN, starterGames } from '#server/features/catalogue/starter/starterGames';
import { EmbeddedEngine } from '#server/features/search/embedded/EmbeddedEngine';
import { wordsOf } from '#server/infra/text/words';
import { Caller, signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { ON_OPENSEARCH } from '#server/testing/services';
import { updateAd } from '#server/testing/stored';

const PLATFORMS = ['switch', 'ps4', 'ps5', 'wii', 'wiiu', 'ds', 'n64'];
const EDITIONS = [
  'Deluxe',
  'Special Edition',
  'Steelbook',
  'Game of the Year',
  'Mario Bundle',
  'Switch Online',
  '𠮷 2',
];
const ODD_TITLES = ['Switch', 'Wii', 'DS', 'N+', 'N++', '𠮷田 𠮷野 2', 'ゼルダの伝説', '!!!', "L'Aventure", 'F.E.A.R.'];
/** Enough for the games under one letter to take several steps to read. */
const GAMES = 4_200;
const ADS = 500;

(ON_OPENSEARCH ? describe : describe.skip)('OpenSearch and the embedded engine', () => {
  const market = marketForEachTest();
  let embedded;
  beforeEach(async () => {
    embedded = await buildApp(market.context, { searchEngine: new EmbeddedEngine(market.context) });
    embedded.url = await embedded.listen({ host: '127.0.0.1', port: 0 });
  });
  afterEach(async () => {
    embedded.server.closeAllConnections();
    await embedded.close();
  });

  /** Follows a few pages on both, and returns the first. */
  async function sameAnswer(route, q, more = '', token = undefined) {
    const pages = [];
    for (let cursor = ''; cursor !== null && pages.length < 2; cursor = pages.at(-1).nextCursor) {
      const path = `/${route}/search?q=${encodeURIComponent(q)}${more}&cursor=${cursor}`;
      const [expected, page] = await Promise.all([embedded, market].map(({ url }) => new Caller(url, token).get(path)));
      expect({ q, path, page }).toEqual({ q, path, page: expected });
      pages.push(page);
    }
    return pages[0];
  }

  const random = seededRandom(13);
  const common = starterGames()
    .slice(0, BEST_KNOWN)
    .flatMap(game => wordsOf(game.title));
  const rare = () => [1, 2, 3].map(() => random.pick([...'bdklmst']) + random.pick([...'aeio'])).join('');
  const madeUpTitle = () =>
    [
      random.chance(0.6) ? random.pick(['Super', 'Star', 'Sonic', 'Street']) : '',
      ...Array.from({ length: random.between(1, 4) }, () => (random.chance(0.75) ? random.pick(common) : rare())),
      random.chance(0.3) ? random.pick(['2', 'II', '3', 'V', '64', '2019', `- ${rare()}`]) : '',
    ]
      .join(' ')
      .trim();

  const WAYS_TO_TYPE = {
    right: words => words.join(' '),
    begun: (words, at) => words.join(' ').slice(0, 1 + (at % words.join(' ').length)),
    oneWord: (words, at) => words[at % words.length],
    initials: words => words.map(word => (/^\d/.test(word) ? word : [...word][0])).join(''),
    joined: words => words.join(''),
    misspelt: (words, at) => words.join(' ').replace(new RegExp(`(?<=^.{${at % 9}}.)\\p{L}`, 'u'), at % 2 ? 'j' : ''),
    swapped: words => words.join(' ').replace(/(?<=\p{L}{2})(\p{L})(\p{L})/u, '$2$1'),
    padded: words => `disney ${words.join(' ')}`,
  };
  const ASIDES = ['ps4', 'switch', 'wii u', 'playstation', 'swich', 'deluxe', 'special ed', 'steel', 'boxed', '2019'];
  const sometimes = values => fc.constantFrom('', '', '', ...values.map(() => ''), ...values);

  test('understand generated texts alike while games are added, renamed and merged', async () => {
    const { context } = market;
    const { db } = context;
    await mergeGames(
      db,
      [...ODD_TITLES, ...Array.from({ length: GAMES }, madeUpTitle)].map(title => ({
        title,
        releaseYear: Math.floor(random.between(2015, 2022)),
        platforms: [...new Set([random.pick(PLATFORMS), random.pick(PLATFORMS)])],
        popularity: random.chance(0.5) ? 0 : Math.floor(random.between(1, 500)),
        otherNames: random.chance(0.1) ? [madeUpTitle()] : [],
      })),
    );
    await seedAds(context, ADS);
    const ana = await signUp(market, 'Ana');
    const userId = Number((await ana.get('/me')).id);
    const games = await db.selectFrom('games').select(['id', 'title']).orderBy('id').execute();
    const sold = await db.selectFrom('ads').select('gameId').orderBy('id').execute();
    const anyAd = () => 1 + Math.floor(random.next() * ADS);
    const seen = new Set();

    for (let round = 0; round < 3; round++) {
      // Old names stay among the texts, so a word that outlives its game shows.
      const titles = [...ODD_TITLES, ...sold.slice(0, 40).map(ad => games.find(game => game.id === ad.gameId).title)];
      await db.transaction().execute(async transaction => {
        const inside = { ...context, db: transaction };
        for (let change = 0; change < 8; change++) {
          const [renamed, merged] = [random.pick(games), random.pick(games)];
          const [title, provisional] = [madeUpTitle(), `${rare()} ${madeUpTitle()}`];
          await updateGame(transaction, renamed.id, { title, popularity: 900 });
          await updateGame(transaction, merged.id, { mergedInto: 1 });
          const gameId = await insertGame(transaction, { title: provisional, platforms: 'ps4', isProvisional: 1 });
          if (change % 2) await updateAd(inside, anyAd(), { gameId });
          if (change % 3)
            await fileRequest(inside, { userId, title: provisional, platformId: null, gameId, wasMissing: 1 });
          titles.push(renamed.title, title, merged.title, provisional, provisional);
        }
        for (let change = 0; change < 50; change++) await updateAd(inside, anyAd(), { edition: random.pick(EDITIONS) });
      });

      for (const q of ['', 's', 'super', 'switch', 'ds', 'ps4 ps5', 'special', '?', 'mario bundle'])
        for (const route of ['games', 'ads']) await sameAnswer(route, q, '', ana.token);
      for (const q of ['', 'switch', 'wii']) await sameAnswer('games', q, '&platform=wii');

      const searches = fc.record({
        title: fc.constantFrom(...titles),
        way: fc.constantFrom(...Object.keys(WAYS_TO_TYPE)),
        at: fc.nat(99),
        aside: sometimes(ASIDES),
        platform: sometimes(PLATFORMS.slice(0, 3)),
        token: fc.constantFrom(undefined, ana.token),
      });
      for (const { title, way, at, aside, platform, token } of fc.sample(searches, { seed: round, numRuns: 60 })) {
        const words = title.split(/\s+/);
        const q = Buffer.from(`${WAYS_TO_TYPE[way](words, at)} ${aside}`.trim()).toString();
        const picker = await sameAnswer('games', q, platform && `&platform=${platform}`, token);
        const browse = await sameAnswer('ads', q, platform && `&platforms=${platform}`, token);
        for (const field of ['corrected', 'elsewhere', 'platformId', 'nextCursor']) if (picker[field]) seen.add(field);
        if (picker.items.some(game => game.provisional)) seen.add('provisional');
        seen.add(browse.miss?.reason ?? 'ads');
      }
    }
    // The texts reached every kind of answer.
    expect([...seen].sort()).toEqual(
      'ads corrected elsewhere filtered nextCursor platformId provisional unknown unlisted'.split(' '),
    );
  }, 300_000);

  test('answer the longest and most ambiguous texts alike', async () => {
    const letters = [...'abcdefghijklmnopqrstuvwxyz'];
    const pairs = letters.flatMap(first => [...'aeiou'].map(second => first + second));
    const titles = [...pairs, letters.join(' '), ...letters.map(letter => `${letter} ${pairs.slice(0, 12).join(' ')}`)];
    await mergeGames(
      market.context.db,
      titles.map(title => ({ title, releaseYear: 2020, platforms: ['ps4'] })),
    );
    await seedAds(market.context, letters.length);
    for (const position of letters.keys())
      await updateAd(market.context, position + 1, { edition: letters.slice(position).join(' ') });

    const texts = [letters, pairs, pairs.join('').match(/.{1,38}/g), common, common.map(word => `${word}j`)];
    for (const words of texts)
      for (const route of ['games', 'ads']) await sameAnswer(route, words.join(' ').slice(0, 300));
  });
});
