import { setTimeout as sleep } from 'node:timers/promises';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { signUp } from '#server/testing/client';
import { listen } from '#server/testing/eventStream';
import { eventually } from '#server/testing/fixtures';
import { ask, write } from '#server/testing/messages';
import { twoProcessesForFile } from '#server/testing/twoProcesses';

const start = twoProcessesForFile();
let market, ana, ben, conversationId;
const streams = [];

beforeEach(async () => {
  market = await start();
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  ({ conversationId } = await ask(ben, await ana.publish()));
});
afterEach(() => {
  streams.splice(0).forEach(stream => stream.close());
  return market.close();
});

async function open(member, afterId?) {
  const stream = await listen(member, afterId);
  streams.push(stream);
  return stream;
}

const messageIds = stream => stream.events.map(event => event.messageId);

test('streams at two processes get each of the member’s events once, and nobody else’s', async () => {
  const [one, other, stranger] = [await open(ana), await open(ana), await open(await signUp(market, 'Cleo'))];
  const sent = [await write(ben, conversationId), await write(ana, conversationId), await write(ben, conversationId)];
  await eventually(() => one.events.length + other.events.length >= 6);
  for (const { events } of [one, other])
    expect(events).toMatchObject(
      sent.map(({ id }, index) => ({ kind: 'message', conversationId, messageId: id, isMine: index === 1 })),
    );
  expect(stranger.events).toEqual([]);
});

test('a stream that is cut again and again during writes loses and repeats nothing', async () => {
  let stream = await open(ana);
  const [sent, got] = [[], []];
  let isWriting = true;
  const writing = (async () => {
    for (let count = 0; count < 3 * ROWS_PER_STEP; count++) sent.push((await write(ben, conversationId)).id);
    isWriting = false;
  })();
  for (let round = 0; isWriting; round++) {
    await sleep((round * 37) % 90);
    stream.close();
    await eventually(() => stream.hasEnded);
    got.push(...messageIds(stream));
    stream = await open(ana, stream.lastId);
  }
  await writing;
  await eventually(() => got.length + stream.events.length >= sent.length);
  expect([...got, ...messageIds(stream)]).toEqual(sent);

  const whole = await open(ana, '0');
  await eventually(() => whole.events.length > sent.length);
  expect(messageIds(whole).slice(1)).toEqual(sent);
});

test('it ends with its session, and gets nothing after that', async () => {
  const [stream, otherDevice] = [await open(ana), await signUp(market, 'Ana')];
  await otherDevice.ok('DELETE', '/me/sessions');
  await write(ben, conversationId);
  await eventually(() => stream.hasEnded);
  expect(stream.events).toEqual([]);
});

test('a member has ten streams at each process, and one that is closed makes room', async () => {
  const statuses = [];
  for (let count = 0; count < 22; count++) statuses.push((await open(ana)).status);
  expect(statuses).toEqual([...Array(20).fill(200), 429, 429]);
  streams[0].close();
  await eventually(async () => (await open(ana)).status === 200);
});
