import { corrections } from './corrections';
import type { Finder } from './finder';
import { parseQuery } from './query';
import { type Reading, readQuery } from './reading';

export interface Understood<Found> {
  reading: Reading;
  found: Found | null;
  /** The text that was read in place of a misspelt one. */
  corrected?: string;
}

/** Takes a text as it stands if any game fits it, and corrects its spelling only otherwise. */
export function understand<Found>(text: string, finder: Finder<Found>): Understood<Found> {
  const asTyped = readAsTyped(text, finder);
  if (asTyped.found) return asTyped;
  for (const corrected of corrections(asTyped.reading, finder)) {
    const understood = readAsTyped(corrected, finder);
    if (understood.found) return { ...understood, corrected };
  }
  return { reading: asTyped.reading, found: null };
}

function readAsTyped<Found>(text: string, { vocabulary, find }: Finder<Found>): Understood<Found> {
  const query = parseQuery(text);
  const strict = readQuery(query, vocabulary, false);
  const found = find(strict);
  if (found) return { reading: strict, found };
  const lenient = readQuery(query, vocabulary, true);
  const isOther = lenient.needed !== strict.needed || lenient.meanings.length !== strict.meanings.length;
  return { reading: lenient, found: isOther ? find(lenient) : null };
}
