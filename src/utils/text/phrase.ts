import type { Key, Params, ParamsOf, PlainKey } from './keys';

/** Something to say, before the reader's language is known. */
export type Phrase = PlainKey | { code: Key; params: Params };

export function phrase<K extends Key>(code: K, params: ParamsOf<K>): Phrase {
  return { code, params };
}

export function unfolded(said: Phrase): { code: Key; params: Params } {
  return typeof said === 'string' ? { code: said, params: {} } : said;
}
