import { namedGame } from './namedGame';

test.each([
  ['fifa 23 ps5', 'fifa 23', 'ps5'],
  [' Moon Farmer  game boy advance ', 'Moon Farmer', 'gba'],
  ['Moon Farmer Nintendo Switch 2', 'Moon Farmer', 'switch2'],
  ['Mario Kart DS', 'Mario Kart DS', 'ds'],
  ['Super Smash Bros. for Wii U', 'Super Smash Bros. for Wii U', 'wiiu'],
  ['gargoyles quest game boy', 'gargoyles quest', 'gameboy'],
  ['moon farmer for switch', 'moon farmer', 'switch'],
  ['moon farmer xbox', 'moon farmer', 'ps4'],
  ['wii sports', 'wii sports', 'ps4'],
  ['Mario Kart 64', 'Mario Kart 64', 'ps4'],
  ['Saturn', 'Saturn', 'ps4'],
  ['', '', 'ps4'],
])('with PS4 chosen, "%s" is "%s" on %s', (typed, title, platformId) => {
  expect(namedGame(typed, 'ps4')).toEqual({ title, platformId });
});

test('a title that the search found decides where the title ends, and how it is spelt', () => {
  expect(namedGame('mario kart ds', undefined, ['Mario Kart DS'])).toEqual({
    title: 'Mario Kart DS',
    platformId: 'ds',
  });
  expect(namedGame('Bloodborne Wii', undefined, ['Bloodborne'])).toEqual({ title: 'Bloodborne', platformId: 'wii' });
});
