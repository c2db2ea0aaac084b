import type { RevisedTable } from '#server/infra/db/revisions';
import type { Row } from '#server/infra/db/schema';
import { type Cluster, ClusterFailure } from './Cluster';

/** An index that follows a table's revisions, with one document for a row, under the row's id. */
export interface IndexSpec<Source extends RevisedRow = RevisedRow> {
  table: RevisedTable;
  /** Raise it when the mapping or the documents change. Servers then build the index afresh under another name. */
  format: number;
  /** The mapping's fields. */
  properties: Record<string, object>;
  settings?: Record<string, unknown>;
  columns: readonly string[];
  /** For one bulk request. Few enough that other requests hardly wait while their documents are made. */
  rowsPerStep: number;
  /** Null for a row that does not belong in the index. It must depend on nothing but the row. */
  toDocument(row: Source): object | null;
}

export type RevisedRow = Pick<Row<RevisedTable>, 'id' | 'revision'>;

/** A clause of OpenSearch's query language. */
export type Clause = Record<string, unknown>;

export interface Hit<Source> {
  _id: string;
  _source: Source;
  fields: Record<string, unknown[]>;
  sort: number[];
}

export interface SearchAnswer<Source = never, Aggregations = never> {
  hits: { hits: Hit<Source>[]; total?: { value: number } };
  aggregations: Aggregations;
  timed_out: boolean;
}

/** The searcher's side of such an index. Until it is complete, and whenever it cannot be reached, searches throw an `Outage`. */
export class FollowedIndex {
  constructor(
    private readonly cluster: Cluster,
    readonly alias: string,
  ) {}

  async search<Source = never, Aggregations = never>(body: object): Promise<SearchAnswer<Source, Aggregations>> {
    const answer = await this.cluster.call<SearchAnswer<Source, Aggregations>>({
      method: 'POST',
      path: `/${this.alias}/_search`,
      query: { allow_partial_search_results: false },
      body: { track_total_hits: false, ...body },
    });
    if (answer.timed_out) throw new ClusterFailure(0, 'the search timed out');
    return answer;
  }
}
