import fc from 'fast-check';
import { hasLink } from './contactDetails';

test.each([
  'https://pay.example/x',
  'see www.cheap-games.example',
  'Pay at cheapgames.com first',
  'Cheapgames.Com',
  'GAMES.DE',
  't.me/cheapgames',
  'bit.ly/3abc',
  'go to cheap-games.shop now',
  'games.store',
  'shop.games.co.uk',
  'games (dot) com',
  'games dot com',
  'games[.]net',
  'ｇａｍｅｓ．ｃｏｍ',
  'games.c\u200bom',
  'ana@mail.example',
])('%s holds a link', text => expect(hasLink(text)).toBe(true));

test.each([
  'Dr.Mario',
  'Vol.2',
  '.hack//G.U. Last Recode',
  'S.T.A.L.K.E.R.',
  'Works fine.No scratches.Top condition',
  'works fine.it has the box.top condition',
  'Played once.Shop receipt included',
  'Sehr gut.De facto neu',
  'Version 1.0.2, 19.99 new',
  'Like new.PS4/PS5',
  'Works well. Net price',
  'Super Smash Bros.Ultimate',
  'M.de Vries',
  'Sprachen: EN.FR.DE',
])('%s holds none', text => expect(hasLink(text)).toBe(false));

test('a link is found whatever stands around it, and words without a stop or a slash hold none', () => {
  const words = fc.stringMatching(/^[a-z ,!?]{0,40}$/);
  fc.assert(
    fc.property(fc.string(), fc.string(), words, (before, after, plain) => {
      expect([hasLink(`${before} games.com ${after}`), hasLink(plain)]).toEqual([true, false]);
    }),
    { seed: 1 },
  );
});
