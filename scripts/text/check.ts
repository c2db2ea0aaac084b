// Part of `npm run check`: the languages agree with each other and with the source.
import fs from 'node:fs';
import { BUNDLED } from '#src/utils/text/catalogues';
import { findFaults } from './findFaults';

const files = ['src', 'server', 'scripts/text']
  .flatMap(folder => fs.readdirSync(folder, { recursive: true }).map(file => `${folder}/${file}`.replaceAll('\\', '/')))
  .filter(file => /\.tsx?$/.test(file) && !/\.test\.|\/testing\//.test(file));
const sources = Object.fromEntries(['App.tsx', ...files].map(file => [file, fs.readFileSync(file, 'utf8')]));

const faults = findFaults(BUNDLED, sources);
for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
