import { copiedInto, roomFor } from '#server/features/search/columns';

const SLAB_BYTES = 1024 * 1024;
/** Room for about 100,000 cards. */
const MOST_SLABS = 24;
const LENGTH_BYTES = 4;

/**
 * Cards as ready JSON, since reading and serialising them costs several times more than finding them.
 * They lie in a few slabs, where the garbage collector need not visit them. When all are full, it starts afresh.
 * No slab is written over, so bytes that were handed out stay as they are.
 */
export class CardCache {
  private slabs: DataView[] = [];
  private used = 0;
  /** By ad id, where its JSON starts, counted through all slabs; 0 if it is not here. */
  private starts = new Int32Array(0);

  get(id: number): Uint8Array | undefined {
    const start = this.starts[id];
    if (!start) return undefined;
    const slab = this.slabs[Math.floor(start / SLAB_BYTES)];
    const offset = start % SLAB_BYTES;
    return new Uint8Array(slab.buffer, offset, slab.getUint32(offset - LENGTH_BYTES));
  }

  set(id: number, json: Uint8Array): void {
    if (this.used + LENGTH_BYTES + json.length > this.slabs.length * SLAB_BYTES) this.addSlab();
    if (id >= this.starts.length) this.starts = copiedInto(new Int32Array(roomFor(id)), this.starts);
    const slab = this.slabs[this.slabs.length - 1];
    const offset = this.used % SLAB_BYTES;
    slab.setUint32(offset, json.length);
    new Uint8Array(slab.buffer).set(json, offset + LENGTH_BYTES);
    this.starts[id] = this.used + LENGTH_BYTES;
    this.used += LENGTH_BYTES + json.length;
  }

  forget(id: number): void {
    if (this.starts[id]) this.starts[id] = 0;
  }

  clear(): void {
    if (this.used > 0) this.starts.fill(0);
    this.slabs = [];
    this.used = 0;
  }

  private addSlab(): void {
    if (this.slabs.length === MOST_SLABS) this.clear();
    this.used = this.slabs.length * SLAB_BYTES;
    this.slabs.push(new DataView(new ArrayBuffer(SLAB_BYTES)));
  }
}
