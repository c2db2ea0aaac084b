import { type Cursor, cursorText, type Page, PAGE_SIZE } from '#src/utils/rules/core/paging';

/** One more than a page: the extra item only shows that there is a next page. */
export const PAGE_PROBE = PAGE_SIZE + 1;

export function splitPage<Item>(found: Item[], cursorOf: (item: Item) => Cursor): Page<Item> {
  const items = found.slice(0, PAGE_SIZE);
  return { items, nextCursor: found.length > items.length ? cursorText(cursorOf(items[items.length - 1])) : null };
}

/** For lists that run from the highest id down. */
export function byId({ id }: { id: number }): Cursor {
  return { key: 0, id };
}
