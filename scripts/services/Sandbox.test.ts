import { spawn, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { eventually } from '#server/testing/fixtures';
import { Sandbox } from './Sandbox';
import { startService } from './service';

test.each(['SIGINT', 'SIGKILL'])('a program and its folder go when their owner gets %s', async signal => {
  const script = `
    const sandbox = new (require(${JSON.stringify(require.resolve('./Sandbox'))}).Sandbox)('KILL');
    sandbox.run({ program: 'sleep', args: ['600'] });
    console.log(sandbox.folder, sandbox.child.pid);`;
  const owner = spawn(process.execPath, ['--require', 'tsx/cjs', '--eval', script], { detached: true });
  const [folder, pid] = (await eventually(() => owner.stdout.read())).toString().trim().split(' ');
  const isAlive = () => spawnSync('sh', ['-c', `kill -0 ${pid}`]).status === 0;
  expect([fs.existsSync(folder), isAlive()]).toEqual([true, true]);

  // To the whole group, as a terminal does.
  process.kill(-owner.pid, signal);
  await eventually(() => !fs.existsSync(folder) && !isAlive());
});

test('a service that does not start is reported with its output, and leaves nothing', async () => {
  const sandbox = new Sandbox('KILL');
  const serve = { program: 'sh', args: ['-c', 'echo out of memory; exit 1'] };
  const probe = () => Promise.reject(new Error('no answer'));
  await expect(startService(sandbox, { name: 'Sample', env: {}, serve, probe })).rejects.toThrow(
    'Sample did not start:\nout of memory',
  );
  expect(fs.existsSync(sandbox.folder)).toBe(false);
});

test('without micromamba the command fails, and says what to do', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--require', 'tsx/cjs', require.resolve('../testServices')], {
    env: { PATH: '/nowhere', SERVICES_CACHE: '/nowhere' },
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringMatching(/micromamba is not on PATH[^]*TEST_DATABASE_URL/)]);
});
