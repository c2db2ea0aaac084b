import { LIMITS } from '../../src/utils/rules/limits';
import { type Cursor, cursorText } from '../../src/utils/rules/searchInput';
import type { Page } from '../../src/utils/rules/views';

/** One more than a page: the extra item only shows that there is a next page. */
export const PAGE_PROBE = LIMITS.pageSize + 1;

export function splitPage<Item>(found: Item[], cursorOf: (item: Item) => Cursor): Page<Item> {
  const items = found.slice(0, LIMITS.pageSize);
  return { items, nextCursor: found.length > items.length ? cursorText(cursorOf(items[items.length - 1])) : null };
}

/** For lists that run from the highest id down. */
export function byId({ id }: { id: number }): Cursor {
  return { key: 0, id };
}
