// Uploads wait on disk, not in memory.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import type { Job } from '#server/infra/jobs/job';
import { HOUR } from '#src/utils/rules/core/time';

/** Left to itself, the system writes gigabytes out at once, and every commit waits behind them. */
const MOST_UNFLUSHED_BYTES = 2 ** 20;
/** One write at a time for all uploads leaves the disk and Node's file threads to other requests. */
const inTurn = pLimit(1);

const spoolFolder = (dataDir: string): string => path.join(dataDir, 'uploads');

/** Writes the chunks into a file, which lasts as long as the work. */
export async function withSpool<Result>(
  dataDir: string,
  chunks: AsyncIterable<Buffer>,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  const name = path.join(spoolFolder(dataDir), `${Date.now()}-${randomUUID()}`);
  await fs.mkdir(spoolFolder(dataDir), { recursive: true, mode: 0o700 });
  const file = await fs.open(name, 'wx', 0o600);
  try {
    let unflushed = 0;
    for await (const chunk of chunks) {
      await inTurn(async () => {
        await file.appendFile(chunk);
        unflushed += chunk.length;
        if (unflushed < MOST_UNFLUSHED_BYTES) return;
        unflushed = 0;
        await file.datasync();
      });
    }
    return await work(name);
  } finally {
    await file.close();
    await fs.rm(name, { force: true });
  }
}

/** A crash leaves its uploads behind, as they were sent. Newer ones may be another process's. */
export const clearStaleUploads: Job<object> = {
  name: 'clear stale uploads',
  lane: 'chores',
  every: HOUR,
  inEachProcess: true,
  async run({ settings, now }) {
    const folder = spoolFolder(settings.dataDir);
    await fs.mkdir(folder, { recursive: true, mode: 0o700 });
    for (const name of await fs.readdir(folder))
      if (parseInt(name) < now() - HOUR) await fs.rm(path.join(folder, name), { force: true });
  },
};
