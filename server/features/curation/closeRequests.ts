import { announceArrivals } from '#server/features/catalogue/requestMail';
import { ROWS_PER_STEP, steppedJob } from '#server/infra/jobs/steps';

interface Closing {
  requestIds: number[];
  /** The game that answers them, of which their members are told. Null if they were turned down. */
  gameId: number | null;
}

/** Each may queue a mail. */
const REQUESTS_PER_STEP = ROWS_PER_STEP / 2;

export const closeRequests = steppedJob<Closing>('close requests', async (context, { requestIds, gameId }) => {
  const closed = await context.db
    .deleteFrom('gameRequests')
    .where('id', 'in', [0, ...requestIds.slice(0, REQUESTS_PER_STEP)])
    .returning(['userId', 'platformId', 'gameId'])
    .execute();
  if (gameId)
    for (const userId of new Set(closed.map(request => request.userId))) {
      const own = closed.filter(request => request.userId === userId);
      const arrivals = own.map(({ platformId }) => ({ gameId, platformId }));
      await announceArrivals(
        context,
        userId,
        arrivals,
        own.some(request => request.gameId !== null),
      );
    }
  return requestIds.length > REQUESTS_PER_STEP ? { requestIds: requestIds.slice(REQUESTS_PER_STEP), gameId } : null;
});
