// Makes both release bundles with Metro and compiles them with Hermes. No platform SDK is involved.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const HERMES_MAGIC = 'c61fbc03c103191f';
const COMPILER_FOLDERS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };

const hermesc = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  COMPILER_FOLDERS[process.platform] ?? 'linux64-bin',
  'hermesc',
);
const reactNative = path.join(path.dirname(require.resolve('react-native/package.json')), 'cli.js');
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-bundles-'));

try {
  for (const platform of ['ios', 'android']) {
    const bundle = path.join(folder, `${platform}.js`);
    const bytecode = path.join(folder, `${platform}.hbc`);
    execFileSync(process.execPath, [
      reactNative,
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--max-workers',
      '2',
      // As in a release build, which leaves that to Hermes.
      '--minify',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundle,
    ]);
    execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
    const bytes = fs.readFileSync(bytecode);
    if (bytes.toString('hex', 0, 8) !== HERMES_MAGIC) throw new Error(`The ${platform} output is not Hermes bytecode`);
    console.log(`${platform}: ${(bytes.length / 1e6).toFixed(1)} MB of Hermes bytecode`);
  }
} finally {
  fs.rmSync(folder, { recursive: true });
}
