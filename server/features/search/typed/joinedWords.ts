import { DIGITS_OF } from '#server/infra/text/numerals';
import { initialsTerm, type Vocabulary } from './terms';

const LONGEST = 40;

export interface Split {
  terms: string[];
  /** The last term is only the start of a word. */
  isBegun: boolean;
}

/** The ways to read one typed word as several: "mariokart", "mariok", "gtav". */
export function splitsOf(typed: string, vocabulary: Vocabulary, mayBeBegun: boolean): Split[] {
  if (typed.length > LONGEST) return [];
  const splits: Split[] = [];
  const isWord = vocabulary.has(typed);
  const startsWord = isWord || vocabulary.hasStart(typed);
  const fewest = fewestWords(vocabulary);
  for (let cut = 2; cut < typed.length; cut++) {
    const [head, tail] = [typed.slice(0, cut), typed.slice(cut)];
    const digits = DIGITS_OF.get(tail);
    if (digits && !startsWord)
      for (const numeral of [tail, digits]) splits.push({ terms: [initialsTerm(head), numeral], isBegun: false });
    if (!vocabulary.has(head)) continue;

    // What reads as one word is split only into plain halves, or "stars" would find Star Soldier.
    if (startsWord && cut >= 3 && tail.length >= 3 && vocabulary.has(tail))
      splits.push({ terms: [head, tail], isBegun: false });
    if (isWord || (startsWord && cut < 4)) continue;
    const whole = startsWord ? null : fewest(tail, false);
    if (whole) splits.push({ terms: [head, ...whole], isBegun: false });
    const begun = mayBeBegun ? fewest(tail, true) : null;
    if (begun) splits.push({ terms: [head, ...begun], isBegun: true });
  }
  return splits;
}

/** Gives a function that cuts a text into the fewest known words, remembering what it has worked out. */
function fewestWords(vocabulary: Vocabulary): (text: string, isBegun: boolean) => string[] | null {
  const known = new Map<string, string[] | null>();
  const fewest = (text: string, isBegun: boolean): string[] | null => {
    if (isBegun ? vocabulary.hasStart(text) : vocabulary.has(text)) return [text];
    const key = `${isBegun} ${text}`;
    let best = known.get(key);
    if (best !== undefined) return best;
    best = null;
    for (let cut = text.length - 1; cut >= 2; cut--) {
      const rest = vocabulary.has(text.slice(0, cut)) && fewest(text.slice(cut), isBegun);
      if (rest && (!best || rest.length + 1 < best.length)) best = [text.slice(0, cut), ...rest];
    }
    known.set(key, best);
    return best;
  };
  return fewest;
}
