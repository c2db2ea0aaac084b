// Looks at a database file that is not ours to change. Even a read-only connection can leave files beside it.
import { spawnSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';

const logOf = (file: string): string => `${file}-wal`;

// It ends by a signal, since closing the connection would move the log into the file.
const TRY_TO_LOCK = `
  const [library, file] = process.argv.slice(1);
  try {
    globalThis.sqlite = new (require(library))(file, { timeout: 0 });
    sqlite.exec('pragma locking_mode = exclusive; select 1 from sqlite_schema');
  } catch (error) {
    require('node:fs').writeSync(1, String(error.code));
  }
  process.kill(process.pid, 'SIGKILL');`;

/** A log means an open connection or a crash, and only the lock tells which. */
export function isOpenElsewhere(file: string): boolean {
  if (!existsSync(logOf(file))) return false;
  const { stdout } = spawnSync(process.execPath, ['-e', TRY_TO_LOCK, require.resolve('better-sqlite3'), file]);
  return String(stdout).startsWith('SQLITE_BUSY');
}

/** Differs after any write. */
export function writeStamp(file: string): string {
  const stats = [file, logOf(file)].map(name => statSync(name, { throwIfNoEntry: false }));
  return stats.map(stat => (stat?.size ? `${stat.size} ${stat.mtimeMs}` : '')).join();
}

/** The copy is sound only if `writeStamp` is the same before and after. */
export async function copyDatabaseFiles(file: string, target: string): Promise<void> {
  for (const [from, to] of [
    [file, target],
    [logOf(file), logOf(target)],
  ]) {
    if (!existsSync(from)) continue;
    await fs.copyFile(from, to);
    await fs.chmod(to, 0o600);
  }
}
