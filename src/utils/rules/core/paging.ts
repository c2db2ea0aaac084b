import * as z from 'zod';
import { saying } from './fields';

export const PAGE_SIZE = 24;

/** A keyset cursor: the sort value and the id of the last item seen. */
export interface Cursor {
  key: number;
  id: number;
}

export function cursorText({ key, id }: Cursor): string {
  return `${key}_${id}`;
}

const BAD_CURSOR = saying('invalid.cursor');
export const cursorField = z
  .string(BAD_CURSOR)
  .regex(/^\d{1,15}_\d{1,10}$/, BAD_CURSOR)
  .transform((text): Cursor => {
    const [key, id] = text.split('_').map(Number);
    return { key, id };
  })
  .optional();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageView<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
