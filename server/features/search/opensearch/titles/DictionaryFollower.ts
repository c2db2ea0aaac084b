import { setImmediate as nextTurn } from 'node:timers/promises';
import { describeRow } from '#server/features/search/gameRows';
import { selectNewestRevision } from '#server/infra/db/revisions';
import type { Db } from '#server/infra/db/schema';
import { Dictionary } from './Dictionary';

/** Few enough that other requests hardly wait while they are taken in. */
const ROWS_PER_READ = 100;

/** Follows the revisions that the index follows. It reads them from the database, where they appear in order. */
export class DictionaryFollower {
  readonly dictionary = new Dictionary();
  private seen = 0;
  private taking: Promise<void> | null = null;

  constructor(private readonly db: Db) {}

  async catchUp(): Promise<void> {
    const { newest } = await selectNewestRevision(this.db, 'games').executeTakeFirstOrThrow();
    while (this.seen < (newest ?? 0)) await (this.taking ??= this.take().finally(() => (this.taking = null)));
  }

  private async take(): Promise<void> {
    const rows = await this.db
      .selectFrom('games')
      .select(['id', 'revision', 'title', 'otherNames', 'releaseYear', 'mergedInto'])
      .where('revision', '>', this.seen)
      .orderBy('revision')
      .limit(ROWS_PER_READ)
      .execute();
    for (const row of rows) {
      if (row.mergedInto === null) {
        const { series, terms } = describeRow(row);
        this.dictionary.put(row.id, series, terms.keys());
      } else this.dictionary.remove(row.id);
      this.seen = row.revision;
    }
    await nextTurn();
  }
}
