// Installs the services' programs from conda-forge, once.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const IS_ROOT = process.getuid?.() === 0;

const NO_MICROMAMBA = `micromamba is not on PATH. It installs PostgreSQL, OpenSearch and SeaweedFS for the tests.
Get it with your package manager (such as "brew install micromamba"), or from https://mamba.readthedocs.io.
Or name services of your own in TEST_DATABASE_URL, TEST_BONSAI_URL and TEST_S3_URL (with TEST_S3_ACCESS_KEY_ID and
TEST_S3_SECRET_ACCESS_KEY), and run "npm run test:services -- --no-kills", which leaves out the tests that start
services to kill them.`;

function cacheFolder(): string {
  if (process.env.SERVICES_CACHE) return path.resolve(process.env.SERVICES_CACHE);
  // Root runs the programs as another user, who may be able to enter neither root's home nor the checkout.
  const caches = IS_ROOT ? '/var/cache' : process.env.XDG_CACHE_HOME || path.join(os.homedir(), '.cache');
  return path.join(caches, 'game-classifieds');
}

/** The folder that holds these packages, such as `postgresql=18`. */
export function install(packages: string[]): string {
  const prefix = path.join(cacheFolder(), packages.join('_').replaceAll('=', '-'));
  const finished = path.join(prefix, 'installed');
  if (fs.existsSync(finished)) return prefix;
  if (spawnSync('micromamba', ['--version']).error) throw new Error(NO_MICROMAMBA);

  console.error(`Installing ${packages.join(' and ')} from conda-forge in ${prefix}`);
  const downloads = `${prefix}.downloads`;
  fs.rmSync(prefix, { recursive: true, force: true });
  const create = ['create', '--yes', '--quiet', '--root-prefix', downloads, '--prefix', prefix];
  const channel = ['--override-channels', '--channel', 'conda-forge'];
  const { status } = spawnSync('sh', ['-c', 'umask 022; micromamba "$@"', 'sh', ...create, ...channel, ...packages], {
    stdio: ['ignore', 2, 2],
  });
  fs.rmSync(downloads, { recursive: true, force: true });
  if (status !== 0) throw new Error(`micromamba could not install ${packages.join(' and ')}`);
  fs.writeFileSync(finished, '');
  return prefix;
}
