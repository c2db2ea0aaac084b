import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import pg from 'pg';
import { LOCK_WAIT_MS } from '#server/infra/db/lockWait';
import { THIS_PROCESS } from './catalog';
import { explained } from './failures';
import { BEGIN } from './locks';

const READERS = 8;
const WRITERS = 4;
/** Each connection keeps a plan for every named statement, and lists of values make endless texts. */
const MAX_NAMED = 500;

const types = new pg.TypeOverrides();
for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);

function rethrow(error: unknown): never {
  throw explained(error);
}

/** A lost connection fails its query as well, and the pool makes a new one. */
function ignore(): void {}

/** Runs on any free reader, until it is given a writer for a transaction. */
class Connection implements DatabaseConnection {
  writer: pg.PoolClient | null = null;

  constructor(
    private readonly readers: pg.Pool,
    private readonly nameOf: (text: string) => string | undefined,
  ) {}

  async executeQuery<Row>({ sql: text, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const query = { text, name: this.nameOf(text), values: parameters as unknown[] };
    const { rows, rowCount } = await (this.writer ?? this.readers).query(query).catch(rethrow);
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  }

  async *streamQuery<Row>(query: CompiledQuery): AsyncIterableIterator<QueryResult<Row>> {
    yield this.executeQuery<Row>(query);
  }

  async end(statement: 'commit' | 'rollback'): Promise<void> {
    const { writer } = this;
    this.writer = null;
    await writer?.query(statement).then(
      () => writer.release(),
      (error: Error) => {
        writer.release(error);
        rethrow(error);
      },
    );
  }
}

/**
 * Every transaction takes a lock first, so the rules see one writer at a time, as with SQLite, and revisions are
 * committed in their order. Readers have connections of their own, and never wait behind that queue.
 */
export class PostgresDriver implements Driver {
  private readonly readers: pg.Pool;
  private readonly writers: pg.Pool;
  private readonly names = new Map<string, string>();

  constructor(connectionString: string) {
    const pool = (options: pg.PoolConfig): pg.Pool =>
      new pg.Pool({
        connectionString,
        application_name: THIS_PROCESS,
        types,
        keepAlive: true,
        connectionTimeoutMillis: LOCK_WAIT_MS,
        ...options,
      })
        .on('error', ignore)
        .on('connect', client => client.on('error', ignore));
    this.readers = pool({ max: READERS, query_timeout: 3 * LOCK_WAIT_MS });
    this.writers = pool({ max: WRITERS });
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<Connection> {
    return new Connection(this.readers, this.nameOf);
  }

  async beginTransaction(connection: Connection): Promise<void> {
    connection.writer = await this.writers.connect().catch(rethrow);
    await connection.writer.query(BEGIN).catch(rethrow);
  }

  commitTransaction(connection: Connection): Promise<void> {
    return connection.end('commit');
  }

  rollbackTransaction(connection: Connection): Promise<void> {
    return connection.end('rollback');
  }

  /** Kysely does not roll back a transaction that failed to begin. */
  releaseConnection(connection: Connection): Promise<void> {
    return connection.end('rollback');
  }

  async destroy(): Promise<void> {
    await Promise.all([this.readers.end(), this.writers.end()]);
  }

  private readonly nameOf = (text: string): string | undefined => {
    if (!this.names.has(text) && this.names.size < MAX_NAMED) this.names.set(text, `s${this.names.size}`);
    return this.names.get(text);
  };
}
