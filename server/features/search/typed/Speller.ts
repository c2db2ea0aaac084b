import { distance } from 'fastest-levenshtein';

const TWO_SLIPS_FROM = 7;
const UNFINISHED_FROM = 5;
const LONGEST = 30;

export interface Correction {
  word: string;
  slips: number;
}

/** The same for spellings that sound alike, as a guess at a name does. */
function soundOf(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/[cq]/g, 'k')
    .replace(/z/g, 's')
    .replace(/y/g, 'i')
    .replace(/(.)\1+/g, '$1');
}

function letterBits(sound: string): number {
  let bits = 0;
  for (let index = 0; index < sound.length; index++) bits |= 1 << (sound.charCodeAt(index) % 30);
  return bits;
}

function hasAtMost(count: number, bits: number): boolean {
  const allButOne = bits & (bits - 1);
  return (count === 1 ? allButOne : allButOne & (allButOne - 1)) === 0;
}

/** Two letters in each other's place are one slip. */
function slipsBetween(a: string, b: string): number {
  const edits = distance(a, b);
  return edits === 2 && a.length === b.length && [...a].sort().join() === [...b].sort().join() ? 1 : edits;
}

/** Which of two equally good guesses wins must not depend on the order in which words were learnt. */
const byWord = (a: Correction, b: Correction): number => (a.word < b.word ? -1 : 1);

/** Words that sound equally long. Comparing their letters as bits leaves few for the edit distance. */
interface Shelf {
  words: string[];
  sounds: string[];
  letters: number[];
}

/** Knows words, and finds those that a misspelt one may stand for. */
export class Speller {
  private readonly shelves: Shelf[] = Array.from({ length: LONGEST + 1 }, () => ({
    words: [],
    sounds: [],
    letters: [],
  }));

  add(word: string): void {
    const sound = soundOf(word);
    const shelf = this.shelves.at(sound.length);
    shelf?.words.push(word);
    shelf?.sounds.push(sound);
    shelf?.letters.push(letterBits(sound));
  }

  remove(word: string): void {
    const shelf = this.shelves.at(soundOf(word).length);
    const position = shelf?.words.indexOf(word) ?? -1;
    if (shelf && position >= 0)
      for (const column of [shelf.words, shelf.sounds, shelf.letters]) column.splice(position, 1);
  }

  near(typed: string): Correction[] {
    const sound = soundOf(typed);
    const bits = letterBits(sound);
    const most = typed.length >= TWO_SLIPS_FROM ? 2 : 1;
    const found: Correction[] = [];
    for (const { words, sounds, letters } of this.shelves.slice(
      Math.max(1, sound.length - most),
      typed.length + most + 1,
    )) {
      for (let index = 0; index < letters.length; index++) {
        if (!hasAtMost(most, bits & ~letters[index]) || !hasAtMost(most, letters[index] & ~bits)) continue;
        let slips = slipsBetween(sound, sounds[index]);
        // One slip can make two in the sound, as in "leend".
        if (slips === most + 1) slips = slipsBetween(typed, words[index]);
        if (slips <= most && words[index] !== typed) found.push({ word: words[index], slips });
      }
    }
    return found.sort(byWord);
  }

  /** Longer words whose start is within one slip of a word that is still being typed. */
  nearStart(typed: string): Correction[] {
    if (typed.length < UNFINISHED_FROM) return [];
    const sound = soundOf(typed);
    const bits = letterBits(sound);
    const found: Correction[] = [];
    for (const { words, sounds, letters } of this.shelves.slice(sound.length + 1)) {
      for (let index = 0; index < letters.length; index++) {
        if (!hasAtMost(1, bits & ~letters[index]) || sounds[index][0] !== sound[0]) continue;
        const slips = Math.min(
          ...[-1, 0, 1].map(more => slipsBetween(sound, sounds[index].slice(0, sound.length + more))),
        );
        if (slips <= 1) found.push({ word: words[index], slips });
      }
    }
    return found.sort(byWord);
  }
}
