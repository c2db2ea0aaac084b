import type { Context } from '../context';
import { print } from '../infra/text/terminal';
import { type Opening, openMarketplace } from '../marketplace';
import type { Settings } from '../settings';

/** Opens the data folder for one command, and prints what the work returns. */
export async function withMarketplace(
  settings: Settings,
  mustExist: boolean,
  work: (context: Context) => Promise<string>,
  opening: Opening = {},
): Promise<void> {
  const context = await openMarketplace(settings, { ...opening, mustExist });
  try {
    print(await work(context));
  } finally {
    await context.db.destroy();
  }
}
