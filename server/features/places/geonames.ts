import { UserError } from '#server/infra/errors';
import { count } from '#server/infra/text/terminal';
import { quoted, readRows } from '#server/infra/text/textFile';
import { cleanLine } from '#src/utils/rules/core/text';
import { withLeadingZeros } from './countries';
import { isOrganisation } from './organisations';

export interface PostcodeRow {
  country: string;
  postcode: string;
  town: string;
  region: string;
  lat: number;
  lng: number;
  /** The code of the smallest area that the file puts the row in. */
  district?: string;
  /** The name is that of a company or an office with a postcode of its own. */
  isOrganisation?: boolean;
}

const REGION_CODE = 4;
const DISTRICT_CODES = [8, 6];
const ACCURACY = 11;
const LATITUDE = 9;
const LONGITUDE = 10;

/** Reads a GeoNames postcode file: tab-separated, with no header. */
export function parsePostcodes(text: string, notify?: (notice: string) => void): PostcodeRow[] {
  // The first data row shows the separator, which a spreadsheet may have changed; lines above it are headings.
  const first = /^[ "]*[a-z]{2}[ "]*([\t;,|])[^\n]*\d/im.exec(text);
  if (!first)
    throw new UserError(
      'Nothing was imported.\nNo line starts with a country code and a postcode, as in a GeoNames postcode file',
    );
  const firstLine = text.slice(0, first.index).split('\n').length;

  const rows: PostcodeRow[] = [];
  const skipped = new RowCount();
  const padded = new RowCount();
  readRows(text, first[1], (cells, line) => {
    const hasPosition = [cells[LATITUDE], cells[LONGITUDE]].every(cell => /\d/.test(cell ?? ''));
    if (line < firstLine && !hasPosition) return;
    // A sum or a remark under the table.
    if (!hasPosition && !/^[a-z]{2}$/i.test(cleanLine(cells[0]))) return skipped.add(line);
    if (cells.length <= LONGITUDE)
      throw new UserError(`it has ${cells.length} values, where a GeoNames postcode row has 12`);
    const [countryCell, postcodeCell, town, region] = cells.slice(0, REGION_CODE).map(cleanLine);
    if (!/^[a-z]{2}$/i.test(countryCell))
      throw new UserError(`${quoted(countryCell)} is not a two-letter country code`);
    if (!/^\w.{0,19}$/.test(postcodeCell)) throw new UserError(`${quoted(postcodeCell)} is not a postcode`);
    if (!town || !hasPosition) return skipped.add(line);
    const country = countryCell.toUpperCase();
    const postcode = withLeadingZeros(country, postcodeCell.toUpperCase());
    if (postcode.length > postcodeCell.length) padded.add(line);
    rows.push({
      country,
      postcode,
      // Some files add the post office's number, as in "Levice 1".
      town: town.replace(/ \d+$/, ''),
      region,
      lat: readDegrees(cells[LATITUDE], 'latitude', 90),
      lng: readDegrees(cells[LONGITUDE], 'longitude', 180),
      district: DISTRICT_CODES.map(column => cells[column]).find(Boolean),
      isOrganisation: isOrganisation({
        country,
        name: town,
        regionCode: cells[REGION_CODE],
        accuracy: cells[ACCURACY],
      }),
    });
  });
  if (rows.length === 0) throw new UserError('Nothing was imported.\nNo row has both a place name and a position');
  if (skipped.total > 0) notify?.(`Skipped ${skipped.text()} without a place name or a position`);
  if (padded.total > 0) notify?.(`Put back the postcode’s leading zeros, which spreadsheets drop, in ${padded.text()}`);
  return rows;
}

class RowCount {
  total = 0;
  private firstLine = 0;

  add(line: number): void {
    if (this.total++ === 0) this.firstLine = line;
  }

  text(): string {
    return this.total === 1
      ? `1 row (line ${this.firstLine})`
      : `${count(this.total)} rows (the first on line ${this.firstLine})`;
  }
}

function readDegrees(cell: string, name: string, limit: number): number {
  const degrees = Number(cell.replace(',', '.'));
  if (!(Math.abs(degrees) <= limit)) throw new UserError(`${quoted(cell)} is not a ${name}`);
  return degrees;
}
