import type { Phrase } from '#src/utils/text/phrase';

export function unknownPlace(typed: string): Phrase {
  return /\d/.test(typed) ? 'invalid.unknownPostcode' : 'invalid.unknownTown';
}
