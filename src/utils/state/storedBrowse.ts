import * as z from 'zod';
import { cardView } from '../rules/views';
import type { BrowseState } from './browse';
import type { Format } from './deviceStorage';

/** The parts of Browse's state that outlast a restart, each under its own key. */
export const STORED_BROWSE: { [Key in keyof BrowseState]?: Format<BrowseState[Key]> } = {
  location: { schema: z.object({ lat: z.number(), lng: z.number(), label: z.string() }) },
  cachedPage: { schema: z.array(cardView) },
};
