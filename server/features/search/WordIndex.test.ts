import fc from 'fast-check';
import { meaning } from './typed/reading';
import { WordIndex } from './WordIndex';

const word = fc.string({ unit: fc.constantFrom('a', 'b'), minLength: 1, maxLength: 4 });
const step = fc.tuple(fc.integer({ min: 1, max: 6 }), fc.uniqueArray(word, { maxLength: 3 }), word);
const termsOf = (words = []) => new Map(words.map((text, position) => [text, 1 << position]));

test('the start of a word finds the names as they are now, between any changes', () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), steps => {
      const index = new WordIndex();
      const names = new Map();
      for (const [id, words, typed] of steps) {
        index.change(id, termsOf(names.get(id)), termsOf(words));
        names.set(id, words);
        const expected = [...names.keys()].filter(each => names.get(each).some(text => text.startsWith(typed)));
        expect(index.match([meaning(1, [typed], 0, true)]).ids.toSorted()).toEqual(expected.sort());
      }
    }),
    { seed: 8 },
  );
});
