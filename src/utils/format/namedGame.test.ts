import { namedGame } from './namedGame';

test.each([
  ['fifa 23 ps5', 'fifa 23', 'ps5'],
  [' Moon Farmer  game boy advance ', 'Moon Farmer', 'gba'],
  ['Moon Farmer Nintendo Switch 2', 'Moon Farmer', 'switch2'],
  ['wii sports', 'wii sports', 'ps4'],
  ['Mario Kart 64', 'Mario Kart 64', 'ps4'],
  ['Saturn', 'Saturn', 'ps4'],
  ['', '', 'ps4'],
])('with PS4 chosen, "%s" is "%s" on %s', (typed, title, platformId) => {
  expect(namedGame(typed, 'ps4')).toEqual({ title, platformId });
});
