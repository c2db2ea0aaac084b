import { firstIndexWhere } from '#server/features/search/bisect';
import type { Speller } from './Speller';
import { isNumber } from './terms';

/** Distinct words, found by their start, and by the speller that it keeps in step. */
export class WordList {
  /** Sorted, and apart by their first letter so that adding one moves few. */
  private readonly words = new Map<string, string[]>();

  constructor(private readonly speller?: Speller) {}

  add(word: string): void {
    const words = this.words.get(word[0]) ?? [];
    words.splice(positionIn(words, word), 0, word);
    this.words.set(word[0], words);
    if (!isNumber(word)) this.speller?.add(word);
  }

  remove(word: string): void {
    const words = this.words.get(word[0]) ?? [];
    words.splice(positionIn(words, word), 1);
    this.speller?.remove(word);
  }

  hasStart(letters: string): boolean {
    const words = this.words.get(letters[0]) ?? [];
    return words.at(positionIn(words, letters))?.startsWith(letters) ?? false;
  }

  startingWith(letters: string): string[] {
    const words = this.words.get(letters[0]) ?? [];
    return words.slice(positionIn(words, letters), positionIn(words, `${letters}\uffff`));
  }
}

function positionIn(words: string[], word: string): number {
  return firstIndexWhere(words.length, index => words[index] >= word);
}
