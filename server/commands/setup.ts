import { UserError } from '#server/infra/errors';
import { printError } from '#server/infra/text/terminal';
import type { Settings } from '#server/settings';
import { importOpenCatalogue } from './importGames';
import { importPlaces } from './importPlaces';

export async function setup(settings: Settings, country: string, withPictures: boolean): Promise<void> {
  if (!/^[a-z]{2}$/i.test(country)) throw new UserError('Give the country as two letters, such as DE');
  await importPlaces(settings, country).catch((error: unknown) => {
    if (!(error instanceof UserError)) throw error;
    printError(error.message);
    process.exitCode = 1;
  });
  await importOpenCatalogue(settings, withPictures);
}
