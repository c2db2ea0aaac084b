import { unzipSync } from 'fflate';

/** An export's data, and its other files by name. */
export function unzipped(bytes: Uint8Array) {
  const { 'game-classifieds-data.json': json, ...files } = unzipSync(new Uint8Array(bytes));
  return { data: JSON.parse(Buffer.from(json).toString()), files };
}
