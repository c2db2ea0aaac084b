import fc from 'fast-check';
import { keepOrder, NOTHING_SHOWN } from './heldOrder';

const row = (id, rank) => ({ id: String(id), rank });
const ids = order => order.shown.map(({ id }) => Number(id));
const sorted = rows => rows.toSorted((a, b) => b.rank - a.rank || b.id - a.id);

test('a row that would go above another is held back, and one from a later page is not', () => {
  const order = keepOrder(keepOrder(NOTHING_SHOWN, [row(2, 20), row(1, 10)]), [
    row(4, 40),
    row(1, 30),
    row(2, 20),
    row(3, 5),
  ]);
  expect([ids(order), order.heldBack, order.shown[1].rank]).toEqual([[2, 1, 3], 1, 30]);
});

test('a row that has left the pages that were read stays, and is missed', () => {
  expect(keepOrder(keepOrder(NOTHING_SHOWN, [row(2, 20), row(1, 10)]), [row(1, 10)])).toMatchObject({
    shown: [row(2, 20), row(1, 10)],
    hasLostRow: true,
  });
});

test('whatever the server sends, no row moves or shows twice, and none is dropped uncounted', () => {
  const list = fc.uniqueArray(fc.tuple(fc.nat(12), fc.nat(5)), { selector: ([id]) => id });
  fc.assert(
    fc.property(fc.array(list), lists => {
      let order = NOTHING_SHOWN;
      for (const latest of lists.map(each => sorted(each.map(([id, rank]) => row(id, rank))))) {
        const before = ids(order);
        order = keepOrder(order, latest);
        expect(ids(order).slice(0, before.length)).toEqual(before);
        expect(new Set(ids(order)).size).toBe(order.shown.length);
        expect(latest.filter(each => !order.shown.includes(each))).toHaveLength(order.heldBack);
      }
    }),
    { seed: 1 },
  );
});
