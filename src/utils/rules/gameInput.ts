import * as z from 'zod';
import { platformField, textField } from './fields';
import { LIMITS } from './limits';
import { cleanLine, visibleLength } from './text';

/** A game that a member lists although the picker did not find it. */
export const newGame = z.object({
  title: textField(LIMITS.titleLength, cleanLine).refine(title => visibleLength(title) > 0, 'Enter the title'),
  platformId: platformField,
});
