import { LRUCache } from 'lru-cache';
import type { Bytes } from '#server/features/search/keptJson';
import type { Language } from '#src/utils/text/catalogues';
import { LANGUAGES } from '#src/utils/text/translator';

/** Cards as ready JSON, since reading and serialising them costs several times more than finding them. */
export class CardCache {
  private readonly cards: LRUCache<number, Bytes>;

  constructor(max: number) {
    this.cards = new LRUCache({ max });
  }

  get(id: number, language: Language): Bytes | undefined {
    return this.cards.get(keyOf(id, language));
  }

  set(id: number, language: Language, json: Bytes): void {
    this.cards.set(keyOf(id, language), json);
  }

  forget(id: number): void {
    for (const language of LANGUAGES) this.cards.delete(keyOf(id, language));
  }

  clear(): void {
    if (this.cards.size > 0) this.cards.clear();
  }
}

function keyOf(id: number, language: Language): number {
  return id * LANGUAGES.length + LANGUAGES.indexOf(language);
}
