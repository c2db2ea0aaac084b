import type { PlatformId } from '#src/utils/rules/game/platforms';
import { COST } from './closeness';
import { equivalentsOf } from './equivalents';
import { splitsOf } from './joinedWords';
import { isFollowedByNumber, joined, without, type PlatformName, type Query, type TypedWord } from './query';
import {
  ARTICLES,
  bitsOf,
  initialsTerm,
  isNumber,
  nameTerm,
  partInitialsTerm,
  UNNUMBERED,
  versionTerm,
  yearTerm,
  type Vocabulary,
} from './terms';

/** One thing that some of the typed words may mean. */
export interface Meaning {
  words: number;
  /** Terms that follow each other in a name. */
  terms: string[];
  /** The last term is only the start of a word. */
  isBegun: boolean;
  cost: number;
}

/** A copy matches when its names, its platform and its edition together account for the `needed` words. */
export interface Reading {
  query: Query;
  meanings: Meaning[];
  needed: number;
  /** The needed words that name no platform. */
  aboutTitle: number;
  /** Any of these accounts for the other needed words. */
  platforms: PlatformId[];
  /** The text without its platforms. */
  titleText: string;
}

const OFTEN_MISREMEMBERED = new Set([...ARTICLES, 'and']);
/** Words that people put round a title. */
const FILLERS = new Set([...ARTICLES, ...'and n of for on in to part game spiel video edition version'.split(' ')]);
/** What is looked for, as in "switch games", and how that is tied to the rest. */
const GENERAL = new Set(['games', 'videogames', 'spiele', 'videospiele']);
const AFTER_GENERAL = new Set(['for', 'on', 'fur', 'fuer']);
const LONGEST_SPLIT_WORD = 3;
const SHORTEST_LONE_WORD = 4;

/** A lenient reading does without filler words, and takes a release year, or a 1 for the first game of a series. */
export function readQuery(query: Query, vocabulary: Vocabulary, isLenient: boolean): Reading {
  const { words } = query;
  const inPlatforms = query.platformNames.flatMap(name => name.words);
  // The Wii in "wii sports" is the title's.
  const isTitle = inPlatforms.length < words.length && vocabulary.has(asName(words).terms[0]);
  const platformNames = isTitle ? [] : query.platformNames;
  const general = generalWordsIn(words);
  const besidePlatforms = isTitle ? words : words.filter(word => !inPlatforms.includes(word));
  const titleWords = isTitle ? words : besidePlatforms.filter(word => !general.includes(word));

  const isSpare = (word: TypedWord): boolean =>
    (isLenient ? FILLERS : OFTEN_MISREMEMBERED).has(word.text) && !isFollowedByNumber(word, words);
  // The last word may be on its way to a longer one.
  const telling = titleWords.filter(word => !isSpare(word) || (!isLenient && word === titleWords.at(-1)));
  const wanted = telling.length > 0 ? telling : titleWords;
  const aboutTitle = bitsOf(wanted);

  const meanings = [
    ...wanted.flatMap(word => meaningsOf(word, query, vocabulary)),
    ...platformNames.flatMap(name => meaningsInTitles(name, query, vocabulary)),
    ...splitWords(titleWords, words, vocabulary),
    asName(words),
    ...(isLenient ? [...withNumbersAside(wanted, titleWords), ...eitherVersion(titleWords, vocabulary)] : []),
    ...(titleWords.length > 0 && titleWords.length < besidePlatforms.length && besidePlatforms.length < words.length
      ? [asName(besidePlatforms)]
      : []),
    ...(titleWords.length > 0 && titleWords.length < words.length ? [asName(titleWords)] : []),
  ];
  const platformWords = platformNames.flatMap(name => name.words);
  return {
    query,
    meanings,
    needed: aboutTitle | bitsOf(platformWords),
    aboutTitle,
    platforms: platformsOf(platformNames),
    titleText: without(query, titleWords.length > 0 ? platformWords : words),
  };
}

/** None if the text has nothing else. */
function generalWordsIn(words: TypedWord[]): TypedWord[] {
  const general = words.filter(
    ({ text }, index) => GENERAL.has(text) || (AFTER_GENERAL.has(text) && GENERAL.has(words[index - 1]?.text)),
  );
  return general.length < words.length ? general : [];
}

/** "pokemon swsh" is Sword or Shield. */
function eitherVersion(words: TypedWord[], vocabulary: Vocabulary): Meaning[] {
  return words.slice(1).flatMap(({ text, bit }, before) => {
    const halves = [text.slice(0, 2), text.slice(2)].map(letters => versionTerm(words[before].text, letters));
    return text.length === 4 && halves.every(half => vocabulary.has(half))
      ? halves.map(half => meaning(bit, [half], COST.initials))
      : [];
  });
}

