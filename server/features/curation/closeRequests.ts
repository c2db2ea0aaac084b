import { announceArrivals } from '#server/features/catalogue/requestMail';
import { eachRow, ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { chunksOf } from '#server/infra/lists';
import type { Correction } from './correctPlatform';

interface Closing {
  requestIds: number[];
  /** The game that answers them, of which their members are told. Null if they were turned down. */
  gameId: number | null;
  correction?: Correction;
}

export const closeRequests = steppedJob<Closing>('close requests', ({ requestIds, gameId, correction }) =>
  [...chunksOf(requestIds, ROWS_PER_STEP)].map(some =>
    eachRow({
      rows: ({ db }) => db.selectFrom('gameRequests').select('userId').distinct().where('id', 'in', some),
      async act(context, { userId }) {
        const closed = await context.db
          .deleteFrom('gameRequests')
          .where('id', 'in', some)
          .where('userId', '=', userId)
          .returning(['platformId', 'gameId'])
          .execute();
        const hadListed = closed.some(request => request.gameId !== null);
        if (gameId)
          await announceArrivals(
            context,
            userId,
            closed.map(({ platformId }) => ({
              gameId,
              platformId: platformId === correction?.from ? correction.to : platformId,
            })),
            hadListed,
          );
      },
    }),
  ),
);
