import { cleanLine } from '../../../src/utils/rules/text';
import { UserError } from '../../infra/errors';
import { quoted, readRows } from '../../infra/text/textFile';

export interface PostcodeRow {
  country: string;
  postcode: string;
  town: string;
  region: string;
  lat: number;
  lng: number;
}

const LATITUDE = 9;
const LONGITUDE = 10;

/** Reads a GeoNames postcode file: tab-separated, with no header. */
export function parsePostcodes(text: string): PostcodeRow[] {
  // The first data row shows the separator, which a spreadsheet may have changed; lines above it are headings.
  const first = /^[ "]*[a-z]{2}[ "]*([\t;,|])[^\n]*\d/im.exec(text);
  if (!first)
    throw new UserError(
      'Nothing was imported.\nNo line starts with a country code and a postcode, as in a GeoNames postcode file',
    );
  const firstLine = text.slice(0, first.index).split('\n').length;

  const rows: PostcodeRow[] = [];
  readRows(text, first[1], (cells, line) => {
    if (line < firstLine && !/\d/.test(cells[LATITUDE] ?? '')) return;
    if (cells.length <= LONGITUDE)
      throw new UserError(`it has ${cells.length} values, where a GeoNames postcode row has 12`);
    const [country, postcode, town, region] = cells.map(cleanLine);
    if (!/^[a-z]{2}$/i.test(country)) throw new UserError(`${quoted(country)} is not a two-letter country code`);
    if (!/^\w.{0,19}$/.test(postcode)) throw new UserError(`${quoted(postcode)} is not a postcode`);
    if (!town) throw new UserError('the place name is empty');
    rows.push({
      country: country.toUpperCase(),
      postcode: postcode.toUpperCase(),
      // Some files add the post office's number, as in "Levice 1".
      town: town.replace(/ \d+$/, ''),
      region,
      lat: readDegrees(cells[LATITUDE], 'latitude', 90),
      lng: readDegrees(cells[LONGITUDE], 'longitude', 180),
    });
  });
  return rows;
}

function readDegrees(cell: string, name: string, limit: number): number {
  const degrees = Number(cell.replace(',', '.'));
  if (cell === '' || !(Math.abs(degrees) <= limit)) throw new UserError(`${quoted(cell)} is not a ${name}`);
  return degrees;
}
