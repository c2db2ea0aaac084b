import { z } from 'zod';
import { saying } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';

/** A character takes at most three. */
export const MOST_LIST_BYTES = 3 * LIMITS.pastedLength;

export const pastedList = z.object({
  text: z
    .string(saying('invalid.listText'))
    .max(LIMITS.pastedLength, saying('invalid.tooLong', { max: LIMITS.pastedLength }))
    // What is left of a file in another encoding, or of one that is no text.
    .refine(text => !text.includes('\ufffd') && !text.includes('\0'), saying('invalid.listEncoding')),
  /** How many rows there is room for. */
  limit: z
    .int(saying('invalid.numberRange', { min: 1, max: LIMITS.gamesOnShelf }))
    .min(1)
    .max(LIMITS.gamesOnShelf)
    .default(LIMITS.gamesOnShelf),
});

export function hasSeveralLines(text: string): boolean {
  return /[\r\n]/.test(text.trim());
}
