import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery, type DatabaseConnection, type QueryResult, SqliteDriver } from 'kysely';
import pLimit from 'p-limit';
import { LOCK_WAIT_MS } from '#server/infra/db/lockWait';
import { codeOf } from '#server/infra/errors';

/** Waits for another process's write lock between turns of the event loop. SQLite's own wait would stop every request. */
export class PatientDriver extends SqliteDriver {
  /** However many statements wait, one tries again each millisecond. */
  private readonly inTurn = pLimit(1);
  private patient?: DatabaseConnection;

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

  private async whenUnlocked<Row>(connection: DatabaseConnection, query: CompiledQuery): Promise<QueryResult<Row>> {
    for (let deadline: number | undefined; ;) {
      try {
        return await connection.executeQuery<Row>(query);
      } catch (error) {
        deadline ??= performance.now() + LOCK_WAIT_MS;
        if (!codeOf(error).startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
      }
      // An open transaction has the lock and never gets here, so readers can have the connection meanwhile.
      await super.releaseConnection();
      await this.inTurn(() => sleep(1));
      await super.acquireConnection();
    }
  }
}
