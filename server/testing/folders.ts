import fs from 'node:fs';
import { scratchFolder } from './fixtures';
import { preparedFolder, type ServerProcess, startServer } from './process';
import { giveRoom, giveRoomIfEmpty, removeFolder } from './rooms';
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

/** Data folders and server processes for a Jest file, all gone after each test. They use services unless `embedded`. */
export function foldersForEachTest({ embedded = false } = {}): Folders {
  const folders: string[] = [];
  const servers: ServerProcess[] = [];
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
    async serve(...options) {
      const server = await startServer(...options);
      servers.push(server);
      return server;
    },
  };
}
