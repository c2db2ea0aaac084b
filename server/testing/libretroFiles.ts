import fs from 'node:fs';
import path from 'node:path';

/** A row's name, and optionally its serial and year. */
export type DatRow = [name: string, serial?: string, year?: number];

export function datFile(rows: DatRow[]): string {
  const entries = rows.map(([name, serial, year], index) =>
    [
      'game (',
      `\tname "${name}"`,
      ...(serial ? [`\tserial "${serial}"`] : []),
      ...(year ? [`\treleaseyear "${year}"`] : []),
      `\trom ( name "${name}.iso" size 1459978240 crc ${index.toString(16).padStart(8, '0')} )`,
      ')',
    ].join('\n'),
  );
  return ['clrmamepro (\n\tname "A sample"\n)\n', ...entries].join('\n');
}

export const GAMECUBE_LIST = 'metadat/redump/Nintendo - GameCube.dat';

/** Writes a copy of libretro-database that has these files. */
export function writeLists(folder: string, lists: Record<string, string>): string {
  for (const [file, text] of Object.entries(lists)) {
    fs.mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
    fs.writeFileSync(path.join(folder, file), text);
  }
  return folder;
}
