import { type ChildProcess, execFileSync, spawn, type SpawnOptions, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { IS_ROOT } from './install';

/** PostgreSQL and OpenSearch refuse to run as root. */
const NOBODY = 65534;
const USER: SpawnOptions = IS_ROOT ? { uid: NOBODY, gid: NOBODY } : {};

// Its input names the running program, and ends when this process does, however that comes about.
const JANITOR = `
  trap '' HUP INT TERM
  while read -r line; do pid=$line; done
  if [ -n "$pid" ] && kill "-$1" "$pid"; then
    for wait in $(seq 100); do kill -0 "$pid" || break; sleep 0.1; done
  fi
  shift; rm -rf "$@"`;

export interface Command {
  program: string;
  args: string[];
  env?: Record<string, string>;
}

function childrenOf(pid: number): string[] {
  const listed = `/proc/${pid}/task/${pid}/children`;
  const pids = fs.existsSync(listed)
    ? fs.readFileSync(listed, 'utf8')
    : execFileSync('sh', ['-c', `pgrep -P ${pid} || true`], { encoding: 'utf8' });
  return pids.match(/\d+/g) ?? [];
}

function holdsMemory(pid: string): boolean {
  return Number(spawnSync('ps', ['-o', 'rss=', '-p', pid], { encoding: 'utf8' }).stdout) > 0;
}

/** A scratch folder with one program at a time running in it. Neither outlives this process. */
export class Sandbox {
  // /tmp is often in memory, where fsync costs nothing.
  readonly folder: string = fs.mkdtempSync('/var/tmp/game-classifieds-');
  private readonly janitor: ChildProcess;
  private readonly removed: Promise<unknown>;
  private child: ChildProcess | null = null;

  /** `signal` makes the program end at once, and `litter` is what it writes outside the folder. */
  constructor(signal: 'KILL' | 'QUIT', litter: string[] = []) {
    this.janitor = spawn('sh', ['-c', JANITOR, 'sh', signal, this.folder, ...litter], {
      detached: true,
      stdio: ['pipe', 'ignore', 'ignore'],
    });
    this.removed = once(this.janitor, 'exit');
    this.handOver(this.folder);
  }

  get isRunning(): boolean {
    return this.child !== null;
  }

  /** The end of what the programs have printed. */
  get output(): string {
    return fs.readFileSync(path.join(this.folder, 'output.log'), 'utf8').slice(-4000);
  }

  write(name: string, content: string): string {
    const file = path.join(this.folder, name);
    fs.writeFileSync(file, content);
    this.handOver(file);
    return file;
  }

  /** Resolves with the exit code. */
  async run({ program, args, env }: Command): Promise<number | null> {
    const log = fs.openSync(path.join(this.folder, 'output.log'), 'a');
    const child = spawn(program, args, {
      ...USER,
      cwd: this.folder,
      env: { PATH: '/usr/bin:/bin', HOME: this.folder, TMPDIR: this.folder, ...env },
      detached: true,
      stdio: ['ignore', log, log],
    });
    fs.closeSync(log);
    this.watch(child);
    const [code] = await once(child, 'exit').finally(() => this.watch(null));
    return code as number | null;
  }

  /** Sends SIGKILL to the program and to the processes that it started. */
  async kill(): Promise<void> {
    const { child } = this;
    if (!child?.pid) return;
    const exited = once(child, 'exit');
    // Frozen, it neither starts another nor notices that one has died.
    child.kill('SIGSTOP');
    // Through the shell's kill, which bears a child that ended just before the freeze.
    const children = childrenOf(child.pid);
    spawnSync('sh', ['-c', 'kill -KILL "$@"', 'sh', ...children]);
    child.kill('SIGKILL');
    await exited;
    // PostgreSQL does not start while one of them still holds its shared memory.
    while (children.some(holdsMemory)) await sleep(10);
  }

  async remove(): Promise<void> {
    this.janitor.stdin?.end();
    await this.removed;
  }

  private watch(child: ChildProcess | null): void {
    this.child = child;
    if (this.janitor.stdin?.writable) this.janitor.stdin.write(`${child?.pid ?? ''}\n`);
  }

  private handOver(file: string): void {
    if (IS_ROOT) fs.chownSync(file, NOBODY, NOBODY);
  }
}
