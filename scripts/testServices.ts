// Runs the tests on real services. Arguments other than --no-kills go to Jest, and leave out the browser.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  allStarted,
  installOpenSearch,
  installPostgres,
  type Service,
  settingsOf,
  startOpenSearch,
  startPostgres,
  startSeaweed,
  stopAll,
} from './services';

const STARTERS: Record<string, () => Promise<Service>> = {
  TEST_DATABASE_URL: () => startPostgres({ fsync: false }),
  TEST_BONSAI_URL: startOpenSearch,
  TEST_S3_URL: startSeaweed,
};

const OUTPUT = 'test-results/services';

async function run(program: string, args: string[], env: NodeJS.ProcessEnv): Promise<number> {
  const [code] = await once(
    spawn(process.execPath, [require.resolve(program), ...args], { env, stdio: 'inherit' }),
    'exit',
  );
  return (code as number | null) ?? 1;
}

async function main(args: string[]): Promise<number> {
  const withKills = !args.includes('--no-kills');
  // Here, so that the tests that start their own do not install side by side.
  if (withKills) for (const install of [installPostgres, installOpenSearch]) install();

  const missing = Object.keys(STARTERS).filter(name => !process.env[name]);
  const services = await allStarted(missing.map(name => STARTERS[name]()));
  try {
    const addresses = Object.entries(settingsOf(services)).map(([name, value]) => [`TEST_${name}`, value]);
    const jestArgs = args.filter(arg => arg !== '--no-kills');
    const env: NodeJS.ProcessEnv = {
      ...process.env,
      ...Object.fromEntries(addresses),
      TEST_SERVICES: withKills ? 'all' : 'no-kills',
    };
    const runs = [run('jest/bin/jest', jestArgs, env)];
    // The browser's one test that needs a service. Its server keeps the embedded database.
    const searchOnly = { ...process.env, TEST_BONSAI_URL: env.TEST_BONSAI_URL };
    if (jestArgs.length === 0)
      runs.push(run('@playwright/test/cli', ['test', '-c', 'e2e', '--output', OUTPUT], searchOnly));
    return Math.max(...(await Promise.all(runs)));
  } finally {
    await stopAll(services);
  }
}

main(process.argv.slice(2)).then(
  code => (process.exitCode = code),
  (error: Error) => {
    console.error(error.message, error.cause ?? '');
    process.exitCode = 1;
  },
);
