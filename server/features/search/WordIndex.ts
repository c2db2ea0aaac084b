import { searchTermsOf, wholeTerm, wordsOf } from '../../infra/text/words';
import { firstIndexWhere } from './bisect';

/** A query word has one bit of a mask. */
const MAX_WORDS = 30;

export interface WordMatches {
  /** Ids that match at least one word. */
  ids: number[];
  /** By id, the bits of the words that it matches. */
  masks: Int32Array;
  /** The mask of a full match. */
  all: number;
}

export function queryWords(query: string): string[] {
  return [...new Set(wordsOf(query))].slice(0, MAX_WORDS);
}

/** Finds short texts by the starts of their words. */
export class WordIndex {
  private readonly postings = new Map<string, number[]>();
  private sortedTerms: string[] | null = null;
  private masks = new Int32Array(1024);
  private marked: number[] = [];

  add(id: number, text: string): void {
    if (id >= this.masks.length) this.masks = new Int32Array(id * 2);
    for (const term of searchTermsOf(text)) {
      const ids = this.postings.get(term);
      if (ids) ids.push(id);
      else {
        this.postings.set(term, [id]);
        if (this.sortedTerms && !isWholeTerm(term)) this.sortedTerms.splice(this.positionOf(term), 0, term);
      }
    }
  }

  remove(id: number, text: string): void {
    for (const term of searchTermsOf(text)) {
      const ids = this.postings.get(term) ?? [];
      ids.splice(ids.indexOf(id), 1);
      if (ids.length > 0) continue;
      this.postings.delete(term);
      if (this.sortedTerms && !isWholeTerm(term)) this.sortedTerms.splice(this.positionOf(term), 1);
    }
  }

  /** The result shares its memory with the next call's, so use it before matching again. */
  match(words: string[]): WordMatches {
    const { masks } = this;
    for (const id of this.marked) masks[id] = 0;
    const marked: number[] = (this.marked = []);

    words.forEach((word, position) => {
      for (const term of this.termsFor(word)) {
        for (const id of this.postings.get(term) ?? []) {
          if (masks[id] === 0) marked.push(id);
          masks[id] |= 1 << position;
        }
      }
    });
    return { ids: marked, masks, all: (1 << words.length) - 1 };
  }

  /** The first call sorts all terms. After it, each change keeps them in order, so that no search has to. */
  inOrder(): string[] {
    return (this.sortedTerms ??= [...this.postings.keys()].filter(term => !isWholeTerm(term)).sort());
  }

  private positionOf(term: string): number {
    const terms = this.inOrder();
    return firstIndexWhere(terms.length, index => terms[index] >= term);
  }

  private termsFor(word: string): string[] {
    return [wholeTerm(word), ...this.inOrder().slice(this.positionOf(word), this.positionOf(`${word}\uffff`))];
  }
}

function isWholeTerm(term: string): boolean {
  return term.startsWith(wholeTerm(''));
}
