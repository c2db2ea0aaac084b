import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

/** PostgreSQL's greeting names its process in a message of this kind and length. */
const BACKEND_KEY = Buffer.from('K\0\0\0\x0c');

/** Stands in front of a real PostgreSQL. As a pooler, it makes up the process id in the greeting, as PgBouncer does. */
export async function startDatabaseProxy(databaseUrl: string, { asPooler = false } = {}) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const links = new Set<{ isSilent: boolean; sockets: net.Socket[] }>();
  let isSilent = false;

  const server = net.createServer({ noDelay: true }, client => {
    const database = net.connect({ ...target, noDelay: true });
    const link = { isSilent, sockets: [client, database] };
    links.add(link);
    let isGreeted = !asPooler;
    client.on('data', bytes => link.isSilent || database.write(bytes));
    database.on('data', bytes => {
      const key = isGreeted ? -1 : bytes.indexOf(BACKEND_KEY);
      if (key >= 0) isGreeted = Boolean(bytes.writeInt32BE(1, key + BACKEND_KEY.length));
      if (!link.isSilent) client.write(bytes);
    });
    client.on('error', () => {}).on('close', () => database.destroy());
    database.on('error', () => {}).on('close', () => link.isSilent || client.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(url, { port: (server.address() as AddressInfo).port }).href,
    /** Drops all traffic without a reset. The connections that are open now never speak again. */
    fallSilent() {
      isSilent = true;
      for (const link of links) link.isSilent = true;
    },
    /** As the successor after a failover does. */
    answerNewConnections: () => void (isSilent = false),
    close() {
      server.close();
      for (const { sockets } of links) sockets.forEach(socket => socket.destroy());
    },
  };
}
