import { settleNotices } from '#server/features/ads/expiryNotices';
import { eachRow } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { MINUTE } from '#src/utils/rules/core/time';
import { BY_MARKETPLACE } from './changeAd';
import { moveAd } from './moveAd';

/** Pauses the ads whose time is up. Like any pause, it leaves their offers and deals as they are. */
export const expireAds = steppedJob(
  'expire ads',
  (_work, { now }) => {
    const dueBy = now();
    return [
      eachRow({
        rows: ({ db }) => db.selectFrom('ads').selectAll().where('expiresAt', '<=', dueBy).orderBy('expiresAt'),
        act: (context, ad) => moveAd(context, ad, 'expire', BY_MARKETPLACE),
      }),
      // Only now, so that a backlog of any length gives each seller one mail.
      settleNotices(dueBy),
    ];
  },
  { every: MINUTE },
);
