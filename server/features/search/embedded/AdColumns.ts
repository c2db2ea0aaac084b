import type { AdKey } from '#server/features/search/adKeys';
import { copiedInto, roomFor } from '#server/features/search/columns';
/** The columns that lists of ads are sorted by. */
export type Order = 'age' | 'price';

const COLUMN_OF = {
  age: 'age',
  price: 'price',
  platformId: 'traits',
  methods: 'traits',
  condition: 'kind',
  region: 'kind',
  ageRating: 'kind',
  gameId: 'game',
  edition: 'edition',
  location: 'spot',
  sellerId: 'seller',
} as const satisfies Record<AdKey, keyof AdColumns>;

/** What search needs of each active ad, in flat arrays indexed by the ad's id. */
export class AdColumns {
  age = new Float64Array(0);
  price = new Int32Array(0);
  /** The platform's number above the methods' bits; 0 for an ad that is not listed. */
  traits = new Uint16Array(0);
  kind = new Uint8Array(0);
  game = new Int32Array(0);
  /** 0 for none. */
  edition = new Int32Array(0);
  spot = new Int32Array(0);
  seller = new Int32Array(0);

  makeRoomFor(id: number): void {
    if (id < this.age.length) return;
    const length = roomFor(id);
    for (const name of new Set(Object.values(COLUMN_OF))) {
      const Column = this[name].constructor as Int32ArrayConstructor;
      (this[name] as Int32Array) = copiedInto(new Column(length), this[name] as Int32Array);
    }
  }
}
