import { checkAddress, openFeeds } from '#server/features/search/opensearch/feeds';
import { Outage, UserError } from '#server/infra/errors';
import type { Settings } from '#server/settings';
import { withMarketplace } from './withMarketplace';

export async function reindex(settings: Settings): Promise<void> {
  const { bonsaiUrl } = settings;
  if (!bonsaiUrl)
    throw new UserError('BONSAI_URL is not set. The embedded index needs no “reindex”: each start builds it afresh');
  await withMarketplace(settings, true, async context => {
    const { cluster, feeds } = await openFeeds(context, bonsaiUrl);
    try {
      await checkAddress(cluster);
      for (const feed of [feeds.games, feeds.ads]) await feed.rebuild();
      return 'The indexes of games and ads are rebuilt, and searches now use them';
    } catch (error) {
      if (!(error instanceof Outage)) throw error;
      throw new UserError(`Rebuilding stopped, and searches are not affected. Run “reindex” again (${error.detail})`);
    } finally {
      await cluster.close();
    }
  });
}
