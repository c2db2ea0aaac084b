import { copiedInto, roomFor } from '#server/features/search/columns';
import { Speller } from '#server/features/search/typed/Speller';
import { isWordTerm } from '#server/features/search/typed/terms';
import { WordList } from '#server/features/search/typed/WordList';

/** Marked like the other terms that are no words. */
const seriesEntry = (name: string): string => `#${name}`;

/** The catalogue's distinct words and the sizes of its series. It cannot tell which games have a word. */
export class Dictionary {
  readonly speller = new Speller();
  private readonly words = new WordList(this.speller);
  private readonly numbers = new Map<string, number>();
  /** By number: a word or a series, and how many games have it. */
  private readonly entries: string[] = [];
  private readonly counts: number[] = [];
  private readonly freeNumbers: number[] = [];
  /** What each game added, to take back when it changes: how many numbers follow, then its series and its words. */
  private added = new Int32Array(1);
  private addedLength = 1;
  /** By game, where that starts. */
  private starts = new Int32Array(0);

  has(word: string): boolean {
    return this.numbers.has(word);
  }

  hasStart(letters: string): boolean {
    return this.words.hasStart(letters);
  }

  seriesSizeOf(id: number): number {
    const start = this.starts[id];
    return start ? this.counts[this.added[start + 1]] : 0;
  }

  put(id: number, series: string, terms: Iterable<string>): void {
    const numbers = [seriesEntry(series), ...[...terms].filter(isWordTerm)].map(entry => this.count(entry));
    if (id >= this.starts.length) this.starts = copiedInto(new Int32Array(roomFor(id)), this.starts);
    const earlier = this.starts[id];
    this.remove(id);
    const start = numbers.length <= this.added[earlier] ? earlier : this.makeRoom(1 + numbers.length);
    this.added.set([numbers.length, ...numbers], start);
    this.starts[id] = start;
  }

  remove(id: number): void {
    const start = this.starts[id];
    if (!start) return;
    for (const number of this.added.subarray(start + 1, start + 1 + this.added[start])) this.uncount(number);
    this.starts[id] = 0;
  }

  private makeRoom(length: number): number {
    this.addedLength += length;
    if (this.addedLength > this.added.length)
      this.added = copiedInto(new Int32Array(roomFor(this.addedLength)), this.added);
    return this.addedLength - length;
  }

  private count(entry: string): number {
    let number = this.numbers.get(entry);
    if (number === undefined) {
      number = this.freeNumbers.pop() ?? this.entries.length;
      this.numbers.set(entry, number);
      this.entries[number] = entry;
      this.counts[number] = 0;
      if (isWordTerm(entry)) this.words.add(entry);
    }
    this.counts[number]++;
    return number;
  }

  private uncount(number: number): void {
    if (--this.counts[number] > 0) return;
    const entry = this.entries[number];
    this.numbers.delete(entry);
    this.entries[number] = '';
    this.freeNumbers.push(number);
    if (isWordTerm(entry)) this.words.remove(entry);
  }
}
