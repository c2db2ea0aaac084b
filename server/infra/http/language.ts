import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import type { Language } from '#src/utils/text/catalogues';
import { LANGUAGES, translatorFor, type Translator } from '#src/utils/text/translator';
import type { Settings } from '#server/settings';

/** By `Accept-Language`. */
export function translatorOf(request: FastifyRequest, { defaultLanguage }: Settings): Translator {
  // The first wins where the header names none, or likes several equally.
  const spoken = [defaultLanguage, ...LANGUAGES];
  return translatorFor((new Negotiator(request).language(spoken) as Language | undefined) ?? defaultLanguage);
}
