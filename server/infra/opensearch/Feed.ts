import { selectNewestRevision } from '#server/infra/db/revisions';
import type { Db } from '#server/infra/db/schema';
import { UserError } from '#server/infra/errors';
import { type Cluster, ClusterFailure, failedWith } from './Cluster';
import type { IndexSpec, RevisedRow } from './FollowedIndex';
import { CURSOR_ID, Generations } from './Generations';
import { isSameHistory, type Witness, witnessesAfter } from './witnesses';

/** Half of the minute for which OpenSearch remembers the version of a deleted document. */
const FRESH_MS = 30_000;

/** An index has every row up to this revision. It is stored in that index, after those rows, and so is lost with them. */
interface Cursor {
  index: string;
  revision: number;
  witnesses: Witness[];
}

interface BulkAnswer {
  errors: boolean;
  items: Record<string, { status: number; error?: { type: string } }>[];
}

/**
 * Copies a table's changes into its index. Each write carries its row's revision as an external version, so an older
 * one never replaces a newer one, and any number of processes may do this at once.
 */
export class Feed {
  readonly generations: Generations;
  /** The revision that the serving index had reached when it was last seen. */
  reached = 0;

  constructor(
    private readonly db: Db,
    private readonly cluster: Cluster,
    prefix: string,
    readonly spec: IndexSpec,
    private readonly log: (line: string) => void,
  ) {
    this.generations = new Generations(cluster, prefix, spec);
  }

  async newestRevision(): Promise<number> {
    return (await selectNewestRevision(this.db, this.spec.table).executeTakeFirstOrThrow()).newest ?? 0;
  }

  /** Null while no index serves. */
  async servedRevision(): Promise<number | null> {
    return (await this.readCursor(this.generations.serving))?.revision ?? null;
  }

  /** Makes all that was written before the call searchable. If there is no index, it builds one or helps to. */
  async catchUp(): Promise<void> {
    const { generations } = this;
    const serving = await this.usableCursor(generations.serving);
    this.reached = serving?.revision ?? 0;
    if (serving) return void (await this.fill(serving, revision => (this.reached = revision)));

    const next = await this.usableCursor(generations.next);
    // Another process may have finished between those two looks.
    if (!next && (await generations.holdersOf(generations.serving)).length > 0) return this.catchUp();
    const built = await this.fill(next ?? (await this.create()));
    await generations.promote(built.index);
    this.reached = built.revision;
  }

  /** Builds a new index while the old one serves, and removes all others. */
  async rebuild(): Promise<void> {
    const { generations } = this;
    await generations.remove(await generations.holdersOf(generations.next));
    const outdated = await generations.all();
    const first = await this.create();
    try {
      // The second pass takes what changed during the long first one, and the third what went to the old index last.
      const built = await this.fill(await this.fill(first));
      await generations.promote(built.index);
      await this.fill(built);
    } catch (error) {
      throw failedWith(error, 404) ? new UserError('Another “reindex” has taken over from this one') : error;
    }
    await generations.remove(outdated.filter(index => index !== first.index));
  }

  private async create(): Promise<Cursor> {
    try {
      return { index: await this.generations.create(), revision: 0, witnesses: [] };
    } catch (error) {
      const others = await this.usableCursor(this.generations.next);
      if (!others) throw error;
      return others;
    }
  }

  /** Null if the alias has no index, or had one that does not belong to this state of the database. */
  private async usableCursor(alias: string): Promise<Cursor | null> {
    const cursor = await this.readCursor(alias);
    if (!cursor || cursor.witnesses.length === 0) return cursor;
    const { witnesses } = cursor;
    const having = (column: keyof RevisedRow): Promise<RevisedRow[]> =>
      this.rowsWith(
        column,
        witnesses.map(witness => witness[column]),
      );
    // In this order, a row that changes between the two reads is still found.
    if (isSameHistory(this.spec, witnesses, [...(await having('revision')), ...(await having('id'))])) return cursor;
    this.log(`The search index of ${this.spec.table} has changes that the database lacks, and is being built again`);
    await this.generations.remove([cursor.index]);
    return null;
  }

  private async readCursor(alias: string): Promise<Cursor | null> {
    type Answer = { docs: { _index: string; _source?: Cursor; error?: { type: string } }[] };
    // Unlike a plain GET, this names the index even if it has no cursor yet.
    const { docs } = await this.cluster.call<Answer>({
      method: 'POST',
      path: `/${alias}/_mget`,
      body: { ids: [CURSOR_ID] },
    });
    const [{ _index: index, _source: stored, error }] = docs;
    if (error?.type === 'index_not_found_exception') return null;
    if (error) throw new ClusterFailure(503, error.type);
    return { revision: 0, witnesses: [], ...stored, index };
  }

  private async fill(from: Cursor, onStep?: (revision: number) => void): Promise<Cursor> {
    const newest = await this.newestRevision();
    let cursor = from;
    while (cursor.revision < newest) {
      const readAt = Date.now();
      const rows = await this.selectRows()
        .where('revision', '>', cursor.revision)
        .orderBy('revision')
        .limit(this.spec.rowsPerStep)
        .execute();
      if (rows.length === 0) break;
      await this.write(cursor.index, rows, readAt);
      const { revision } = rows[rows.length - 1];
      cursor = { index: cursor.index, revision, witnesses: witnessesAfter(this.spec, cursor.witnesses, rows) };
      await this.bulk(cursor.index, [{ index: versioned(CURSOR_ID, revision) }, cursor], revision >= newest);
      onStep?.(revision);
    }
    return cursor;
  }

  private async write(index: string, rows: RevisedRow[], readAt: number): Promise<void> {
    const lines = rows.flatMap(row => {
      const document = this.spec.toDocument(row);
      const target = versioned(row.id, row.revision);
      return document ? [{ index: target }, document] : [{ delete: target }];
    });
    await this.bulk(index, lines, false);
    // A process that stalled may just have put back what another one deleted, so it sends the rows as they are now.
    const now = Date.now();
    if (now - readAt < FRESH_MS) return;
    const ids = rows.map(({ id }) => id);
    await this.write(index, await this.rowsWith('id', ids), now);
  }

  private async bulk(index: string, lines: object[], refresh: boolean): Promise<void> {
    const { errors, items } = await this.cluster.call<BulkAnswer>({
      method: 'POST',
      path: `/${this.generations.writeAliasOf(index)}/_bulk`,
      query: { require_alias: true, refresh },
      lines,
    });
    for (const { status, error } of errors ? items.flatMap(item => Object.values(item)) : []) {
      // A conflict means that this revision or a later one is there already.
      if (!error || status === 409) continue;
      if (status === 429) this.cluster.slowDown(status);
      throw new ClusterFailure(status, error.type);
    }
  }

  private rowsWith(column: keyof RevisedRow, values: number[]): Promise<RevisedRow[]> {
    return this.selectRows().where(column, 'in', values).execute();
  }

  private selectRows() {
    return this.db.selectFrom(this.spec.table).select(this.spec.columns as (keyof RevisedRow)[]);
  }
}

function versioned(id: number | string, revision: number): object {
  return { _id: String(id), version: revision, version_type: 'external' };
}
