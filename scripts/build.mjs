import fs from 'node:fs';
import path from 'node:path';
import { ROOT, run } from './run.mjs';

fs.rmSync(path.join(ROOT, 'dist'), { recursive: true, force: true });
run('npx --no -- tsc -p server');
fs.chmodSync(path.join(ROOT, 'dist/server/cli.js'), 0o755);
run('npx --no -- vite build --config web/vite.config.mts --logLevel warn');
