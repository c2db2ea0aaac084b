import type { Context } from '#server/context';
import { settlingRequests } from '#server/features/curation/settleRequests';
import { followRatings } from '#server/features/selling/followRatings';
import { count, printError } from '#server/infra/text/terminal';
import type { Settings } from '#server/settings';
import { withMarketplace } from './withMarketplace';

/** For a command that can answer members' requests. */
export function changeCatalogue(
  settings: Settings,
  mustExist: boolean,
  work: (context: Context) => Promise<string>,
): Promise<void> {
  return withMarketplace(settings, mustExist, async context => {
    const { result, joined, closed } = await settlingRequests(context, () => work(context));
    await followRatings(context);
    if (joined + closed > 0)
      printError(`Requests closed: ${count(closed)}. Provisional games joined: ${count(joined)}`);
    return result;
  });
}
