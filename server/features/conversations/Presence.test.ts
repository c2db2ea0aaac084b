import { signUp } from '#server/testing/client';
import { eventually } from '#server/testing/fixtures';
import { ask, read, write } from '#server/testing/messages';
import { twoProcessesForFile } from '#server/testing/twoProcesses';

const start = twoProcessesForFile();
let market;
beforeEach(async () => void (market = await start()));
afterEach(() => market.close());

test('a reader who polls one process gets no mail for what is sent through the other, and few polls write', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const { conversationId: id } = await ask(ben, await ana.publish());
  const openNote = market.context.db
    .selectFrom('recentActivity')
    .select('endsAt')
    .where('endsAt', '<', market.context.now() + 600_000);

  // The processes take requests in turn, so one gets every poll and the other every message.
  await read(ana, id);
  const note = await eventually(() => openNote.executeTakeFirst());
  for (let poll = 0; poll < 15; poll++) {
    await write(ben, id);
    market.wait(1_500);
    expect(await market.takeMail()).toEqual([]);
    await read(ana, id);
  }
  expect(await openNote.execute()).toEqual([note]);
});
