import { TermMap } from './TermMap';
import type { Meaning } from './typed/reading';
import type { Speller } from './typed/Speller';
import { isWordTerm, type Terms, type Vocabulary } from './typed/terms';
import { WordList } from './typed/WordList';

/** Pairs of an id and the bits of the words that the term stands for in its name. */
type Postings = number[];

/** The columns are indexed by id. */
export interface WordMatches {
  /** Ids that match at least one word. */
  ids: number[];
  /** The bits of the typed words that it matches. */
  masks: Int32Array;
  costs: Int32Array;
  /** The bits of its own words that were matched. */
  covered: Int32Array;
}

/** So few letters start hundreds of words, whose postings are therefore kept as one. */
const SHORT_START = 2;
/** Most terms have fewer. Theirs are copied to grow, since a push would leave each with room for as many more. */
const FEW_POSTINGS = 16;
const NO_TERMS: Terms = new Map();

function emptyMatches(length: number): WordMatches {
  return { ids: [], masks: new Int32Array(length), costs: new Int32Array(length), covered: new Int32Array(length) };
}

/** Finds ids by the terms of their names. */
export class WordIndex implements Vocabulary {
  private readonly postings = new TermMap<Postings>();
  private readonly ofShortStarts = new Map<string, Postings>();
  private readonly words: WordList;
  private matches = emptyMatches(1024);
  private scratch = new Int32Array(1024);

  constructor(speller?: Speller) {
    this.words = new WordList(speller);
  }

  change(id: number, before: Terms = NO_TERMS, after: Terms = NO_TERMS): void {
    if (id >= this.scratch.length) {
      this.matches = emptyMatches(Math.ceil(id * 1.5));
      this.scratch = new Int32Array(this.matches.masks.length);
    }
    for (const [term, bits] of before) if (after.get(term) !== bits) this.remove(id, term);
    for (const [term, bits] of after) if (before.get(term) !== bits) this.add(id, term, bits);
  }

  has(term: string): boolean {
    return this.postings.has(term);
  }

  hasStart(letters: string): boolean {
    return this.words.hasStart(letters);
  }

  /** Each word counts by its cheapest meaning. The result shares its memory with the next call's. */
  match(meanings: Meaning[]): WordMatches {
    const { masks, costs, covered } = this.matches;
    for (const id of this.matches.ids) masks[id] = costs[id] = covered[id] = 0;
    const ids: number[] = (this.matches.ids = []);

    for (const meaning of meanings.toSorted((a, b) => a.cost - b.cost)) {
      const { words, cost } = meaning;
      for (const postings of this.postingsFor(meaning)) {
        for (let index = 0; index < postings.length; index += 2) {
          const id = postings[index];
          if ((masks[id] & words) === words) continue;
          if (masks[id] === 0) ids.push(id);
          masks[id] |= words;
          costs[id] += cost;
          covered[id] |= postings[index + 1];
        }
      }
    }
    return this.matches;
  }

  private postingsFor({ terms, isBegun }: Meaning): Postings[] {
    const of = (position: number): Postings[] =>
      this.postingsOf(terms[position], isBegun && position === terms.length - 1);
    let found = of(0);
    for (let position = 1; position < terms.length && found[0]?.length; position++)
      found = [this.following(found[0], of(position))];
    return found;
  }

  private postingsOf(term: string, isBegun: boolean): Postings[] {
    const of = (word: string): Postings => this.postings.get(word) ?? [];
    if (!isBegun) return [of(term)];
    if (term.length > SHORT_START || !this.hasStart(term)) return this.words.startingWith(term).map(of);
    const joined = this.ofShortStarts.get(term) ?? this.words.startingWith(term).flatMap(of);
    this.ofShortStarts.set(term, joined);
    return [joined];
  }

  private forgetStartsOf(term: string): void {
    if (this.ofShortStarts.size === 0) return;
    for (let length = 1; length <= SHORT_START; length++) this.ofShortStarts.delete(term.slice(0, length));
  }

  /** The names in which one of the next terms stands right behind the first. */
  private following(first: Postings, next: Postings[]): Postings {
    const { scratch } = this;
    const found: Postings = [];
    for (let index = 0; index < first.length; index += 2) scratch[first[index]] |= first[index + 1];
    for (const postings of next) {
      for (let index = 0; index < postings.length; index += 2) {
        const before = scratch[postings[index]];
        if ((before << 1) & postings[index + 1]) found.push(postings[index], before | postings[index + 1]);
      }
    }
    for (let index = 0; index < first.length; index += 2) scratch[first[index]] = 0;
    return found;
  }

  private add(id: number, term: string, bits: number): void {
    this.forgetStartsOf(term);
    const postings = this.postings.get(term) ?? [];
    if (postings.length === 0 && isWordTerm(term)) this.words.add(term);
    if (postings.length < FEW_POSTINGS) this.postings.set(term, postings.concat(id, bits));
    else postings.push(id, bits);
  }

  private remove(id: number, term: string): void {
    this.forgetStartsOf(term);
    const postings = this.postings.get(term) ?? [];
    let position = postings.indexOf(id);
    while (position % 2 === 1) position = postings.indexOf(id, position + 1);
    postings.splice(position, 2);
    if (postings.length > 0) return;
    this.postings.delete(term);
    if (isWordTerm(term)) this.words.remove(term);
  }
}
