import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

/** Left to itself, the system writes gigabytes out at once, and every commit waits behind them. */
const MOST_UNFLUSHED_BYTES = 2 ** 20;

export interface Spool {
  append: (chunk: Buffer) => Promise<void>;
  /** Returns the part of the buffer that it filled. */
  readInto: (buffer: Buffer) => Promise<Buffer>;
}

/** Keeps bytes on disk while they wait. The file has no name, so not even a crash leaves it behind. */
export async function withSpool<Result>(folder: string, work: (spool: Spool) => Promise<Result>): Promise<Result> {
  const name = path.join(folder, `.spool-${randomUUID()}`);
  const file = await fs.open(name, 'wx+', 0o600);
  let unflushed = 0;
  try {
    await fs.unlink(name);
    return await work({
      async append(chunk) {
        await file.appendFile(chunk);
        unflushed += chunk.length;
        if (unflushed < MOST_UNFLUSHED_BYTES) return;
        unflushed = 0;
        await file.datasync();
      },
      readInto: async buffer => buffer.subarray(0, (await file.read(buffer, 0, buffer.length, 0)).bytesRead),
    });
  } finally {
    await file.close();
  }
}
