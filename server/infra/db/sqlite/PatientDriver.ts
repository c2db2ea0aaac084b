import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery, type DatabaseConnection, type QueryResult, type SqliteDatabase, SqliteDriver } from 'kysely';
import pLimit from 'p-limit';
import { LOCK_WAIT_MS } from '#server/infra/db/lockWait';
import { codeOf } from '#server/infra/errors';
import type { BackgroundDisk } from './BackgroundDisk';
import { isUnflushed } from './unflushed';
/** Waits for another process's write lock between turns of the event loop. SQLite's own wait would stop every request. */
export class PatientDriver extends SqliteDriver {
  /** However many statements wait, one tries again each millisecond. */
  private readonly inTurn = pLimit(1);
  private patient?: DatabaseConnection;
  /** Whether the connection's present holder has written something that must reach the disk. */
  private needsFlush = false;

  constructor(
    private readonly database: SqliteDatabase & { inTransaction: boolean },
    private readonly disk?: BackgroundDisk,
  ) {
    super({ database });
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return (this.patient ??= {
      executeQuery: query => this.whenUnlocked(connection, query),
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    });
  }

  /** Takes the write lock up front. A transaction that reads first fails if another process writes in between. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** Kysely awaits this before it gives a result, so no change is acknowledged before it is on disk. */
  override async releaseConnection(): Promise<void> {
    const { needsFlush } = this;
    this.needsFlush = false;
    await super.releaseConnection();
    if (needsFlush) await this.disk?.flush();
  }

  override async destroy(): Promise<void> {
    await this.disk?.close();
    await super.destroy();
  }

  private async whenUnlocked<Row>(connection: DatabaseConnection, query: CompiledQuery): Promise<QueryResult<Row>> {
    const isWrite = !query.sql.startsWith('select ');
    for (let deadline: number | undefined; ;) {
      try {
        if (!isWrite || !this.disk?.isRestarting || this.database.inTransaction) {
          const result = await connection.executeQuery<Row>(query);
          if (isWrite) this.noteWrite(query.sql);
          return result;
        }
      } catch (error) {
        deadline ??= performance.now() + LOCK_WAIT_MS;
        if (!codeOf(error).startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
      }
      // An open transaction has the lock and never gets here, so readers can have the connection meanwhile.
      await this.releaseConnection();
      await this.inTurn(() => sleep(1));
      await super.acquireConnection();
    }
  }

  private noteWrite(statement: string): void {
    this.needsFlush ||= !isUnflushed(statement);
    this.disk?.noteWrite();
  }
}
