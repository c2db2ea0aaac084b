import fs from 'node:fs';
import { scratchFolder } from './fixtures';
import { preparedFolder, type ServerProcess, startServer } from './process';

interface Folders {
  empty: () => string;
  /** With towns, the starter catalogue and a few postcodes. */
  prepared: () => string;
  serve: typeof startServer;
}

/** Data folders and server processes for a Jest file, all gone after each test. */
export function foldersForEachTest(): Folders {
  const folders: string[] = [];
  const servers: ServerProcess[] = [];
  let template: string;
  beforeAll(async () => void (template = await preparedFolder()));
  afterAll(() => fs.rmSync(template, { recursive: true }));
  afterEach(async () => {
    await Promise.all(servers.splice(0).map(server => server.stop('SIGKILL')));
    for (const folder of folders.splice(0)) fs.rmSync(folder, { recursive: true });
  });

  const empty = (): string => folders[folders.push(scratchFolder()) - 1];
  return {
    empty,
    prepared() {
      const folder = empty();
      fs.cpSync(template, folder, { recursive: true });
      return folder;
    },
    async serve(...options) {
      const server = await startServer(...options);
      servers.push(server);
      return server;
    },
  };
}
