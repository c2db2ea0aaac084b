// `npm run dev`: Vite on PORT, in front of a demo server that restarts when its source changes.
import { spawn } from 'node:child_process';
import type { IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { createServer } from 'vite';

const HOST = '127.0.0.1';
/** Vite keeps its files under this path, so all else but the pages can go to the server without a list of routes. */
const BASE = '/@web/';
const PAGE_PATHS_FILE = fileURLToPath(new URL('../src/utils/rules/core/pagePaths.ts', import.meta.url));

async function isPage({ method, url = '' }: IncomingMessage): Promise<boolean> {
  // Loaded through Vite, so that a new page opens without a restart.
  const pages: string[] = Object.values((await vite.ssrLoadModule(PAGE_PATHS_FILE)).PAGE_PATHS);
  return method === 'GET' && pages.some(page => new RegExp(`^${page.replace(/:\w+/g, '[^/?]+')}(\\?|$)`).test(url));
}

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const wantedPort = Number(process.env.PORT?.trim() || 3000);
if (!Number.isInteger(wantedPort) || wantedPort < 0 || wantedPort > 65535)
  fail('PORT must be a whole number from 0 to 65535');
const port = wantedPort || (await getPort({ host: HOST }));
const apiPort = await getPort({ host: HOST, exclude: [port] });
const address = `http://${HOST}:${port}`;
const apiAddress = `http://${HOST}:${apiPort}`;

const vite = await createServer({
  configFile: 'web/vite.dev.config.mts',
  base: BASE,
  server: {
    host: HOST,
    port,
    strictPort: true,
    proxy: {
      [`^(?!${BASE})`]: {
        target: apiAddress,
        bypass: async request => ((await isPage(request)) ? `${BASE}index.html` : undefined),
      },
    },
  },
});
await vite.listen().catch((error: Error) => fail(`${error.message}. Set PORT to another one`));

const tsx = fileURLToPath(import.meta.resolve('tsx/cli'));
const server = spawn(process.execPath, [tsx, 'watch', '--clear-screen=false', 'server/cli.ts', 'serve', '--demo'], {
  env: { ...process.env, HOST, PORT: String(apiPort), PUBLIC_URL: address },
  stdio: ['ignore', 'pipe', 'inherit'],
  // Out of reach of the terminal's Ctrl-C: at a second signal, tsx kills the server instead of letting it finish.
  detached: true,
  windowsHide: true,
});
// The server greets with its own port, where there is no web app to open.
createInterface(server.stdout).on('line', line => console.log(line.replace(apiAddress, address)));

for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => server.killed || server.kill());
server.on('close', () => void vite.close().then(() => process.exit()));
