import { startBonsaiProxy } from '#server/testing/bonsaiProxy';
import { signUp } from '#server/testing/client';
import { indexed } from '#server/testing/dataFolder';
import { startFakeService } from '#server/testing/fakeService';
import { eventually } from '#server/testing/fixtures';
import { foldersForEachTest } from '#server/testing/folders';
import { launch, runCli } from '#server/testing/process';
import { settingsFor } from '#server/testing/rooms';
import { ON_OPENSEARCH } from '#server/testing/services';

const { prepared, serve } = foldersForEachTest();
const withPassword = url => ({ env: { BONSAI_URL: url.replace('//', '//user:hunter2@') } });

test('without BONSAI_URL there is nothing to rebuild', async () => {
  const { code, output } = await runCli(prepared(), ['reindex'], { env: { BONSAI_URL: '' } });
  expect([code, output]).toEqual([1, expect.stringContaining('BONSAI_URL is not set')]);
});

test.each([
  ['a closed port', null],
  ['a wrong password', { status: 401, body: { message: 'Who are you?' } }],
  ['a web site', { body: '<p>Hello</p>', headers: { 'content-type': 'text/html' } }],
  ['another service', { body: { hello: true } }],
])('%s in BONSAI_URL stops the server, with the setting’s name and without its password', async (_what, reply) => {
  const service = await startFakeService(() => reply);
  if (!reply) service.close();
  const { code, output } = await runCli(prepared(), ['serve'], withPassword(service.url)).finally(service.close);
  expect([code, output.trim().split('\n')]).toEqual([1, [expect.stringContaining('BONSAI_URL')]]);
  expect(output).not.toContain('hunter2');
});

test('a command that does not search needs no OpenSearch', async () => {
  const service = await startFakeService(() => 'drop');
  const answer = await runCli(prepared(), ['games', 'hades'], withPassword(service.url)).finally(service.close);
  expect([answer.code, service.received]).toEqual([0, []]);
});

(ON_OPENSEARCH ? test : test.skip)('a killed “reindex” does no harm, and the next clears up after it', async () => {
  const folder = prepared();
  const market = await serve(folder);
  const ad = await (await signUp(market, 'Ana')).publish();
  await indexed(folder);
  const settings = await settingsFor(folder);
  const proxy = await startBonsaiProxy(settings.BONSAI_URL);
  const env = { ...settings, BONSAI_URL: proxy.url };
  try {
    proxy.trouble = ({ line }) => (line.includes('_aliases') ? 'hang' : undefined);
    const killed = launch(folder, ['reindex'], { env });
    await eventually(() => proxy.calls.some(({ line }) => line.includes('_aliases')));
    killed.child.kill('SIGKILL');
    await killed.exited;
    expect(await market.visitor.search('q=zelda')).toMatchObject([{ id: ad.id }]);

    proxy.trouble = () => undefined;
    expect(await runCli(folder, ['reindex'], { env })).toEqual({ code: 0, output: expect.stringContaining('rebuilt') });
    expect(await market.visitor.search('q=zelda')).toMatchObject([{ id: ad.id }]);
    const [abandoned, ...built] = proxy.calls.flatMap(({ line }) => /^PUT \/([\w-]+)/.exec(line)?.[1] ?? []);
    const ours = await fetch(`${settings.BONSAI_URL}/${abandoned.split('-games-')[0]}-*/_alias`);
    expect(Object.keys(await ours.json()).sort()).toEqual(built.sort());
    expect(proxy.forbidden).toEqual([]);
  } finally {
    proxy.close();
  }
});
