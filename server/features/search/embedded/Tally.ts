import { MOST_COUNTED } from '#server/features/search/adKeys';
import { Shortlist, START } from '#server/infra/db/Shortlist';

/** Takes a shortlist's place in a scan, and only counts. */
export class Tally extends Shortlist {
  readonly ids = new Set<number>();

  override offer(_key: number, id: number): void {
    if (this.ids.add(id).size > MOST_COUNTED) this.bar = START;
  }
}
