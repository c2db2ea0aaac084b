import type { Bytes } from '#server/features/search/engine';
import type { Language } from '#src/utils/text/catalogues';
import { LANGUAGES } from '#src/utils/text/translator';

/** About half a card, so that few of those in the ring share a slot. */
const BYTES_PER_SLOT = 128;

/**
 * Cards as ready JSON, since reading and serialising them costs several times more than finding them.
 * They lie in a ring of bytes, where the garbage collector need not visit them, and new ones overwrite the oldest.
 */
export class CardCache {
  private readonly ring: Buffer;
  /** Counted through all rounds of the ring, as `starts` are. */
  private written = 0;
  private readonly keys: Float64Array;
  private readonly starts: Float64Array;
  private readonly lengths: Uint16Array;

  constructor(bytes: number) {
    const slots = Math.ceil(bytes / BYTES_PER_SLOT) | 1;
    this.ring = Buffer.allocUnsafeSlow(bytes);
    [this.keys, this.starts, this.lengths] = [new Float64Array(slots), new Float64Array(slots), new Uint16Array(slots)];
  }

  get(id: number, language: Language): Bytes | undefined {
    const key = keyOf(id, language);
    const slot = key % this.keys.length;
    if (this.keys[slot] !== key || this.starts[slot] < this.written - this.ring.length) return undefined;
    const start = this.starts[slot] % this.ring.length;
    return this.ring.toString('latin1', start, start + this.lengths[slot]);
  }

  set(id: number, language: Language, json: Bytes): void {
    const key = keyOf(id, language);
    const slot = key % this.keys.length;
    const room = this.ring.length - (this.written % this.ring.length);
    if (json.length > room) this.written += room;
    this.keys[slot] = key;
    this.starts[slot] = this.written;
    this.lengths[slot] = json.length;
    this.written += this.ring.write(json, this.written % this.ring.length, 'latin1');
  }

  forget(id: number): void {
    for (const language of LANGUAGES) this.keys[keyOf(id, language) % this.keys.length] = 0;
  }

  clear(): void {
    this.written += this.ring.length;
  }
}

function keyOf(id: number, language: Language): number {
  return id * LANGUAGES.length + LANGUAGES.indexOf(language);
}
