import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import pg from 'pg';
import { LOCK_WAIT_MS } from '#server/infra/db/lockWait';
import { THIS_PROCESS } from './catalog';
import { explained, isReadOnly, isSilence } from './failures';
import { BEGIN } from './locks';

const READERS = 8;
const WRITERS = 4;
/** Each connection keeps a plan for every named statement, and lists of values make endless texts. */
const MAX_NAMED = 500;
/** Longer than the wait for the write lock, which the database ends by itself. */
export const SILENCE_MS = LOCK_WAIT_MS + 3_000;

const types = new pg.TypeOverrides();
for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);

/** A lost connection fails its query as well, and the pool makes a new one. */
function ignore(): void {}

export interface DriverOptions {
  /** For migrations and moves, in which one statement can take minutes. */
  isPatient?: boolean;
}

interface Pools {
  readers: pg.Pool;
  writers: pg.Pool;
}

/** Runs on any free reader, until it is given a writer for a transaction. */
class Connection implements DatabaseConnection {
  private writer: pg.PoolClient | null = null;
  private isStale = false;

  constructor(
    private readonly pools: Pools,
    private readonly nameOf: (text: string) => string | undefined,
    private readonly onStale: (error: unknown) => void,
  ) {}

  async executeQuery<Row>({ sql: text, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const query = { text, name: this.nameOf(text), values: parameters as unknown[] };
    const { rows, rowCount } = await (this.writer ?? this.pools.readers).query(query).catch(this.fail);
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  }

  async *streamQuery<Row>(query: CompiledQuery): AsyncIterableIterator<QueryResult<Row>> {
    yield this.executeQuery<Row>(query);
  }

  async begin(): Promise<void> {
    this.writer = await this.pools.writers.connect().catch(this.fail);
    await this.writer.query(BEGIN).catch(this.fail);
  }

  async end(statement: 'commit' | 'rollback'): Promise<void> {
    const { writer, isStale } = this;
    this.writer = null;
    // A rollback would meet the same silence. Closing the connection undoes its transaction too.
    if (isStale) return writer?.release(true);
    await writer?.query(statement).then(
      () => writer.release(),
      (error: Error) => {
        writer.release(error);
        this.fail(error);
      },
    );
  }

  private readonly fail = (error: unknown): never => {
    if (isSilence(error) || isReadOnly(error)) {
      this.isStale = true;
      this.onStale(error);
    }
    throw explained(error);
  };
}

/**
 * Every transaction takes a lock first, so the rules see one writer at a time, as with SQLite, and revisions are
 * committed in their order. Readers have connections of their own, and never wait behind that queue.
 */
export class PostgresDriver implements Driver {
  private pools: Pools;
  private readonly names = new Map<string, string>();
  private canName = false;
  private silentAt = -Infinity;

  constructor(
    private readonly connectionString: string,
    private readonly options: DriverOptions,
  ) {
    this.pools = this.openPools();
  }

  /** Whether a statement has lately gone unanswered, with no commit since. */
  get isSilent(): boolean {
    return performance.now() - this.silentAt < 2 * SILENCE_MS;
  }

  /**
   * A pooler such as PgBouncer hands each transaction any of its connections, where a statement's name means nothing.
   * It gives itself away by making up the process id that it greets a client with.
   */
  async init(): Promise<void> {
    const client = await this.pools.readers.connect().catch(rethrow);
    const { rows } = await client
      .query('select pg_backend_pid() as id')
      .catch(rethrow)
      .finally(() => client.release());
    this.canName = rows[0].id === (client as unknown as { processID: number }).processID;
  }

  async acquireConnection(): Promise<Connection> {
    const { pools } = this;
    return new Connection(pools, this.nameOf, error => this.abandon(pools, error));
  }

  beginTransaction(connection: Connection): Promise<void> {
    return connection.begin();
  }

  async commitTransaction(connection: Connection): Promise<void> {
    await connection.end('commit');
    this.silentAt = -Infinity;
  }

  rollbackTransaction(connection: Connection): Promise<void> {
    return connection.end('rollback');
  }

  /** Kysely does not roll back a transaction that failed to begin. */
  releaseConnection(connection: Connection): Promise<void> {
    return connection.end('rollback');
  }

  async destroy(): Promise<void> {
    await endPools(this.pools);
  }

  private openPools(): Pools {
    const pool = (max: number, limitMs: number): pg.Pool =>
      new pg.Pool({
        connectionString: this.connectionString,
        application_name: THIS_PROCESS,
        types,
        max,
        keepAlive: true,
        connectionTimeoutMillis: LOCK_WAIT_MS,
        query_timeout: this.options.isPatient ? undefined : limitMs,
      })
        .on('error', ignore)
        .on('connect', client => client.on('error', ignore));
    return { readers: pool(READERS, 3 * LOCK_WAIT_MS), writers: pool(WRITERS, SILENCE_MS) };
  }

  /** After a failover every open connection leads to the old machine, and only a new one finds its successor. */
  private abandon(pools: Pools, error: unknown): void {
    if (pools !== this.pools) return;
    if (isSilence(error)) this.silentAt = performance.now();
    this.pools = this.openPools();
    void endPools(pools);
  }

  private readonly nameOf = (text: string): string | undefined => {
    if (this.canName && !this.names.has(text) && this.names.size < MAX_NAMED)
      this.names.set(text, `s${this.names.size}`);
    return this.names.get(text);
  };
}

function rethrow(error: unknown): never {
  throw explained(error);
}

function endPools({ readers, writers }: Pools): Promise<unknown> {
  return Promise.allSettled([readers.end(), writers.end()]);
}
