import * as z from 'zod';
import { saying, textField } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanLine } from '#src/utils/rules/core/text';

export const ratingInput = z.object({
  positive: z.boolean(saying('invalid.verdict')),
  // One paragraph, so that no rating can push the others off a member's page.
  text: textField(LIMITS.ratingLength, cleanLine)
    .nullish()
    .transform(text => text ?? ''),
});
export type RatingInput = z.output<typeof ratingInput>;
