import { haversine, type Point, type Position, toPoint } from '../../../../src/utils/rules/distance';
import type { AdColumns } from './AdColumns';
import { AdList } from './AdList';

const CELL_DEGREES = 0.25;

interface Cell {
  centre: Point;
  /** Half the chord to its farthest spot. */
  reach: number;
  ads: AdList;
}

/** Ads sit at the centres of places, so many share one spot. Spots are grouped into cells. */
export class Grid {
  readonly points: Point[] = [];
  private readonly cellOfSpot: Cell[] = [];
  private readonly spotIds = new Map<string, number>();
  private readonly cellsByName = new Map<string, Cell>();
  private readonly cells: Cell[] = [];

  constructor(private readonly columns: AdColumns) {}

  spotAt(position: Position): number {
    const name = `${position.lat} ${position.lng}`;
    let spot = this.spotIds.get(name);
    if (spot === undefined) {
      const point = toPoint(position);
      const cell = this.cellAt(position);
      cell.reach = Math.max(cell.reach, Math.sqrt(haversine(cell.centre, point)));
      spot = this.points.push(point) - 1;
      this.cellOfSpot.push(cell);
      this.spotIds.set(name, spot);
    }
    return spot;
  }

  listOf(spot: number): AdList {
    return this.cellOfSpot[spot].ads;
  }

  /** Lists that hold every ad within this haversine of the point, and some just beyond. */
  listsNear(point: Point, limit: number): AdList[] {
    const halfChord = Math.sqrt(limit);
    const lists: AdList[] = [];
    for (const { centre, reach, ads } of this.cells) {
      if (haversine(centre, point) <= (halfChord + reach) * (halfChord + reach)) lists.push(ads);
    }
    return lists;
  }

  private cellAt(position: Position): Cell {
    const [lat, lng] = [position.lat, position.lng].map(degrees => Math.round(degrees / CELL_DEGREES) * CELL_DEGREES);
    let cell = this.cellsByName.get(`${lat} ${lng}`);
    if (!cell) {
      cell = { centre: toPoint({ lat, lng }), reach: 0, ads: new AdList(this.columns, 'age') };
      this.cellsByName.set(`${lat} ${lng}`, cell);
      this.cells.push(cell);
    }
    return cell;
  }
}
