// The built server in the test's own process, which spares each test the second that loading its code takes.
// Not for the demo, whose drawing would use the browsers' fonts.
import { createRequire } from 'node:module';
import pino from 'pino';
import { printingMarketplace, type PrintingMarketplace } from '#server/testing/process';

const built = (name: string) => createRequire(__filename)(`../../dist/server/${name}.js`);

export async function serveHere(dataDir: string) {
  let output = '';
  const write = (text: string) => void (output += text);
  const settings = built('settings').readSettings({ DATA_DIR: dataDir, PORT: '0' });
  const server = await built('serve').startServing(settings, pino({ level: 'warn' }, { write }), text =>
    write(`${text}\n`),
  );
  const market: PrintingMarketplace = printingMarketplace(server.address, () => output);
  return { ...market, stop: () => server.stop(0) };
}
