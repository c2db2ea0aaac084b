import { DIGITS_OF } from '#server/infra/text/numerals';
import { COST } from './closeness';
import { editionsIn } from './editions';
import type { Finder } from './finder';
import { parseQuery, rewritten, without, type Query, type TypedWord } from './query';
import { meaning, readQuery, type Meaning, type Reading } from './reading';
import { Speller, type Correction } from './Speller';
import { initialsTerm, isNumber, nameTerm, partInitialsTerm, type Terms } from './terms';

const PLATFORM_WORDS = ['switch', 'nintendo', 'playstation', 'xbox', 'gamecube', 'gameboy', 'dreamcast', 'megadrive'];
const platformSpeller = new Speller();
for (const word of PLATFORM_WORDS) platformSpeller.add(word);

/** Words about a copy and not its game. */
const ABOUT_A_COPY = new Set(
  `used new sealed mint boxed box case manual complete cib loose only disc disk cartridge physical copy original pal
  ntsc cheap with`.split(/\s+/),
);

/** Other texts to try for one that fits no game, the likeliest first. */
export function* corrections<Found>(reading: Reading, finder: Finder<Found>): Generator<string> {
  const { query } = reading;
  const { vocabulary } = finder;
  const words = query.words.filter(({ text, bit }) => reading.aboutTitle & bit && !isNumber(text));
  const suspects = words.filter(word => word.text.length >= (words.length > 1 ? 3 : 4));
  const unknown = suspects.filter(({ text }) => !vocabulary.hasStart(text) && !vocabulary.has(partInitialsTerm(text)));

  const guesses = new Map<TypedWord, Meaning[]>();
  const respelled = (some: TypedWord[]): string[] => {
    const fresh = some.filter(word => !guesses.has(word));
    for (const word of fresh) guesses.set(word, guessesFor(word, query, finder));
    if (!fresh.some(word => guesses.get(word)?.length)) return [];
    const found = finder.find({ ...reading, meanings: [...reading.meanings, ...[...guesses.values()].flat()] });
    return found ? [spelledAs(query, guesses, finder.termsOfBest(found))] : [];
  };

  const asides = new Map<TypedWord, string>();
  for (const word of words) {
    const meant = ABOUT_A_COPY.has(word.text) ? '' : platformMeant(word, query, unknown.includes(word));
    if (meant !== undefined) asides.set(word, meant);
  }
  const editions = [...editionsIn(query)];
  const withoutAsides = (edition: TypedWord[]): string =>
    rewritten(query, new Map([...asides, ...edition.map((word): [TypedWord, string] => [word, ''])]));
  const plainTexts = (asides.size > 0 ? [[], ...editions] : editions).map(withoutAsides).filter(Boolean);
  yield* plainTexts;
  const plainer = editions.length > 0 ? withoutAsides(editions[0]) : plainTexts.at(0);
  yield* respelled(unknown);
  yield* rejoined(query, unknown, finder);
  // A slip can make another word. But a series with a number that it has not reached is no slip for another series.
  if (words.length > 1 || query.words.length === 1) yield* respelled(suspects);
  if (plainer) yield* corrections(readQuery(parseQuery(plainer), vocabulary, true), finder);
  else yield* namesWithin(reading, finder);
}

/** "dark sidres": a word that was both split and misspelt. */
function* rejoined<Found>(query: Query, unknown: TypedWord[], { speller }: Finder<Found>): Generator<string> {
  for (const [index, second] of query.words.entries()) {
    const first = query.words[index - 1];
    if (
      !first ||
      ![first, second].some(word => unknown.includes(word)) ||
      isNumber(first.text) ||
      isNumber(second.text)
    )
      continue;
    for (const { word } of speller
      .near(first.text + second.text)
      .sort((a, b) => a.slips - b.slips)
      .slice(0, 3))
      yield rewritten(
        query,
        new Map([
          [first, word],
          [second, ''],
        ]),
      );
  }
}

/** A platform's name with a slip, or half typed behind a title. */
function platformMeant(word: TypedWord, { words }: Query, isUnknown: boolean): string | undefined {
  const { text } = word;
  if (PLATFORM_WORDS.includes(text)) return undefined;
  const isHalfTyped = words.length > 1 && word === words.at(-1) && text.length > 2;
  const finished = isHalfTyped ? PLATFORM_WORDS.find(name => name.startsWith(text)) : undefined;
  return finished ?? (isUnknown ? platformSpeller.near(text).at(0)?.word : undefined);
}

function guessesFor<Found>(word: TypedWord, { words }: Query, { speller, vocabulary }: Finder<Found>): Meaning[] {
  const { text, bit } = word;
  const guessed = (near: Correction[], cost: number, ...before: string[]): Meaning[] =>
    near.map(({ word: meant, slips }) => meaning(bit, [...before, meant], (1 + slips) * COST.slip + cost));
  const guesses = guessed(speller.near(text), 0);
  if (vocabulary.has(text)) return guesses;
  if (word === words.at(-1)) guesses.push(...guessed(speller.nearStart(text), COST.unfinished));
  if (guesses.length > 0) return guesses;

  // "mariocart"
  for (let cut = 3; cut <= text.length - 3; cut++) {
    const head = text.slice(0, cut);
    if (vocabulary.has(head)) guesses.push(...guessed(speller.near(text.slice(cut)), COST.respaced, head));
  }
  return guesses;
}

/** The text with its words as this game's names have them. */
function spelledAs(query: Query, guesses: Map<TypedWord, Meaning[]>, terms: Terms): string {
  const changes = new Map<TypedWord, string>();
  for (const [word, meanings] of guesses) {
    const isRight = terms.has(initialsTerm(word.text)) || [...terms.keys()].some(term => term.startsWith(word.text));
    const [best] = meanings.filter(guess => guess.terms.every(term => terms.has(term))).sort((a, b) => a.cost - b.cost);
    if (best && !isRight) changes.set(word, best.terms.join(' '));
  }
  return rewritten(query, changes);
}

/** A game's whole name with words too many in one place, as in "disney kingdom hearts". No number is left out. */
function* namesWithin<Found>({ query, needed, aboutTitle }: Reading, { vocabulary }: Finder<Found>): Generator<string> {
  const words = query.words.filter(({ bit }) => !(bit & needed & ~aboutTitle));
  for (let extra = 1; extra <= words.length - 2; extra++) {
    for (let start = 0; start + extra <= words.length; start++) {
      const left = words.slice(start, start + extra);
      const kept = words.filter(word => !left.includes(word));
      if (left.some(({ text }) => isNumber(text) || DIGITS_OF.has(text))) continue;
      if (vocabulary.has(nameTerm(kept.map(word => word.text)))) yield without(query, left);
    }
  }
}
