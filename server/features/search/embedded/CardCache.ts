import { copiedInto, roomFor } from '../columns';

/** Room for about 100,000 cards. */
const CAPACITY = 32 * 1024 * 1024;
const LENGTH_BYTES = 4;

/**
 * Cards as ready JSON, since reading and serialising them costs several times more than finding them.
 * They lie in one buffer, where the garbage collector need not visit them. When it is full, it starts afresh.
 */
export class CardCache {
  private readonly bytes = Buffer.allocUnsafeSlow(CAPACITY);
  private used = 0;
  /** By ad id, where its JSON starts; 0 if it is not here. */
  private starts = new Int32Array(0);

  get(id: number): string | undefined {
    const start = this.starts[id];
    return start
      ? this.bytes.toString('utf8', start, start + this.bytes.readUInt32LE(start - LENGTH_BYTES))
      : undefined;
  }

  set(id: number, json: string): void {
    const length = Buffer.byteLength(json);
    if (this.used + LENGTH_BYTES + length > CAPACITY) this.clear();
    if (id >= this.starts.length) this.starts = copiedInto(new Int32Array(roomFor(id)), this.starts);
    const start = this.bytes.writeUInt32LE(length, this.used);
    this.starts[id] = start;
    this.used = start + this.bytes.write(json, start);
  }

  forget(id: number): void {
    if (this.starts[id]) this.starts[id] = 0;
  }

  clear(): void {
    if (this.used > 0) this.starts.fill(0);
    this.used = 0;
  }
}
