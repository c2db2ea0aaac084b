import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cards } from './support/actions';
import { expect, test } from './support/test';

// The first start seeds the demo and bundles the libraries.
const FIRST_START = { timeout: 120_000 };

test('npm run dev serves the demo with hot reload at one address, until Ctrl-C', async ({ page, dataDir }) => {
  test.slow();
  // In a process group of its own, which a terminal signals as a whole.
  const dev = spawn('npm', ['run', 'dev'], { env: { ...process.env, PORT: '0', DATA_DIR: dataDir }, detached: true });
  const closed = once(dev, 'close');
  let output = '';
  for (const stream of [dev.stdout, dev.stderr]) stream.on('data', text => (output += text));
  let address;

  try {
    await expect.poll(() => output, FIRST_START).toContain('running at');
    [address] = /(?<=running at )\S+/.exec(output)!;
    const hotReload = page
      .waitForEvent('websocket', FIRST_START)
      .then(socket => socket.waitForEvent('framereceived', FIRST_START));
    await page.goto(address);
    expect(JSON.parse(String((await hotReload).payload))).toEqual({ type: 'connected' });
    await expect(cards(page).first()).toBeVisible(FIRST_START);

    // A page and an API route that share a prefix.
    expect(await (await fetch(`${address}/offers`)).text()).toContain('@react-refresh');
    expect((await fetch(`${address}/offers/1/accept`, { method: 'POST' })).status).toBe(401);
  } finally {
    if (dev.exitCode === null) process.kill(-dev.pid!, 'SIGINT');
    await closed;
  }
  await expect(fetch(address)).rejects.toThrow();
});
