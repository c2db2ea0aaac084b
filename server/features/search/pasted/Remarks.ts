import type { CopyReading } from '#src/utils/rules/list/listLine';
import type { Remark } from '#src/utils/rules/list/listRemark';
import type { ListRow } from './listRows';

/** What the lines that name no game have said so far, of the whole list and of its present part. */
export class Remarks {
  private readonly ofList: ListRow[] = [];
  private ofPart: ListRow[] = [];
  private doubted?: ListRow[];

  /** The lines below the last game speak of all, though not of their platform. */
  constructor(private readonly closing: ListRow[]) {}

  /** For a later pass, which must read them again. */
  get rows(): ListRow[] {
    return [...this.ofList, ...this.ofPart];
  }

  note(row: ListRow, isAboveAllGames: boolean): void {
    const { remark } = row;
    if (!remark) return;

    if (isAboveAllGames && !(remark.isHeading && remark.isBare)) return void this.ofList.push(row);
    // "Loose:" under "SNES:" is still the SNES. "Others:" is not.
    const narrows = !remark.platforms && (!remark.isHeading || (remark.condition ?? remark.cents) !== undefined);
    this.ofPart = [...(narrows ? this.ofPart : []), row];
  }

  /** A line that fits no game and names a platform may be a heading that was not understood. */
  noteUnknown(row: ListRow): void {
    if (row.readings.some(reading => reading.platforms)) this.doubted = this.ofPart;
  }

  withPlatform(reading: CopyReading): CopyReading {
    return { ...reading, platforms: reading.platforms ?? this.said().platforms };
  }

  /** A line's own words come first. But a loose copy in good shape is loose. */
  withTerms(own: CopyReading): CopyReading {
    const said = this.said();
    const isLoose = said.condition === 'disc_only';
    const hasBox = own.isBoxed || own.condition === 'new_sealed';
    return {
      ...own,
      condition: isLoose ? (hasBox ? own.condition : said.condition) : (own.condition ?? said.condition),
      cents: own.cents ?? (own.isDoubtful ? null : (said.cents ?? null)),
      isNegotiable: own.isNegotiable ?? said.isNegotiable,
      region: own.region ?? said.region,
      isDoubtful: own.isDoubtful ?? ((this.ofPart.length > 0 && this.doubted === this.ofPart) || undefined),
    };
  }

  private said(): Partial<Remark> {
    const ofClosing = this.closing.map(({ remark }) => !remark?.isHeading && { ...remark, platforms: undefined });
    return Object.assign({}, ...ofClosing, ...this.rows.map(row => row.remark));
  }
}
