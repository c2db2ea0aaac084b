import fc from 'fast-check';
import { AdColumns } from './AdColumns';
import { AdList } from './AdList';

test('ads that arrive in batches of any size and order end up sorted', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(30), { maxLength: 60 }), { maxLength: 6 }), batches => {
      const columns = new AdColumns();
      const list = new AdList(columns, 'price');
      const ids = [];
      for (const prices of batches) {
        for (const price of prices) {
          const id = ids.push(ids.length + 1);
          columns.makeRoomFor(id);
          columns.price[id] = price;
          list.add(id);
        }
        const expected = ids.toSorted((a, b) => columns.price[b] - columns.price[a] || a - b);
        expect([...list.inOrder().subarray(0, list.size)]).toEqual(expected);
      }
    }),
    { seed: 14 },
  );
});
