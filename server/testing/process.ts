// Runs the built command as an operator would.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { Caller, type Marketplace } from './client';
import { eventually, POSTCODES, scratchFolder, writeInto } from './fixtures';
import { settingsFor } from './rooms';

const CLI = path.join(__dirname, '../../dist/server/cli.js');

interface Launch {
  env?: Record<string, string>;
  /** A shell command to run first, such as `ulimit`. */
  prelude?: string;
}

interface Running {
  child: ChildProcess;
  output: () => string;
  /** The exit code, or null after a signal. */
  exited: Promise<number | null>;
}

/** Uses no service unless `env` names one. */
export function launch(dataDir: string, args: string[], { env, prelude }: Launch = {}): Running {
  const command = [process.execPath, CLI, ...args];
  const [program, ...rest] = prelude ? ['bash', '--norc', '-c', `${prelude}; exec "$@"`, 'bash', ...command] : command;
  // Nothing else is inherited, so a developer's own Mailgun or IGDB keys are never used.
  const { PATH, TZ, LC_ALL } = process.env;
  const child = spawn(program, rest, {
    env: { PATH, TZ, LC_ALL, DATA_DIR: dataDir, PORT: '0', LOG_LEVEL: 'warn', ...env } as NodeJS.ProcessEnv,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', text => (output += text));
  return { child, output: () => output, exited: once(child, 'close').then(([code]) => code as number | null) };
}

async function launchInRoom(dataDir: string, args: string[], options?: Launch): Promise<Running> {
  return launch(dataDir, args, { ...options, env: { ...(await settingsFor(dataDir)), ...options?.env } });
}

export async function runCli(
  dataDir: string,
  args: string[],
  options?: Launch,
): Promise<{ code: number | null; output: string }> {
  const { exited, output } = await launchInRoom(dataDir, args, options);
  return { code: await exited, output: output() };
}

export async function mustRun(dataDir: string, ...args: string[]): Promise<string> {
  const { code, output } = await runCli(dataDir, args);
  if (code !== 0) throw new Error(`${args.join(' ')} failed: ${output}`);
  return output;
}

/** A data folder, by default a new one, with towns, the starter catalogue and a few postcodes. */
export async function preparedFolder(folder: string = scratchFolder()): Promise<string> {
  const template = process.env.TEMPLATE_DATA_DIR;
  // Setting one up takes seconds, so a run of tests does it once.
  if (template && Object.keys(await settingsFor(folder)).length === 0) fs.cpSync(template, folder, { recursive: true });
  else await mustRun(folder, 'import', 'places', writeInto(folder, 'postcodes.txt', POSTCODES));
  return folder;
}

export interface PrintingMarketplace extends Marketplace {
  output: () => string;
}

/** A marketplace whose mail is read from what its server prints. */
export function printingMarketplace(url: string, output: () => string): PrintingMarketplace {
  const codesRead = new Map<string, number>();
  return {
    url,
    output,
    visitor: new Caller(url),
    codeFor: email =>
      eventually(() => {
        const codes = output()
          .split(`Mail to ${email}: `)
          .flatMap(text => /^\d{6}(?= is)/.exec(text) ?? []);
        if (codes.length === (codesRead.get(email) ?? 0)) return undefined;
        codesRead.set(email, codes.length);
        return codes.at(-1);
      }),
  };
}

export interface ServerProcess extends Marketplace, Running {
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export async function startServer(
  dataDir: string,
  { demo, ...options }: Launch & { demo?: boolean } = {},
): Promise<ServerProcess> {
  const running = await launchInRoom(dataDir, demo ? ['serve', '--demo'] : ['serve'], options);
  const { child, output, exited } = running;
  const url = await eventually(() => {
    if (child.exitCode !== null) throw new Error(`The server stopped: ${output()}`);
    return /running at (\S+)/.exec(output())?.[1];
  });

  return {
    ...running,
    ...printingMarketplace(url, output),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
