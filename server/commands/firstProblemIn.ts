import type { ZodError } from 'zod';
import { phraseIn } from '#src/utils/rules/core/fields';
import { translatorFor } from '#src/utils/text/translator';

/** What a schema of the API refused, for an operator. */
export function firstProblemIn(error: ZodError): string {
  return translatorFor('en')(phraseIn(error.issues[0].message));
}
