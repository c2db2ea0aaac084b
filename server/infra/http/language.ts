import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';
import type { Settings } from '#server/settings';
import type { Language } from '#src/utils/text/catalogues';
import { LANGUAGES, translatorFor, type Translator } from '#src/utils/text/translator';

/** Few headers are in use, and reading one costs as much as a quick search. */
const chosen = new LRUCache<string, Language>({ max: 500 });

/** By `Accept-Language`. */
export function translatorOf(request: FastifyRequest, { defaultLanguage }: Settings): Translator {
  const key = `${defaultLanguage} ${request.headers['accept-language']}`;
  // The first wins where the header names none, or likes several equally.
  const language =
    chosen.get(key) ??
    (new Negotiator(request).language([defaultLanguage, ...LANGUAGES]) as Language | undefined) ??
    defaultLanguage;
  chosen.set(key, language);
  return translatorFor(language);
}
