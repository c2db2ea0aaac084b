import fc from 'fast-check';
import { joinMessages, NO_MESSAGES, reachesKnown, withNewest } from './thread';

const PAGE = 3;
const steps = fc.array(fc.constantFrom('theirs', 'theirs', 'theirs', 'mine', 'poll', 'older'), { size: 'medium' });

test('however messages, polls and older pages interleave, a thread ends whole, in order and without repeats', () => {
  fc.assert(
    fc.property(steps, steps => {
      const all = [];
      const pageBefore = cursor => {
        const rest = all.filter(({ id }) => !cursor || Number(id) < Number(cursor));
        return { items: rest.slice(0, PAGE), nextCursor: rest.length > PAGE ? rest[PAGE - 1].id : null };
      };
      let thread = withNewest(NO_MESSAGES, pageBefore(null));
      let isFirst = true;
      const act = {
        theirs: () => all.unshift({ id: String(all.length + 1) }),
        mine() {
          act.theirs();
          thread = { ...thread, items: joinMessages(thread.items, [all[0]]) };
        },
        poll() {
          let newest = pageBefore(null);
          while (!isFirst && newest.nextCursor && !reachesKnown(newest.items, thread)) {
            const next = pageBefore(newest.nextCursor);
            newest = { ...next, items: [...newest.items, ...next.items] };
          }
          thread = withNewest(isFirst ? NO_MESSAGES : thread, newest);
          isFirst = false;
          expect(thread.items).toEqual(all.slice(0, thread.items.length));
        },
        older() {
          if (!thread.nextCursor) return;
          const { items, nextCursor } = pageBefore(thread.nextCursor);
          thread = { ...thread, items: joinMessages(thread.items, items), nextCursor };
        },
      };
      for (const step of [...steps, 'poll']) act[step]();
      while (thread.nextCursor) act.older();
      expect(thread.items).toEqual(all);
    }),
    { seed: 11, numRuns: 300 },
  );
});

test('a message sent while a poll was under way stays, and an erased one goes', () => {
  const [one, two, three] = ['1', '2', '3'].map(id => ({ id }));
  const known = { items: [three, two, one], nextCursor: null, wholeUpTo: 2 };
  expect(withNewest(known, { items: [one], nextCursor: null }).items).toEqual([three, one]);
});
