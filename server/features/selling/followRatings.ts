import type { Context } from '#server/context';
import { readFact, writeFact } from '#server/infra/db/facts';
import { nextRevision } from '#server/infra/db/revisions';
import { splitList } from '#server/infra/db/schema';
import { eachRow, stagesForEach, type Filter, type Stage } from '#server/infra/jobs/stages';
import { runSteps } from '#server/infra/jobs/steps';
import { decidingRating } from '#src/utils/rules/game/ageRatings';
import { BY_MARKETPLACE, changeAd } from './changeAd';

// An ad holds its age rating itself, so that search can filter by it.

/** Gives the catalogue's rating to the ads of the games that the filter selects. No offer ends for it. */
export function rateAds(filter: Filter<'games'>): Stage {
  return stagesForEach({
    rows: ({ db }) =>
      db
        .selectFrom('games')
        .select(['id', 'ageRatings'])
        .where(filter)
        .where('ageRatings', '!=', '')
        .where(({ exists, selectFrom }) =>
          exists(selectFrom('ads').select('ads.id').whereRef('ads.gameId', '=', 'games.id')),
        ),
    order: 'games.id',
    stages({ id, ageRatings }) {
      const ageRating = decidingRating(splitList(ageRatings));
      return [
        eachRow({
          rows: ({ db }) =>
            db
              .selectFrom('ads')
              .selectAll()
              .where('gameId', '=', id)
              .where('status', 'in', ['active', 'paused', 'hidden'])
              .where('ageRating', 'is distinct from', ageRating),
          act: (context, ad) => changeAd(context, ad, { ageRating }, BY_MARKETPLACE),
        }),
      ];
    },
  });
}

/** After an import. It starts from the last time that it ended, so it makes up for an interrupted one. */
export async function followRatings(context: Context): Promise<void> {
  const [since, next] = [
    (await readFact<number>(context.db, 'ratingsFollowedUpTo')) ?? 0,
    await nextRevision(context.db, 'games'),
  ];
  await runSteps(
    context,
    rateAds(game => game('games.revision', '>', since)),
  );
  await writeFact(context.db, 'ratingsFollowedUpTo', next - 1);
}
