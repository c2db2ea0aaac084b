import { copiedInto, roomFor } from '#server/features/search/columns';
/** The columns that lists of ads are sorted by. */
export type Order = 'age' | 'price';

/** What search needs of each active ad, in flat arrays indexed by the ad's id. */
export class AdColumns {
  age = new Float64Array(0);
  price = new Int32Array(0);
  /** The platform's number above the methods' bits; 0 for an ad that is not listed. */
  traits = new Uint16Array(0);
  game = new Int32Array(0);
  /** 0 for none. */
  edition = new Int32Array(0);
  spot = new Int32Array(0);
  seller = new Int32Array(0);

  makeRoomFor(id: number): void {
    if (id < this.age.length) return;
    const length = roomFor(id);
    this.age = copiedInto(new Float64Array(length), this.age);
    this.traits = copiedInto(new Uint16Array(length), this.traits);
    for (const name of ['price', 'game', 'edition', 'spot', 'seller'] as const)
      this[name] = copiedInto(new Int32Array(length), this[name]);
  }
}
