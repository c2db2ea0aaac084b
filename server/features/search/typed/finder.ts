import type { Reading } from './reading';
import type { Speller } from './Speller';
import type { Terms, Vocabulary } from './terms';

/** What understanding needs of an index. */
export interface Finder<Found> {
  vocabulary: Vocabulary;
  speller: Pick<Speller, 'near' | 'nearStart'>;
  /** Null if the reading fits no game. */
  find: (reading: Reading) => Found | null;
  termsOfBest: (found: Found) => Terms;
}
