import { existsSync } from 'node:fs';
import { downloadPostcodes } from '#server/features/places/download';
import { parsePostcodes } from '#server/features/places/geonames';
import { importPostcodes } from '#server/features/places/merge';
import { followPlaces } from '#server/features/selling/followPlaces';
import { tallyText } from '#server/infra/text/tally';
import { count, printError, progressPrinter } from '#server/infra/text/terminal';
import { readTextFile } from '#server/infra/text/textFile';
import type { Settings } from '#server/settings';
import { withMarketplace } from './withMarketplace';

export async function importPlaces(settings: Settings, source: string): Promise<void> {
  const isCountry = /^[a-z]{2}$/i.test(source) && !existsSync(source);
  printError(isCountry ? `Downloading ${source.toUpperCase()} from GeoNames` : `Reading ${source}`);
  const rows = parsePostcodes(
    isCountry ? await downloadPostcodes(settings.geonamesUrl, source.toUpperCase()) : await readTextFile(source),
    printError,
  );
  await withMarketplace(settings, false, async context => {
    const tally = await importPostcodes(context.db, rows, progressPrinter('places'));
    await followPlaces(context);
    return `${count(rows.length)} rows, postcodes: ${tallyText(tally)}`;
  });
}
