// For tests of marketplaces that change their stores, and so choose each one themselves.
import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { writeFact } from '#server/infra/db/facts';
import { DATABASE_FILE } from '#server/infra/db/open';
import { scratchFolder } from './fixtures';
import { type InMemoryMarketplace, startInMemory } from './inMemory';
import { type ServerProcess, startServer } from './process';
import { takeRoom } from './services';

type Env = Record<string, string>;
const SERVICES = ['DATABASE_URL', 'BONSAI_URL', 'S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

export function only(env: Env, prefix: 'DATABASE' | 'S3' | 'BONSAI'): Env {
  return Object.fromEntries(Object.entries(env).filter(([name]) => name.startsWith(prefix)));
}

/** Folders, rooms in the services and servers, all gone after each test. */
export function storesForEachTest() {
  const cleanUps: (() => unknown)[] = [];
  afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  });

  function newFolder(): string {
    const folder = scratchFolder();
    cleanUps.push(() => fs.rmSync(folder, { recursive: true }));
    return folder;
  }

  return {
    newFolder,
    afterTest: (cleanUp: () => unknown) => void cleanUps.push(cleanUp),
    async newRoom(): Promise<Env> {
      const room = await takeRoom();
      cleanUps.push(room.clear);
      return room.env;
    },
    async serve(folder: string, env: Env = {}): Promise<ServerProcess> {
      const server = await startServer(folder, { env });
      cleanUps.push(() => server.stop('SIGKILL'));
      return server;
    },
    /** An embedded folder with what the scene did. It lacks the world's towns, which take seconds to copy. */
    async usedFolder<Made>(scene: (market: InMemoryMarketplace) => Promise<Made>): Promise<[string, Made]> {
      const market = await startInMemory({ env: Object.fromEntries(SERVICES.map(name => [name, ''])) });
      try {
        const [made, folder] = [await scene(market), newFolder()];
        const { db, settings } = market.context;
        await db.schema.dropTable('unmovedPhotos').execute();
        for (const fact of ['starterData', 'filesUpgraded', 'catalogueUpgraded', 'placesRanked'] as const)
          await writeFact(db, fact, true);
        fs.cpSync(settings.dataDir, folder, { recursive: true });
        await sql`vacuum into ${path.join(folder, DATABASE_FILE)}`.execute(db);
        return [folder, made];
      } finally {
        await market.close();
      }
    },
  };
}
