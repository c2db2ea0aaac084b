import fc from 'fast-check';
import { isolate } from './isolate';
import { firstSpoken, translatorFor } from './translator';

const [english, german] = [translatorFor('en'), translatorFor('de')];

test('amounts, numbers and plurals follow the language', () => {
  const said = t => [t('offer.youPay', { amount: 12.5 }), ...[1, 1200].map(count => t('member.deals', { count }))];
  expect(said(english)).toEqual(['You pay 12.50 €', '1 deal', '1,200 deals']);
  expect(said(german)).toEqual(['Du zahlst 12,50\u00a0€', '1 Deal', '1.200 Deals']);
});

test('a member’s words stay as they are, whatever they look like', () => {
  const piece = fc.constantFrom('{{', '}}', 'name', 'title', '$t(ui.close)', '$&', '$1', '<b>', ', money', ' ');
  fc.assert(
    fc.property(fc.string({ unit: piece }), fc.string({ unit: piece }), (name, title) => {
      expect(english('offer.theirAdFor', { name, title })).toBe(`${name}’s ad for ${title}`);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test('words that run from right to left are set apart, line by line and only once', () => {
  expect(english('offer.theirs.first', { name: 'نور' })).toBe('\u2068نور\u2069’s offer');
  expect(isolate('שלום\n2 questions')).toBe('\u2068שלום\u2069\n2 questions');
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aש ن1\n') }), text => {
      expect(isolate(isolate(text))).toBe(isolate(text));
      expect(isolate(text).replace(/[\u2068\u2069]/g, '')).toBe(text);
    }),
    { seed: 1 },
  );
});

test('the first language that we speak is taken, whatever its region', () => {
  expect([firstSpoken(['fr-CH', 'DE_ch', 'en']), firstSpoken(['fr'])]).toEqual(['de', undefined]);
});