export function onlyPlatformOf({ platforms }: Reading): PlatformId | undefined {
  return platforms.length === 1 ? platforms[0] : undefined;
}

export function meaning(words: number, terms: string[], cost: number, isBegun: boolean = false): Meaning {
  return { words, terms, isBegun, cost: cost + (isBegun ? COST.begun : 0) };
}

function asName(words: TypedWord[]): Meaning {
  return meaning(bitsOf(words), [nameTerm(words.map(word => word.text))], COST.sameName);
}

/** "doom 2016" and "halo 1": the number says which game of that name is meant. */
function withNumbersAside(wanted: TypedWord[], titleWords: TypedWord[]): Meaning[] {
  const numbers = wanted.filter(word => isNumber(word.text));
  const asides = numbers.filter(({ text }) => text.length === 4 || (text === '1' && numbers.length === 1));
  const named = wanted.filter(word => !asides.includes(word));
  if (named.length === 0) return [];
  const name = titleWords.slice(titleWords.indexOf(named[0]), titleWords.indexOf(named[named.length - 1]) + 1);
  return [
    ...(name.length < titleWords.length ? [asName(name)] : []),
    ...asides.map(({ text, bit }) => meaning(bit, [text === '1' ? UNNUMBERED : yearTerm(text)], COST.equivalent)),
  ];
}

function meaningsOf(word: TypedWord, { words }: Query, vocabulary: Vocabulary): Meaning[] {
  const { text, bit } = word;
  const isLast = word === words.at(-1);
  const mayGoOn = isLast && vocabulary.hasStart(text);
  // The first letters typed are hardly ever all that was meant.
  const haste = mayGoOn && words.length === 1 && text.length < SHORTEST_LONE_WORD ? COST.begun : 0;
  const meanings = [
    meaning(bit, [text], haste),
    ...equivalentsOf(text).map(other => meaning(bit, [other], haste + COST.equivalent)),
  ];
  const begun = meaning(bit, [text], 0, true);
  if (isNumber(text)) return isLast ? [...meanings, begun] : meanings;

  // One letter starts so many words that it counts so only while being typed. Elsewhere it may be the P of "p5".
  if (text.length === 1) return [...meanings, isLast ? begun : meaning(bit, [initialsTerm(text)], COST.initials)];
  // Letters with a number right behind them are finished.
  if (!isFollowedByNumber(word, words)) meanings.push(begun);

  const initials = COST.initials + (mayGoOn && text.length === 2 ? COST.begun : 0);
  meanings.push(meaning(bit, [partInitialsTerm(text)], initials));
  // Any words in a row have initials, so those count only with another word or for want of anything else.
  if (words.length > 1 || !mayGoOn) meanings.push(meaning(bit, [initialsTerm(text)], initials + COST.innerInitials));
  for (const { terms, isBegun } of splitsOf(text, vocabulary, isLast))
    meanings.push(meaning(bit, terms, COST.respaced, isBegun));
  return meanings;
}

/** A platform's name can be part of a title too. But "ps4" is not Phantasy Star IV, nor "ds" alone Dark Souls. */
function meaningsInTitles({ words }: PlatformName, query: Query, vocabulary: Vocabulary): Meaning[] {
  if (words.length === 1 && query.words.length > 1) return meaningsOf(words[0], query, vocabulary);
  const terms = words.map(word => word.text);
  return [meaning(bitsOf(words), terms, 0, words.length === 1)];
}

/** "mine craft" */
function splitWords(titleWords: TypedWord[], words: TypedWord[], vocabulary: Vocabulary): Meaning[] {
  const meanings: Meaning[] = [];
  for (let start = 0; start < titleWords.length; start++) {
    for (let end = start + 2; end <= Math.min(titleWords.length, start + LONGEST_SPLIT_WORD); end++) {
      const run = titleWords.slice(start, end);
      const [text, last] = [joined(run), run[run.length - 1]];
      if (vocabulary.has(text)) meanings.push(meaning(bitsOf(run), [text], COST.respaced));
      else if (last === words.at(-1) && last.text.length > 1)
        meanings.push(meaning(bitsOf(run), [text], COST.respaced, true));
    }
  }
  return meanings;
}

/** Either of two consoles will do, and a console narrows its family. */
function platformsOf(names: PlatformName[]): PlatformId[] {
  const consoles = names.filter(name => name.platforms.length === 1);
  return [...new Set((consoles.length > 0 ? consoles : names).flatMap(name => name.platforms))];
}
