import { rankInSeries } from '#server/features/search/typed/closeness';
import type { Finder } from '#server/features/search/typed/finder';
import { Likeliest, wantsOf } from '#server/features/search/typed/fitting';
import type { Reading } from '#server/features/search/typed/reading';
import type { Correction } from '#server/features/search/typed/Speller';
import { isWordTerm, type Terms } from '#server/features/search/typed/terms';
import { understand, type Understood } from '#server/features/search/typed/understand';
import type { Ask } from './ask';
import { batched } from './batched';
import type { CandidateReader } from './CandidateReader';
import type { Candidate } from './candidates';
import type { Dictionary } from './Dictionary';
import { Facts } from './Facts';
import { gamesIn, PACKED_ONLY } from './gamesIndex';

/** What one search has at hand. */
export interface Sources {
  ask: Ask;
  dictionary: Dictionary;
  reader: CandidateReader;
}

/** By name, the bits of the typed words that an edition has. */
export type EditionMasks = Map<string, number>;

export interface Searcher {
  /** Which of these provisional games count. */
  seenAmong: (ids: number[]) => Promise<number[]>;
  editionsFor?: (reading: Reading) => Promise<EditionMasks>;
}

export interface FoundTitles {
  reading: Reading;
  games: Candidate[];
  editions: EditionMasks;
}

export function rankAmongAll({ rank, id }: Candidate, dictionary: Dictionary): number {
  return rankInSeries(rank, dictionary.seriesSizeOf(id));
}

/** The likeliest of at least one. */
export function likeliestOf({ reading, games }: FoundTitles, dictionary: Dictionary): number {
  const best = new Likeliest(reading);
  for (const game of games) best.offer(game.id, rankAmongAll(game, dictionary), game.platforms);
  return best.id;
}

export function understandRemotely(
  sources: Sources,
  text: string,
  searcher: Searcher,
): Promise<Understood<FoundTitles>> {
  const { ask, dictionary } = sources;
  const facts = new Facts();
  const hasTerm = batched((terms: string[]) => areTerms(ask, terms));
  const finder: Finder<FoundTitles> = {
    vocabulary: {
      has: term => (isWordTerm(term) ? dictionary.has(term) : (facts.get(`has ${term}`, () => hasTerm(term)) ?? false)),
      hasStart: letters => dictionary.hasStart(letters),
    },
    speller: {
      near: remembering(word => dictionary.speller.near(word)),
      nearStart: remembering(word => dictionary.speller.nearStart(word)),
    },
    find: reading => find(sources, facts, reading, searcher),
    termsOfBest: (found): Terms => {
      if (found.games.length === 0) return new Map();
      const id = likeliestOf(found, dictionary);
      return facts.need(`terms ${id}`, () => termsOf(ask, id));
    },
  };
  return facts.settle(() => understand(text, finder));
}

function find({ ask, reader }: Sources, facts: Facts, reading: Reading, searcher: Searcher): FoundTitles | null {
  if (reading.needed === 0) return null;
  const { seenAmong, editionsFor } = searcher;
  const about = JSON.stringify([reading.meanings, reading.titleText]);
  // Few texts name an edition, so the games are asked for at the same time as if this one did not.
  const editions: EditionMasks =
    (editionsFor && facts.get(`editions ${about}`, () => editionsFor(reading))) ?? new Map();
  const wants = [...new Set(wantsOf(reading, [...editions.values()]))].sort((a, b) => a - b);
  const games = facts.need(`games ${wants} ${about}`, async () => {
    const all = await reader.read(ask, reading, wants);
    const provisional = all.filter(game => game.isProvisional).map(game => game.id);
    if (provisional.length === 0) return all;
    const seen = new Set(await seenAmong(provisional));
    return all.filter(game => !game.isProvisional || seen.has(game.id));
  });
  return games.length > 0 || wants.includes(0) ? { reading, games, editions } : null;
}

function remembering(correct: (word: string) => Correction[]): (word: string) => Correction[] {
  const known = new Map<string, Correction[]>();
  return word => {
    const corrections = known.get(word) ?? correct(word);
    known.set(word, corrections);
    return corrections;
  };
}

async function areTerms(ask: Ask, terms: string[]): Promise<boolean[]> {
  const { aggregations } = await ask<{ each: { buckets: { doc_count: number }[] } }>('games', {
    size: 0,
    query: { terms: { terms } },
    aggs: { each: { filters: { filters: terms.map(term => ({ term: { terms: term } })) } } },
  });
  return aggregations.each.buckets.map(bucket => bucket.doc_count > 0);
}

async function termsOf(ask: Ask, id: number): Promise<Terms> {
  const games = gamesIn(await ask('games', { ...PACKED_ONLY, query: { term: { id } } }));
  return new Map(games.flatMap(game => game.terms));
}
