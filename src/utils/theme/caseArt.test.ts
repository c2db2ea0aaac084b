import fc from 'fast-check';
import { caseArt } from './caseArt';
import { CASE_PALETTES, PLATFORM_COLORS } from './caseColors';
import { ON_PICTURE } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [dark, light] = colors.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test('all lettering on a case has a contrast of 4.5', () => {
  const pairs = [
    ...CASE_PALETTES.flatMap(({ ground, shape, ink }) => [ground, shape].map(behind => [ink, behind])),
    ...Object.values(PLATFORM_COLORS).map(tab => [ON_PICTURE.text, tab]),
  ];
  expect(pairs.filter(pair => contrast(...pair) < 4.5)).toEqual([]);
});

test('a page of one series has many colours and motifs', () => {
  const page = Array.from({ length: 24 }, (_, index) => caseArt(`Just Dance ${2000 + index}`));
  expect(new Set(page.map(art => art.ground)).size).toBeGreaterThanOrEqual(10);
  expect(new Set(page.map(art => art.shapes)).size).toBeGreaterThanOrEqual(5);
});

test.each([
  ['The Last of Us', 'L'],
  ['#killallzombies', 'K'],
  ['ōkami', 'Ō'],
  ['1942', '1'],
  ['???', ''],
])('the initial of %s is "%s"', (title, initial) => expect(caseArt(title).initial).toBe(initial));

test('any title gets a whole case', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), title => {
      expect(caseArt(title)).toMatchObject({ ground: expect.any(String), shapes: expect.any(Array) });
    }),
    { seed: 9 },
  );
});
