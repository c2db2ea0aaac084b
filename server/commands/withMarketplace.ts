import type { Context } from '#server/context';
import { print } from '#server/infra/text/terminal';
import { type Opening, openMarketplace } from '#server/marketplace';
import type { Settings } from '#server/settings';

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
