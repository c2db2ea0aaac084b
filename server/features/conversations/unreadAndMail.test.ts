import fc from 'fast-check';
import { signUp } from '#server/testing/client';
import { startInMemory } from '#server/testing/inMemory';
import { linksIn, read, write } from '#server/testing/messages';
import { LIMITS } from '#src/utils/rules/core/limits';
import { HOUR, MINUTE } from '#src/utils/rules/core/time';

const [OPEN_MS, READING_MS, LONGEST_RETRY_MS] = [6_000, 10_000, 5 * MINUTE];
const action = fc.record({
  kind: fc.constantFrom('write', 'write', 'write', 'write', 'read', 'wait', 'mail', 'mail', 'mail', 'outage'),
  which: fc.nat(11),
  ms: fc.constantFrom(2_000, 9_000, 20 * MINUTE, HOUR - 1, HOUR),
});

/** Each side of six conversations, five of them between the same two members, with what it should be told. */
async function readersOn(market) {
  const [ana, ben, cleo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
  const readers = [];
  for (const [seller, buyer] of [...Array(4).fill([ana, ben]), [ben, ana], [ana, cleo]]) {
    const { id } = await buyer.ok('PUT', `/ads/${(await seller.publish()).id}/conversation`);
    const start = { id, unread: 0, dueAt: null, readAt: -Infinity, mailedAt: -Infinity };
    readers.push({ ...start, member: seller, other: buyer }, { ...start, member: buyer, other: seller });
  }
  return readers;
}

test('whatever members write and read, counts are right, and mail is neither early, needless nor missed', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 90, maxLength: 90 }), async actions => {
      const market = await startInMemory();
      try {
        const readers = await readersOn(market);
        const { now, sendMail } = market.context;
        const sent = [];
        const isFlooded = ({ member, other }) =>
          sent.filter(mail => mail.member === member && mail.other === other && mail.at > now() - HOUR).length >=
          LIMITS.messageMailsFromOneMemberPerHour;

        async function checkMail() {
          for (const mail of await market.takeMail()) {
            const told = linksIn(mail).map(id =>
              readers.find(reader => reader.id === id && reader.member.user.email === mail.recipient),
            );
            expect(isFlooded(told[0])).toBe(false);
            for (const reader of told) {
              expect(reader.dueAt ?? Infinity).toBeLessThanOrEqual(now());
              Object.assign(reader, { dueAt: null, mailedAt: now() });
            }
            sent.push({ member: told[0].member, other: told[0].other, at: now() });
            seen.add(told.length > 1 ? 'shared' : 'single');
          }
          for (const reader of readers.filter(({ dueAt }) => dueAt !== null && dueAt <= now())) {
            expect(isFlooded(reader)).toBe(true);
            seen.add('held back');
          }
        }

        for (const { kind, which, ms } of actions) {
          const reader = readers[which];
          if (kind === 'write') {
            await write(reader.other, reader.id);
            reader.unread++;
            reader.dueAt ??= Math.max(
              reader.mailedAt + HOUR,
              now() + (now() - reader.readAt < OPEN_MS ? READING_MS : 0),
            );
          } else if (kind === 'read') {
            await read(reader.member, reader.id);
            Object.assign(reader, { unread: 0, dueAt: null, readAt: now() });
          } else if (kind === 'outage') {
            market.context.sendMail = () => Promise.reject(new Error('down'));
            await market.runJobs('mail');
            market.context.sendMail = sendMail;
            market.wait(LONGEST_RETRY_MS);
          } else if (kind === 'wait') market.wait(ms);
          else await checkMail();
          expect((await reader.member.get(`/conversations/${reader.id}`)).unread).toBe(reader.unread);
        }

        market.wait(HOUR);
        await checkMail();
        expect(readers.filter(reader => reader.dueAt !== null)).toEqual([]);
        for (const member of new Set(readers.map(reader => reader.member))) {
          const unread = readers.filter(reader => reader.member === member && reader.unread > 0);
          expect((await member.get('/me/inbox')).unread).toBe(unread.length);
        }
      } finally {
        await market.close();
      }
    }),
    { seed: 11, numRuns: 10, endOnFailure: true },
  );
  expect([...seen].sort()).toEqual(['held back', 'shared', 'single']);
});
