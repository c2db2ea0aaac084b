import * as z from 'zod';
import { platformField, saying, textField } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanLine } from '#src/utils/rules/core/text';

/** A game that a member lists although the picker did not find it. */
export const newGame = z.object({
  title: textField(LIMITS.titleLength, cleanLine).min(1, saying('invalid.title')),
  platformId: platformField,
});
