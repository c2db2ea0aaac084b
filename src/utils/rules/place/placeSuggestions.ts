import * as z from 'zod';
import { placeView } from './placeViews';

export const placeSuggestionsView = z.object({
  items: z.array(placeView),
  nextCursor: z.null(),
  /** The item to take when none is picked. Null where the text is unfinished, or fits places of like size. */
  meantId: z.string().nullable(),
});
export type PlaceSuggestions = z.output<typeof placeSuggestionsView>;
