import { LRUCache } from 'lru-cache';
import type { Reading } from '#server/features/search/typed/reading';
import type { Ask } from './ask';
import { type Candidate, candidatesAmong } from './candidates';
import { gamesIn, PACKED_ONLY, type PackedGame } from './gamesIndex';
import { wordsQuery } from './wordsQuery';

/** Most texts fit fewer games than this, and get them in the first answer. */
const FEW = 300;
/** The most games in one answer, and the ids in a block. Few enough that other requests hardly wait for them. */
const STEP = 2_000;
/** Each block in a step is a clause. */
const MOST_BLOCKS = 200;
/** All that OpenSearch gives at once, which leaves room for games that arrive between a summary and its step. */
const MOST_HITS = 10_000;
const MOST_KEPT = 300_000;

/** The games in one range of ids that a query finds. A change to any raises its revision, and so shows in the sum. */
interface BlockSummary {
  key: number;
  doc_count: number;
  revisions: { value: number };
}

interface Block {
  count: number;
  revisions: number;
  candidates: Candidate[];
}

/** By their first id. */
type Blocks = Map<number, Block>;

const blockOf = ({ id }: { id: number }): number => id - (id % STEP);

/**
 * Reads all the games that fit a reading. A letter or two fit tens of thousands, so those are read in steps and kept.
 * Each search still asks OpenSearch which blocks have changed, so what is kept is never stale.
 */
export class CandidateReader {
  private readonly kept = new LRUCache<string, Blocks>({
    maxSize: MOST_KEPT,
    sizeCalculation: blocks => [...blocks.values()].reduce((sum, block) => sum + block.candidates.length, FEW),
  });
  private readonly refreshing = new Map<string, Promise<unknown>>();

  async read(ask: Ask, reading: Reading, wants: number[]): Promise<Candidate[]> {
    const key = JSON.stringify([reading.meanings, reading.titleText, wants]);
    const query = wordsQuery('terms', reading.meanings, wants);
    const fitting = (games: PackedGame[]): Candidate[] => candidatesAmong(games, reading, wants);
    const isKnownWide = this.kept.has(key);
    const first = await ask<{ blocks: { buckets: BlockSummary[] } }>('games', {
      ...PACKED_ONLY,
      size: isKnownWide ? 0 : FEW,
      query: { bool: { filter: query } },
      aggs: {
        blocks: {
          histogram: { field: 'id', interval: STEP, min_doc_count: 1 },
          aggs: { revisions: { sum: { field: 'revision' } } },
        },
      },
    });
    if (!isKnownWide && first.hits.hits.length < FEW) return fitting(gamesIn(first));

    // Many people type the same first letter, and one reading serves them all.
    while (this.refreshing.has(key)) await this.refreshing.get(key);
    const refresh = this.refresh(key, first.aggregations.blocks.buckets, async starts => {
      const should = starts.map(start => ({ range: { id: { gte: start, lt: start + STEP } } }));
      const inBlocks = { bool: { filter: query, should, minimum_should_match: 1 } };
      const games = gamesIn(await ask('games', { ...PACKED_ONLY, size: MOST_HITS, query: inBlocks }));
      return blocksOf(starts, games, fitting(games));
    }).finally(() => this.refreshing.delete(key));
    this.refreshing.set(key, refresh);
    return ([] as Candidate[]).concat(...[...(await refresh).values()].map(block => block.candidates));
  }

  private async refresh(
    key: string,
    summaries: BlockSummary[],
    readBlocks: (starts: number[]) => Promise<Blocks>,
  ): Promise<Blocks> {
    const earlier = this.kept.get(key);
    const blocks: Blocks = new Map();
    const changed: BlockSummary[] = [];
    for (const summary of summaries) {
      const block = earlier?.get(summary.key);
      if (block?.count === summary.doc_count && block.revisions === summary.revisions.value)
        blocks.set(summary.key, block);
      else changed.push(summary);
    }
    for (const starts of inSteps(changed))
      for (const [start, block] of await readBlocks(starts)) blocks.set(start, block);
    this.kept.set(key, blocks);
    return blocks;
  }
}

function inSteps(summaries: BlockSummary[]): number[][] {
  const steps: number[][] = [];
  let games = Infinity;
  for (const { key, doc_count: count } of summaries) {
    if (games + count > STEP || steps[steps.length - 1].length === MOST_BLOCKS) {
      steps.push([]);
      games = 0;
    }
    steps[steps.length - 1].push(key);
    games += count;
  }
  return steps;
}

/** The sums are of what was read, since the index may have moved on from the summary. */
function blocksOf(starts: number[], games: PackedGame[], candidates: Candidate[]): Blocks {
  const blocks: Blocks = new Map(starts.map(start => [start, { count: 0, revisions: 0, candidates: [] }]));
  for (const game of games) {
    const block = blocks.get(blockOf(game));
    if (!block) continue;
    block.count++;
    block.revisions += game.revision;
  }
  for (const candidate of candidates) blocks.get(blockOf(candidate))?.candidates.push(candidate);
  return blocks;
}
