import { type Area, distanceKey } from '#server/features/search/adKeys';
import type { Shortlist } from '#server/infra/db/Shortlist';
import { haversine, type Position, toPoint } from '#src/utils/rules/place/distance';
import type { AdColumns } from './AdColumns';
import { AdList } from './AdList';
import { Points } from './Points';
import { type Source, sourceOf } from './Source';

const CELL_DEGREES = 0.25;

interface Cell {
  number: number;
  spots: number[];
  ads: AdList;
}

/** Ads sit at the centres of places, so many share one spot. Spots are grouped into cells. */
export class Grid {
  readonly spots = new Points();
  private readonly adsAtSpot: AdList[] = [];
  private readonly cellOfSpot: Cell[] = [];
  private readonly spotsByName = new Map<string, number>();
  private readonly cells: Cell[] = [];
  private readonly centres = new Points();
  /** By cell, half the chord to its farthest spot. */
  private readonly reaches: number[] = [];
  private readonly cellsByName = new Map<string, Cell>();

  constructor(private readonly columns: AdColumns) {}

  spotAt(position: Position): number {
    const name = `${position.lat} ${position.lng}`;
    let spot = this.spotsByName.get(name);
    if (spot === undefined) {
      const point = toPoint(position);
      const cell = this.cellAt(position);
      const reach = Math.sqrt(haversine(this.centres.at(cell.number), point));
      this.reaches[cell.number] = Math.max(this.reaches[cell.number], reach);
      spot = this.spots.add(point);
      cell.spots.push(spot);
      this.adsAtSpot.push(new AdList(this.columns, 'age', spot));
      this.cellOfSpot.push(cell);
      this.spotsByName.set(name, spot);
    }
    return spot;
  }

  listsOf(spot: number): AdList[] {
    return [this.adsAtSpot[spot], this.cellOfSpot[spot].ads];
  }

  /** Every ad in the area, and some just beyond. */
  cellByCell(area: Area): Source {
    return sourceOf(this.cellsNear(area).map(cell => cell.ads));
  }

  /** The area's ads, nearest first, for as long as one of them could get on the shortlist. */
  spotBySpot(area: Area, best: Shortlist): Source {
    const cells = this.cellsNear(area);
    return {
      order: 'distance',
      size: cells.reduce((sum, cell) => sum + cell.ads.size, 0),
      listCount: cells.reduce((sum, cell) => sum + cell.spots.length, 0),
      lists: () => this.outwards(cells, area, best),
    };
  }

  private *outwards(cells: Cell[], { centre, limit }: Area, best: Shortlist): Generator<AdList> {
    const inside: { key: number; spot: number }[] = [];
    for (const { spots } of cells) {
      for (const spot of spots) {
        const distance = haversine(centre, this.spots.at(spot));
        if (distance < limit && distanceKey(distance) >= best.after.key)
          inside.push({ key: distanceKey(distance), spot });
      }
    }
    for (const { key, spot } of inside.sort((a, b) => a.key - b.key)) {
      if (key > best.bar.key) return;
      yield this.adsAtSpot[spot];
    }
  }

  private cellsNear({ centre, limit }: Area): Cell[] {
    const { centres, reaches } = this;
    const halfChord = Math.sqrt(limit);
    const near: Cell[] = [];
    for (let number = 0; number < centres.size; number++) {
      const farthest = halfChord + reaches[number];
      if (haversine(centres.at(number), centre) <= farthest * farthest) near.push(this.cells[number]);
    }
    return near;
  }

  private cellAt(position: Position): Cell {
    const [lat, lng] = [position.lat, position.lng].map(degrees => Math.round(degrees / CELL_DEGREES) * CELL_DEGREES);
    let cell = this.cellsByName.get(`${lat} ${lng}`);
    if (!cell) {
      cell = { number: this.centres.add(toPoint({ lat, lng })), spots: [], ads: new AdList(this.columns, 'age') };
      this.cellsByName.set(`${lat} ${lng}`, cell);
      this.cells.push(cell);
      this.reaches.push(0);
    }
    return cell;
  }
}
