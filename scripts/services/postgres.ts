import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { install } from './install';
import { freePort, LOOPBACK } from './ports';
import { Sandbox } from './Sandbox';
import { type Service, startService } from './service';

export function installPostgres(): string {
  return install(['postgresql=18']);
}

/** Without `fsync` it is quicker, for tests that neither kill nor time it. */
export async function startPostgres({ fsync = true }: { fsync?: boolean } = {}): Promise<Service> {
  const prefix = installPostgres();
  const [port, password] = [await freePort(), randomUUID()];
  const url = `postgres://postgres:${password}@${LOOPBACK}:${port}/postgres`;
  const sandbox = new Sandbox('QUIT');
  const settings = {
    listen_addresses: LOOPBACK,
    port,
    unix_socket_directories: '',
    max_connections: 300,
    fsync,
    ...(!fsync && {
      full_page_writes: false,
      wal_level: 'minimal',
      max_wal_senders: 0,
      autovacuum: false,
      io_method: 'sync',
    }),
  };
  return startService(sandbox, {
    name: 'PostgreSQL',
    env: { DATABASE_URL: url },
    setUp: {
      program: `${prefix}/bin/initdb`,
      args: [
        ...['--pgdata=data', '--username=postgres', '--encoding=UTF8', '--no-sync'],
        ...['--auth=scram-sha-256', '--set=scram_iterations=1', `--pwfile=${sandbox.write('password', password)}`],
        // Hosted databases sort text by a language's rules, so nothing may count on the order of bytes.
        ...['--locale=C', '--locale-provider=icu', '--icu-locale=en-US'],
      ],
    },
    serve: {
      program: `${prefix}/bin/postgres`,
      args: ['-D', 'data', ...Object.entries(settings).map(([name, value]) => `--${name}=${value}`)],
    },
    async probe() {
      const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
      await client.connect().finally(() => client.end());
    },
  });
}
