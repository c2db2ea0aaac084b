import { describeRow, SEARCHED_GAME_FIELDS } from '#server/features/search/gameRows';
import { standingOf } from '#server/features/search/typed/closeness';
import type { Shape, Terms } from '#server/features/search/typed/terms';
import { type Row, splitList } from '#server/infra/db/schema';
import type { IndexSpec, SearchAnswer } from '#server/infra/opensearch/FollowedIndex';
import type { PlatformId } from '#src/utils/rules/game/platforms';

type GameRow = Pick<Row<'games'>, (typeof SEARCHED_GAME_FIELDS)[number]>;

export const GAMES_INDEX: IndexSpec<GameRow> = {
  table: 'games',
  format: 2,
  columns: SEARCHED_GAME_FIELDS,
  rowsPerStep: 200,
  toDocument,
  properties: {
    id: { type: 'long' },
    revision: { type: 'long', index: false },
    terms: { type: 'keyword', doc_values: false },
    platforms: { type: 'keyword', doc_values: false },
    hasPlatform: { type: 'boolean' },
    isProvisional: { type: 'boolean' },
    standing: { type: 'long' },
    // A doc value is read several times as fast as the source, and a binary one can be of any length.
    packed: { type: 'binary', doc_values: true },
  },
};

/** All that costing and ranking need of a game. */
export interface PackedGame {
  id: number;
  revision: number;
  title: string;
  /** As the database has them. */
  platforms: string;
  isProvisional: boolean;
  standing: number;
  shape: Shape;
  terms: [term: string, bits: number][];
}

type Packed = [number, number, string, string, boolean, number, [number, number, number], PackedGame['terms']];

/** An initial can be half of a surrogate pair, which OpenSearch cannot hold. The packed terms stay exact. */
export function asKeyword(term: string): string {
  return /[\ud800-\udfff]/u.test(term) ? Buffer.from(term).toString() : term;
}

export function keywordsOf(terms: Terms): string[] {
  return [...terms.keys()].map(asKeyword);
}

/** Null for a game that was merged into another. */
function toDocument(row: GameRow): object | null {
  if (row.mergedInto !== null) return null;
  const { id, revision, title } = row;
  const { terms, shape } = describeRow(row);
  const platforms = splitList<PlatformId>(row.platforms);
  const isProvisional = Boolean(row.isProvisional);
  const standing = standingOf(title, row.popularity, platforms.length);
  const bits: Packed[6] = [shape.telling, shape.numerals, shape.subtitle];
  const packed: Packed = [id, revision, title, row.platforms, isProvisional, standing, bits, [...terms]];
  return {
    id,
    revision,
    terms: keywordsOf(terms),
    platforms,
    hasPlatform: platforms.length > 0,
    isProvisional,
    standing,
    packed: Buffer.from(JSON.stringify(packed)).toString('base64'),
  };
}

/** The part of a search that makes `gamesIn` able to read its answer. */
export const PACKED_ONLY = {
  stored_fields: '_none_',
  docvalue_fields: ['packed'],
  sort: ['_doc'],
};

export function gamesIn({ hits }: SearchAnswer<never, unknown>): PackedGame[] {
  return hits.hits.map(hit => unpack(hit.fields.packed[0] as string));
}

function unpack(packed: string): PackedGame {
  const [id, revision, title, platforms, isProvisional, standing, [telling, numerals, subtitle], terms] = JSON.parse(
    Buffer.from(packed, 'base64').toString(),
  ) as Packed;
  return { id, revision, title, platforms, isProvisional, standing, shape: { telling, numerals, subtitle }, terms };
}
