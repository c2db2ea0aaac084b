import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { sql } from 'kysely';
import type { Context } from '#server/context';
import { prepare, type Prepared } from '#server/infra/db/prepare';
import type { Row } from '#server/infra/db/schema';
import { Refusal } from '#server/infra/errors';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { chunksOf } from '#server/infra/lists';
import { HEARTBEAT_MS } from '#src/utils/rules/offer/activityViews';
import { toActivity } from './activity';

/** One read in this time serves every stream of the process. Unlike LISTEN, it works on both databases and behind a pooler. */
const POLL_MS = 50;
const ROWS_AT_ONCE = 500;
const STREAMS_FOR_MEMBER = 10;
/** A reader who is this far behind is cut off, and resumes. */
const MOST_UNSENT_BYTES = 256 * 1024;

interface Stream {
  memberId: number;
  tokenHash: string;
  response: ServerResponse;
  /** The id of the last row that it needs no more. Ids are committed in their order. */
  lastId: number;
  /** It has caught up, and gets new rows as they come. */
  isLive: boolean;
}

/** The Server-Sent Events of this process's open apps. */
export class Streams {
  private readonly byMember = new Map<number, Set<Stream>>();
  private readonly timers: NodeJS.Timeout[];
  private readonly readAfter: Prepared<Row<'activity'>>;
  /** Every live stream has had the rows up to this one. */
  private lastId = 0;

  constructor(private readonly context: Context) {
    const rows = context.db.selectFrom('activity').selectAll().where('id', '>', 0);
    this.readAfter = prepare(context.db, rows.orderBy('id').limit(sql.lit(ROWS_AT_ONCE)));
    this.timers = [this.every(POLL_MS, () => this.deliver()), this.every(HEARTBEAT_MS, () => this.beat())];
  }

  isOpenFor(memberId: number): boolean {
    return this.byMember.has(memberId);
  }

  /** Refuses by throwing, before `begin` has sent anything. Without `afterId` the stream starts now. */
  async open(
    context: Context,
    who: Pick<Stream, 'memberId' | 'tokenHash'>,
    afterId: number | undefined,
    begin: () => ServerResponse,
  ): Promise<void> {
    const newest = await context.db
      .selectFrom('activity')
      .select('id')
      .orderBy('id', 'desc')
      .limit(1)
      .executeTakeFirst();
    const newestId = newest?.id ?? 0;
    const own = this.byMember.get(who.memberId) ?? new Set();
    if (own.size >= STREAMS_FOR_MEMBER) throw new Refusal(429, 'refusal.tooManyAtOnce');
    const stream = { ...who, response: begin(), lastId: Math.min(afterId ?? newestId, newestId), isLive: false };
    if (stream.response.destroyed) return;
    if (this.byMember.size === 0) this.lastId = newestId;
    this.byMember.set(who.memberId, own.add(stream));
    stream.response.once('close', () => own.delete(stream) && own.size === 0 && this.byMember.delete(who.memberId));
    stream.response.write(`id: ${stream.lastId}\nevent: ready\ndata: {}\n\n`);
    await this.catchUp(context, stream).catch(() => stream.response.destroy());
  }

  close(): void {
    this.timers.forEach(clearInterval);
    for (const { response } of this.all()) response.destroy();
  }

  private all(): Stream[] {
    return [...this.byMember.values()].flatMap(own => [...own]);
  }

  /** A failure is left to the next round. The worker logs an outage of the database. */
  private every(ms: number, work: () => Promise<void>): NodeJS.Timeout {
    let isRunning = false;
    return setInterval(() => {
      if (isRunning || this.byMember.size === 0) return;
      isRunning = true;
      void Promise.allSettled([work()]).then(() => (isRunning = false));
    }, ms).unref();
  }

  private async catchUp({ db, pause }: Context, stream: Stream): Promise<void> {
    while (stream.lastId < this.lastId) {
      const upTo = this.lastId;
      const missed = db.selectFrom('activity').selectAll().where('memberId', '=', stream.memberId);
      const rows = await missed
        .where('id', '>', stream.lastId)
        .where('id', '<=', upTo)
        .orderBy('id')
        .limit(ROWS_PER_STEP)
        .execute();
      for (const row of rows) send(stream, row);
      if (rows.length < ROWS_PER_STEP) stream.lastId = upTo;
      else if (stream.response.writableNeedDrain)
        await once(stream.response, 'drain', { signal: AbortSignal.timeout(HEARTBEAT_MS) });
      else await pause();
    }
    stream.isLive = true;
  }

  private async deliver(): Promise<void> {
    for (let hasMore = true; hasMore;) {
      const rows = await this.readAfter([this.lastId]);
      const streamsFor = (row: Row<'activity'>): Stream[] => [...(this.byMember.get(row.memberId) ?? [])];
      await this.endSignedOut([...new Set(rows.flatMap(streamsFor))]);
      for (const row of rows)
        for (const stream of streamsFor(row)) if (stream.isLive && row.id > stream.lastId) send(stream, row);
      this.lastId = Math.max(this.lastId, rows.at(-1)?.id ?? 0);
      hasMore = rows.length === ROWS_AT_ONCE;
      if (hasMore) await this.context.pause();
    }
  }

  private async beat(): Promise<void> {
    for (const some of chunksOf(this.all(), ROWS_PER_STEP)) {
      await this.endSignedOut(some);
      for (const { response } of some) response.write(':\n\n');
      await this.context.pause();
    }
  }

  private async endSignedOut(streams: Stream[]): Promise<void> {
    if (streams.length === 0) return;
    const sessions = await this.context.db
      .selectFrom('sessions')
      .select('tokenHash')
      .where(
        'tokenHash',
        'in',
        streams.map(stream => stream.tokenHash),
      )
      .where('expiresAt', '>', this.context.now())
      .execute();
    const live = new Set(sessions.map(session => session.tokenHash));
    for (const { tokenHash, response } of streams) if (!live.has(tokenHash)) response.destroy();
  }
}

function send(stream: Stream, row: Row<'activity'>): void {
  const { response } = stream;
  stream.lastId = row.id;
  if (response.writableLength > MOST_UNSENT_BYTES) response.destroy();
  else response.write(`id: ${row.id}\ndata: ${JSON.stringify(toActivity(row))}\n\n`);
}
