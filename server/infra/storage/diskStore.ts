import fs from 'node:fs/promises';
import path from 'node:path';
import { codeOf } from '#server/infra/errors';
import type { FileStore } from './fileStore';

export function diskStore(root: string): FileStore {
  return {
    async put(key, bytes) {
      const file = path.join(root, key);
      const firstMade = await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
      await fs.writeFile(file, bytes, { flush: true, mode: 0o600 });
      const lastChanged = path.dirname(firstMade ?? file);
      for (let made = file; made !== lastChanged; made = path.dirname(made)) await syncFolder(path.dirname(made));
    },
    get: key =>
      fs.readFile(path.join(root, key)).catch((error: unknown) => {
        if (codeOf(error) === 'ENOENT') return null;
        throw error;
      }),
    remove: key => fs.rm(path.join(root, key), { force: true }),
  };
}

/** A new name is on disk only once its folder is. Windows cannot sync a folder, and has no need to. */
export async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}
