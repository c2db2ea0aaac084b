import { once } from 'node:events';
import fs from 'node:fs/promises';
import { Worker as Thread } from 'node:worker_threads';
import type SQLite from 'better-sqlite3';
import pLimit from 'p-limit';
const CHECKPOINT_AFTER_MS = 500;
/** SQLite's own threshold. A log that is shorter is not worth holding up writes for. */
const LONGEST_LOG_PAGES = 1_000;
/** How long the log's restart waits for another process's readers. */
const PATIENCE_MS = 50;

// Given as text, so that it runs the same from the build and from the source.
// The first write to a restarted log flushes its header, so that write is made here too.
const THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  const sqlite = new (require(workerData.library))(workerData.file, { timeout: workerData.timeout });
  sqlite.exec('pragma synchronous = full; pragma wal_autocheckpoint = 0; pragma journal_size_limit = 16777216');
  parentPort.on('message', mode => {
    if (mode === 'close') return sqlite.close(), parentPort.close();
    try {
      const [result] = sqlite.pragma('wal_checkpoint(' + mode + ')');
      if (mode !== 'passive' && !result.busy) sqlite.pragma('user_version = 0');
      parentPort.postMessage(result);
    } catch {
      parentPort.postMessage({ busy: 1, log: 0 });
    }
  });`;

interface Checkpoint {
  busy: number;
  /** Pages in the log. */
  log: number;
}

/**
 * Takes over SQLite's two waits for the disk, which on a busy disk last a tenth of a second and would stop every request.
 * A commit only writes the log, and its caller then awaits `flush`. Another thread copies the log into the database.
 */
export class BackgroundDisk {
  /** While the log is being restarted, which no write of ours may overtake. */
  isRestarting = false;
  private readonly file: string;
  private log: Promise<fs.FileHandle> | undefined;
  private flushing: Promise<unknown> = Promise.resolve();
  private nextFlush: Promise<void> | undefined;
  private thread: Thread | undefined;
  private timer: NodeJS.Timeout | undefined;
  private readonly inTurn = pLimit(1);

  constructor(sqlite: SQLite.Database) {
    this.file = sqlite.name;
    sqlite.exec('pragma synchronous = normal; pragma wal_autocheckpoint = 0');
  }

  /** Resolves once every commit so far would survive a power cut. Those that arrive during a flush share the next. */
  flush(): Promise<void> {
    return (this.nextFlush ??= this.flushing.then(() => {
      this.nextFlush = undefined;
      const flushed = (this.log ??= fs.open(`${this.file}-wal`, 'r+')).then(log => log.datasync());
      this.flushing = flushed.catch(() => {});
      return flushed;
    }));
  }

  noteWrite(): void {
    this.timer ??= setTimeout(() => void this.inTurn(() => this.shortenLog()), CHECKPOINT_AFTER_MS).unref();
  }

  /** Returns false while another process needs the log. */
  emptyLog(): Promise<boolean> {
    return this.inTurn(async () => (await this.restartLog('truncate')).busy === 0);
  }

  async close(): Promise<void> {
    clearTimeout(this.timer);
    await this.inTurn(async () => {
      this.thread?.postMessage('close');
      if (this.thread) await once(this.thread, 'exit');
      await (await this.log)?.close();
    });
  }

  private async shortenLog(): Promise<void> {
    this.timer = undefined;
    if ((await this.checkpoint('passive')).log > LONGEST_LOG_PAGES) await this.restartLog('restart');
  }

  private restartLog(mode: 'restart' | 'truncate'): Promise<Checkpoint> {
    this.isRestarting = true;
    return this.checkpoint(mode).finally(() => (this.isRestarting = false));
  }

  private async checkpoint(mode: string): Promise<Checkpoint> {
    const workerData = { library: require.resolve('better-sqlite3'), file: this.file, timeout: PATIENCE_MS };
    this.thread ??= new Thread(THREAD, { eval: true, workerData, resourceLimits: { maxYoungGenerationSizeMb: 1 } });
    this.thread.postMessage(mode);
    return (await once(this.thread, 'message'))[0] as Checkpoint;
  }
}
