import { createHmac } from 'node:crypto';
import type { Context } from '#server/context';
import { openSecret } from '#server/infra/db/facts';
import { prepare, type Prepared } from '#server/infra/db/prepare';
import type { Row } from '#server/infra/db/schema';
import { UNFLUSHED } from '#server/infra/db/sqlite/unflushed';
import { deleteRows } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { MINUTE } from '#src/utils/rules/core/time';

export type Count = Pick<Row<'recentActivity'>, 'hits' | 'endsAt'>;

/**
 * What callers have just done, as all processes see it. A name can hold a network address, so only its keyed hash is
 * stored. Each write is one statement, which waits for no disk, and on PostgreSQL not for the write lock.
 */
export class RecentActivity {
  private readonly addHit: Prepared<Count>;

  private constructor(
    private readonly context: Context,
    private readonly secret: string,
  ) {
    const { db } = context;
    const upsert = db
      .insertInto('recentActivity')
      .values(row => ({ key: '', hits: row.lit(1), endsAt: 0 }))
      .onConflict(clash =>
        clash.column('key').doUpdateSet(row => {
          const [hits, endsAt] = [row.ref('recentActivity.hits'), row.ref('recentActivity.endsAt')];
          const ifLive = row.case().when(endsAt, '>', 0);
          return {
            hits: ifLive
              .then(row(hits, '+', row.lit(1)))
              .else(row.lit(1))
              .end(),
            endsAt: ifLive.then(endsAt).else(row.ref('excluded.endsAt')).end(),
          };
        }),
      );
    this.addHit = prepare(db, upsert.returning(['hits', 'endsAt']).modifyEnd(UNFLUSHED));
  }

  static async open(context: Context): Promise<RecentActivity> {
    return new RecentActivity(context, await openSecret(context.db, 'activityKey'));
  }

  /** Counts one more in the window that the first one began. */
  async count(name: string, windowMs: number): Promise<Count> {
    const now = this.context.now();
    return (await this.addHit([this.keyOf(name), now + windowMs, now, now]))[0];
  }

  async noteUntil(name: string, endsAt: number): Promise<void> {
    await this.context.db
      .insertInto('recentActivity')
      .values({ key: this.keyOf(name), hits: 1, endsAt })
      .onConflict(clash => clash.column('key').doUpdateSet({ endsAt }))
      .modifyEnd(UNFLUSHED)
      .execute();
  }

  async isNoted({ db, now }: Context, name: string): Promise<boolean> {
    const note = db.selectFrom('recentActivity').select('hits').where('key', '=', this.keyOf(name));
    return Boolean(await note.where('endsAt', '>', now()).executeTakeFirst());
  }

  private keyOf(name: string): string {
    return createHmac('sha256', this.secret).update(name).digest('base64url').slice(0, 22);
  }
}

export const clearOldActivity = steppedJob(
  'clear old activity',
  (_work, { now }) => [deleteRows('recentActivity', row => row('endsAt', '<=', now()), 'key')],
  { every: 30 * MINUTE },
);
