import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';

/** Made-up rows in GeoNames' format. From 10115 it is 5 km to 10967 and 40 km to 16225. */
export const POSTCODES = [
  ['DE', '10115', 'Berlin', 'Berlin', 52.53, 13.38],
  ['DE', '10967', 'Berlin', 'Berlin', 52.49, 13.42],
  ['DE', '16225', 'Eberswalde', 'Brandenburg', 52.8, 13.77],
  ['DE', '01097', 'Dresden', 'Sachsen', 51.07, 13.74],
  ['DE', '50667', 'Köln', 'Nordrhein-Westfalen', 50.94, 6.96],
  ['NL', '2741', 'Waddinxveen', 'South Holland', 52.04, 4.66],
  ['SK', '811 01', 'Bratislava', 'Bratislava', 48.15, 17.11],
]
  .map(
    ([country, postcode, town, region, lat, lng]) =>
      `${[country, postcode, town, region, '', '', '', '', '', lat, lng, 4].join('\t')}\n`,
  )
  .join('');

export function picture(width: number = 800, height: number = 600): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: '#3a7d5c' } });
}

export function jpeg(width?: number, height?: number): Promise<Buffer> {
  return picture(width, height).jpeg().toBuffer();
}

export function scratchFolder(): string {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'game-classifieds-'));
}

export function writeInto(folder: string, name: string, content: string | Uint8Array): string {
  fs.writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
}

/** Asks again until there is an answer. */
export async function eventually<Value>(
  read: () => Value | Promise<Value>,
  timeoutMs: number = 60_000,
): Promise<NonNullable<Value>> {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(10)) {
    const value = await read();
    if (value) return value;
  }
  throw new Error(`Gave up waiting for ${read.toString()}`);
}
