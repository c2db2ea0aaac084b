import fc from 'fast-check';
import { starterGames } from '#server/features/catalogue/starter/starterGames';
import { signUp, ZELDA } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { LIMITS } from '#src/utils/rules/core/limits';

const market = marketForEachTest();
let ana;
beforeEach(async () => {
  ana = await signUp(market, 'Ana');
});

const resolve = (text, limit?) => ana.ok('POST', '/games/resolve', { text, limit });
const brief = item => [item.game?.title, item.platformId, item.condition, item.price, item.sure];
const rowsOf = async (...lines) => (await resolve(lines.join('\n'))).items.map(brief);

test.each([
  ['Titel\tPlattform\tZustand\tPreis', 'Super Metroid\tSNES\tlose\t45,00 €'],
  ['Title,Platform,Condition,Price', 'Super Metroid,snes,cartridge only,45.00'],
  ['Meine Spiele:\r\n\r\nPREIS;SPIEL;SYSTEM;ZUSTAND\r', '"45,00";"Super Metroid";Super Nintendo;nur Modul\r\n;;;'],
  ['| Game | System | Condition | Price |\n|---|---|---|---|', '| Super Metroid | SNES | loose | €45 |'],
  ['', 'Super Metroid\tSNES\tlose\t45'],
])('a table gives the same row however it was saved: %j', async (header, row) => {
  expect(await rowsOf(header, row)).toEqual([['Super Metroid', 'snes', 'disc_only', 45, true]]);
});

test('columns with unknown names stand in for missing ones, and such a price needs a look', async () => {
  expect(await rowsOf('Titel;Anzahl;Gerät;Kostet', 'Elden Ring;1;PS5;20 €')).toEqual([
    ['Elden Ring', 'ps5', null, 20, false],
  ]);
});

test.each([
  ['2.0', [true, true]],
  ['2 Stk.', [true, true]],
  ['several', [false]],
])('a quantity of %s is counted or marked', async (cell, sure) => {
  expect((await rowsOf('Title;Quantity', `Bloodborne;${cell}`)).map(row => row.at(-1))).toEqual(sure);
});

test('a price cell is read whole or not at all', async () => {
  const cells = ['1 250,00', '4.55E+01', '10-15 €', '20 € (NP 60 €)'];
  const rows = await rowsOf('sep=;', 'Stock list', 'Title;Price', ...cells.map(cell => `Bloodborne;${cell}`));
  expect(rows.map(row => row.slice(3))).toEqual([
    [1250, true],
    [null, false],
    [null, false],
    [20, true],
  ]);
});

test.each([
  [
    [7, 8, 9],
    [null, null, null],
  ],
  [
    [25, 8, 12],
    [25, 8, 12],
  ],
  [
    [1, 1, 2],
    [null, null, null, null],
  ],
])('a first column of %j numbers the rows, prices them or counts copies', async (numbers, prices) => {
  const rows = await rowsOf(...numbers.map(number => `${number}\tBloodborne\tPS4`));
  expect(rows).toEqual(prices.map(price => ['Bloodborne', 'ps4', null, price, true]));
});

test('a note is read with its bullets, numbers, headings and counts', async () => {
  const { items, skipped, rest } = await resolve(
    [
      'Hallo, ich verkaufe folgende Spiele:',
      '',
      '- Zelda BotW (Switch) 30€ VB',
      '3. FIFA 23; PS5; wie neu; 12,-',
      '2x Wii Sports je 5 Euro',
      'PS4:',
      'Bloodborne 15',
      'Persona 5',
      'Summe 120 €',
    ].join('\n'),
  );
  expect(items.map(brief)).toEqual([
    [ZELDA, 'switch', null, 30, true],
    ['FIFA 23', 'ps5', 'like_new', 12, true],
    ...Array(2).fill(['Wii Sports', 'wii', null, 5, true]),
    ['Bloodborne', 'ps4', null, 15, true],
    [expect.stringMatching(/^Persona 5/), 'ps4', null, null, true],
  ]);
  expect(items.map(item => item.priceMode)).toEqual(['offers', ...Array(5).fill('fixed')]);
  expect([skipped, rest]).toEqual([['Hallo, ich verkaufe folgende Spiele:', 'Summe 120 €'], '']);
});

