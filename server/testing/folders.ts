import fs from 'node:fs';
import path from 'node:path';
import { DATABASE_FILE } from '#server/infra/db/open';
import { inDatabase, indexed } from './dataFolder';
import { scratchFolder } from './fixtures';
import { preparedFolder, type ServerProcess, startServer } from './process';
import { giveRoom, giveRoomIfEmpty, leaveRoom, settingsFor } from './rooms';
import { removeIndexes } from './searchIndexes';
import { ON_OPENSEARCH, ON_POSTGRES, ON_S3, type Room, takeRoom } from './services';

interface Folders {
  empty: () => string;
  /** With towns, the starter catalogue and a few postcodes. */
  prepared: () => string;
  serve: typeof startServer;
}

/** For a test of the embedded file or the photo folder itself, which no service has a part in. */
export const testOfEmbedded = ON_POSTGRES || ON_OPENSEARCH || ON_S3 ? test.skip : test;

/** An empty data folder whose commands use the services that are named. `removeFolder` clears up after it. */
export function folderWithRoom(): string {
  const folder = scratchFolder();
  giveRoomIfEmpty(folder, takeRoom);
  return folder;
}

/** With all that it has in the services. Its servers must have stopped. */
export async function removeFolder(folder: string): Promise<void> {
  const { BONSAI_URL, DATABASE_URL } = await settingsFor(folder);
  try {
    if (BONSAI_URL && (DATABASE_URL || fs.existsSync(path.join(folder, DATABASE_FILE))))
      await inDatabase(folder, async db => {
        if ((await db.introspection.getTables()).some(({ name }) => name === 'facts'))
          await removeIndexes(db, BONSAI_URL);
      });
  } finally {
    fs.rmSync(folder, { recursive: true });
    await leaveRoom(folder);
  }
}

/** Data folders and server processes for a Jest file, all gone after each test. They use services unless `embedded`. */
export function foldersForEachTest({ embedded = false } = {}): Folders {
  const folders: string[] = [];
  const servers: ServerProcess[] = [];
  const firstIndexes = new Map<string, Promise<void>>();
  let template: string;
  let templateRoom: Room | undefined;
  beforeAll(async () => {
    template = scratchFolder();
    if (ON_POSTGRES && !embedded) {
      const { env, clear } = (templateRoom = await takeRoom());
      // Only the database, since only that is copied.
      giveRoom(template, async () => ({ env: { DATABASE_URL: env.DATABASE_URL }, clear }));
    }
    await preparedFolder(template);
  });
  afterAll(() => removeFolder(template));
  afterEach(async () => {
    await Promise.all(servers.splice(0).map(server => server.stop('SIGKILL')));
    await Promise.all(folders.splice(0).map(removeFolder));
  });

  const empty = (): string => folders[folders.push(embedded ? scratchFolder() : folderWithRoom()) - 1];
  return {
    empty,
    prepared() {
      const folder = empty();
      fs.cpSync(template, folder, { recursive: true });
      if (!embedded) giveRoom(folder, () => takeRoom(templateRoom));
      return folder;
    },
    async serve(folder, options) {
      const server = await startServer(folder, options);
      servers.push(server);
      // A new marketplace's search gives 503 until its indexes are built.
      if (!options?.demo && !options?.env?.BONSAI_URL) {
        if (!firstIndexes.has(folder)) firstIndexes.set(folder, indexed(folder));
        await firstIndexes.get(folder);
      }
      return server;
    },
  };
}
