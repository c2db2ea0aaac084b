import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

export interface Spool {
  append: (chunk: Buffer) => Promise<void>;
  read: () => Promise<Buffer>;
}

/** Keeps bytes on disk while they wait. The file has no name, so not even a crash leaves it behind. */
export async function withSpool<Result>(folder: string, work: (spool: Spool) => Promise<Result>): Promise<Result> {
  const name = path.join(folder, `.spool-${randomUUID()}`);
  const file = await fs.open(name, 'wx+', 0o600);
  try {
    await fs.unlink(name);
    return await work({
      append: chunk => file.appendFile(chunk),
      async read() {
        const bytes = Buffer.allocUnsafe((await file.stat()).size);
        return bytes.subarray(0, (await file.read(bytes, 0, bytes.length, 0)).bytesRead);
      },
    });
  } finally {
    await file.close();
  }
}