describe('a remark', () => {
  const termsOf = async (...lines) =>
    (await resolve(lines.join('\n'))).items.map(item => [item.platformId, item.condition, item.price, item.priceMode]);

  test('above or below the games holds for all of them, unless a line says otherwise', async () => {
    expect(
      await termsOf(
        'PS4 games for sale',
        'Moving house. All in good condition, €4 each unless marked.',
        'FIFA 23',
        'Elden Ring PS5 sealed €12',
        'Postage is €2 each. All prices negotiable.',
      ),
    ).toEqual([
      ['ps4', 'good', 4, 'offers'],
      ['ps5', 'new_sealed', 12, 'offers'],
    ]);
  });

  test('in a heading holds until the next one', async () => {
    expect(
      await termsOf('SNES (alle lose):', 'Super Metroid gut 40', 'F-Zero mit OVP 50', '[b]PS4[/b]', 'FIFA 23 5'),
    ).toEqual([
      ['snes', 'disc_only', 40, 'fixed'],
      ['snes', null, 50, 'fixed'],
      ['ps4', null, 5, 'fixed'],
    ]);
  });

  test.each([
    'Ich habe jetzt eine PS4. Fast alle sind wie neu.',
    'Alles zusammen 50 €, alle Preise fest, keine VB',
    'Hi, all are good to worn condition or sealed',
  ])('that does not hold for each game says nothing: %s', async remark => {
    expect(await termsOf(remark, 'FIFA 23')).toEqual([[null, null, null, 'fixed']]);
  });

  test('is in doubt below a line that may be the next heading', async () => {
    const rows = await rowsOf('PS4:', 'Bloodborne 15', 'PS5 Zeugs im Wohnzimmerregal 5 €', 'Elden Ring 20');
    expect(rows.map(row => row.at(-1))).toEqual([true, false, false]);
  });

  test('in a heading without games says nothing of those above', async () => {
    expect(await termsOf('Bloodborne 15', 'Sealed:')).toEqual([['ps4', null, 15, 'fixed']]);
  });

  test('still holds in the next pass', async () => {
    const { rest } = await resolve('Wenn nicht anders angegeben VB\nPS4:\nFIFA 23 5\nBloodborne 15', 1);
    expect(await termsOf(rest)).toEqual([['ps4', null, 15, 'offers']]);
  });
});

test.each([
  '[09/03, 19:02] Mia: bloodborne ps4, 15',
  '09.03.26, 19:02 - Mia: Bloodborne 15€',
  'I also found Bloodborne for the PS4, €15.',
  'Bloodborne ~~20~~ now 15',
])('a chat’s stamp, a sentence’s start and an old price are left out: %s', async line => {
  expect(await rowsOf(line)).toEqual([['Bloodborne', 'ps4', null, 15, true]]);
});

test('nothing is guessed silently', async () => {
  const lines = [
    'Mario',
    'Bloodborne £15',
    'Bloodborne 15 € verkauft',
    'Bloodborne N64',
    'Bloodborne 50p',
    'Hallow Knigt',
    'Moon Farmer 9 €',
  ];
  const { items } = await resolve(lines.join('\n'));
  expect(items.map(item => [item.line, item.sure])).toEqual(lines.map(line => [line, false]));
  expect(items[0].choices.length).toBeGreaterThan(1);
  expect(items[1]).toMatchObject({ price: null, choices: [{ title: 'Bloodborne' }] });
});

test('lines past the limit come back under their header, and give the remaining rows', async () => {
  const rows = Array.from({ length: LIMITS.gamesOnShelf + 5 }, (_, index) => `Bloodborne;PS4;${index + 1}`);
  const first = await resolve(['Title;Platform;Price', ...rows].join('\n'));
  const second = await resolve(first.rest);
  expect([first.items.length, second.rest]).toEqual([LIMITS.gamesOnShelf, '']);
  expect([...first.items, ...second.items].map(item => item.price)).toEqual(rows.map((_, index) => index + 1));
});

test.each([['Pok\ufffdmon'], ['PK\0\0'], ['a'.repeat(LIMITS.pastedLength + 1)]])(
  'what is no list is refused with its cause (%#)',
  async text => {
    const { status, body } = await ana.call('POST', '/games/resolve', { text });
    expect([status, Object.keys(body.fields)]).toEqual([422, ['text']]);
  },
);

test('in any style, every line is accounted for, and a sure row says what was written', async () => {
  const copy = fc.record({
    game: fc.constantFrom(...starterGames().slice(0, 200)),
    euros: fc.integer({ min: 5, max: 300 }),
    condition: fc.constantFrom(['wie neu', 'like_new'], ['sealed', 'new_sealed'], ['nur Modul', 'disc_only']),
    sign: fc.constantFrom('€', ' €', ',-', ' EUR', ',00 €'),
  });
  const style = fc.tuple(fc.constantFrom('', '- ', '• ', '12. '), fc.constantFrom(' ', '\t', '; ', ' - ', ', ', ' | '));
  let [rows, sure] = [0, 0];
  for (const [copies, [bullet, gap]] of fc.sample(fc.tuple(fc.array(copy, { minLength: 2 }), style), {
    seed: 24,
    numRuns: 40,
  })) {
    const lines = copies.map(
      ({ game, euros, condition, sign }) =>
        bullet + [game.title, game.platforms[0], condition[0], euros + sign].join(gap),
    );
    const { items } = await resolve(lines.join('\n'));
    expect(items.map(item => item.line)).toEqual(lines);
    for (const [index, { game, euros, condition }] of copies.entries()) {
      if (items[index].sure)
        expect(brief(items[index])).toEqual([game.title, game.platforms[0], condition[1], euros, true]);
      [rows, sure] = [rows + 1, sure + Number(items[index].sure)];
    }
  }
  expect(sure / rows).toBeGreaterThan(0.95);
});

test('any text is answered, with rows that quote it', async () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom('\n', '\t', '"', ';', '€', 'PS4', '2x ', 'Titel;Preis\n', 'Hades'),
  );
  for (const text of fc.sample(fc.array(piece, { maxLength: 30, size: 'max' }), { seed: 24, numRuns: 60 })) {
    const { items, skipped } = await resolve(text.join(''));
    for (const line of [...items.map(item => item.line), ...skipped]) expect(text.join('')).toContain(line);
  }
});
