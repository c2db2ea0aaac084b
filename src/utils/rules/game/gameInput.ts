import * as z from 'zod';
import { platformField, textField } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanLine, visibleLength } from '#src/utils/rules/core/text';

/** A game that a member lists although the picker did not find it. */
export const newGame = z.object({
  title: textField(LIMITS.titleLength, cleanLine).refine(title => visibleLength(title) > 0, 'Enter the title'),
  platformId: platformField,
});
