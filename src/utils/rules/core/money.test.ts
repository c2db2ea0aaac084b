import fc from 'fast-check';
import { formatMoney, LANGUAGES, moneyText, translatorFor } from '#src/utils/text/translator';
import { centsOf, parseMoney, toEuros } from './money';

test.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['12,5 €', 1250],
  ['€12.5', 1250],
  [' 12 EUR ', 1200],
  ['12 euros', 1200],
  ['12,-', 1200],
  [',5', 50],
  ['19.99', 1999],
  ['1.250,00', 125000],
  ['1,250.00', 125000],
  ['1 250', 125000],
  ['1\u00a0250,5', 125050],
  ["1'250.00", 125000],
  [19.99, 1999],
  [1.25, 125],
])('%p is %p cents', (typed, cents) => expect(parseMoney(typed)).toEqual({ cents }));

test.each([
  ['1.250', 'Do you mean 1250 € or 1.25 €?'],
  ['1,250 €', 'Do you mean'],
  ['0.125', 'two decimals'],
  [12.345, 'two decimals'],
  ['-5', 'negative'],
  ['abc', 'Enter an amount'],
  ['1e3', 'Enter an amount'],
  ['12 50', 'Enter an amount'],
  ['1.250.00', 'Enter an amount'],
  ['$12', 'Enter an amount'],
  ['.', 'Enter an amount'],
])('%p is refused with %p', (typed, message) =>
  expect(translatorFor('en')(parseMoney(typed).error)).toContain(message),
);

test('any amount survives the wire and an edit form', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 500_000 }), cents => {
      const euros = toEuros(cents);
      for (const form of [
        euros,
        ...LANGUAGES.map(translatorFor).flatMap(t => [moneyText(t, euros), formatMoney(t, euros)]),
      ])
        expect(parseMoney(form)).toEqual({ cents });
      expect(centsOf(euros)).toBe(cents);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test('any typing gives whole cents or a message', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,€ -e'), maxLength: 12 }), typed => {
      const parsed = parseMoney(typed);
      return 'error' in parsed || (Number.isSafeInteger(parsed.cents) && parsed.cents >= 0);
    }),
    { seed: 2, numRuns: 5_000 },
  );
});
