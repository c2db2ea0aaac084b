import fc from 'fast-check';
import { hasPhoneNumber } from './phoneNumbers';

const SEEDED = { seed: 12, numRuns: 300 };
const digits = (length: number) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });

test.each([
  'Write to +49 171 2345678',
  '0171/2345678',
  'Ring 0049 (0) 30 - 123 456 78 after six',
  '06.12.34.56.78',
  '06 12 34 56 78',
  '07700 900123.',
  '(415) 555-2671',
  '415-555-2671',
  'WhatsApp: 612 345 678',
  'call me on 5552671',
  'Tel.01712345678',
  '📞 612345678',
  '０１７１ ２３４５６７８',
  '0171\u200b2345678',
  '0 1 7 1 2 3 4 5 6 7 8',
  '0171–2345678',
  '25 € 0171 2345678 18 30 00',
  'Price 25 0171 2345678',
  'From 2017 0171 2345678',
])('%s holds a phone number', text => expect(hasPhoneNumber(text)).toBe(true));

test.each([
  'Was 59.99 €, now 1,250.00 or 1 250 000 ¥',
  '0.99 1.99 2.99 3.99',
  'FIFA 2014 2015 2016 2017',
  'FIFA 08 09 10 11 12',
  'FIFA 06 08 11 13 14, and 07/09/10/12/15',
  'Bought 01.02.2017 - 03.04.2018',
  '045496590420',
  '0 45496 59042 0',
  '4902370535716',
  'EAN: 0045496420050',
  'ISBN 0-306-40615-2',
  'CUSA-12345, SLES-01234, BLES 00932 and HAC-001-01',
  'SLUS-00892 / 00908 / 00909',
  'Serial 0123456789',
  'Versions 1.00 1.01 1.02 1.10',
  '01.00.02, 01.01.00, 02.00.00',
  'Call of Duty 2003 2005 2006',
  'Text 1920x1080, 000123/005000 of the limited run',
  'Final Fantasy 7 8 9 10 12 13 15',
])('%s holds none', text => expect(hasPhoneNumber(text)).toBe(false));

test('an international number is found however its digits are grouped', () => {
  const gaps = fc.array(fc.constantFrom('', '', ' ', '-', '/'), { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(digits(10), gaps, (number, gap) =>
      hasPhoneNumber(`Good copy. +49${[...number].map((digit, at) => gap[at] + digit).join('')} for more`),
    ),
    SEEDED,
  );
});

test('no barcode, serial or list of years, prices or versions is one', () => {
  const barcode = digits(11).map(body => {
    const sum = [...body].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 1 : 3), 0);
    return `${body}${(10 - (sum % 10)) % 10}`;
  });
  const listOf = (item: fc.Arbitrary<unknown>) =>
    fc
      .tuple(fc.array(item, { maxLength: 12 }), fc.constantFrom(' ', ', ', ' / ', ' - '))
      .map(([items, gap]) => items.join(gap));
  const harmless = fc.oneof(
    barcode,
    listOf(digits(5).map(number => `CUSA-${number}`)),
    listOf(fc.integer({ min: 1975, max: 2030 })),
    listOf(fc.nat(99_999).map(cents => (cents / 100).toFixed(2))),
    listOf(fc.array(fc.nat(20), { minLength: 2, maxLength: 3 }).map(parts => parts.join('.'))),
  );
  fc.assert(
    fc.property(harmless, text => !hasPhoneNumber(`Good copy: ${text}. Ask me`)),
    { ...SEEDED, numRuns: 2_000 },
  );
});
