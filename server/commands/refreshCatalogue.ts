import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { readOpenState } from '#server/features/catalogue/open/openState';
import type { Job } from '#server/infra/jobs/job';
import { within } from '#server/infra/within';
import { DAY, HOUR } from '#src/utils/rules/core/time';

const FRESH_FOR = 7 * DAY;
const CLI = path.join(__dirname, `../cli${path.extname(__filename)}`);

/** Runs `import games --open` as an operator would. In a process of its own, it keeps no request waiting. */
export const refreshCatalogue: Job<object> = {
  name: 'refresh the open catalogue',
  lane: 'chores',
  // So often that a source which was down is soon tried again.
  every: 6 * HOUR,
  async run({ db, now, log, pause, settings }) {
    const state = await readOpenState(db);
    if (!state || now() < (state.finishedAt ?? 0) + FRESH_FOR) return 'skipped';
    const options = [...(state.withPictures ? ['--pictures'] : []), ...(settings.demo ? ['--demo'] : [])];
    const child = spawn(process.execPath, [...process.execArgv, CLI, 'import', 'games', '--open', ...options], {
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    let lastLines = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', text => (lastLines = (lastLines + text).slice(-600)));
    const ended = once(child, 'close');
    try {
      // The pause fails once the server stops. The import goes on where it was at the next start.
      while (!(await within(500, ended))) await pause();
    } finally {
      child.kill();
    }
    if (child.exitCode !== 0) log(`The open catalogue was not wholly refreshed: ${lastLines.trim()}`);
  },
};
