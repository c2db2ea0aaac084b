import type { Context } from '#server/context';
import { moveAd } from '#server/features/ads/lifecycle';
import { ADS_PER_STEP } from '#server/features/ads/store';
import { forgetRequests } from '#server/features/catalogue/requests';
import { eraseMessages } from '#server/features/conversations/erase';
import { forgetBlocks } from '#server/features/members/blocks';
import { readProfile } from '#server/features/members/profile';
import { forgetSignIns } from '#server/features/members/signIn';
import { keepSuspension } from '#server/features/members/suspension';
import { leaveOffers } from '#server/features/offers/leaveOffers';
import { deletePhotos } from '#server/features/photos/store';
import { deleteReceivedRatings, eraseRatingTexts } from '#server/features/ratings/forgetRatings';
import { forgetReporter, forgetVisitor } from '#server/features/reports/erase';
import { forgetWishlist } from '#server/features/wishlist/wishes';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { mailTag } from '#server/infra/mail/savedMail';
import { AD_TRANSITIONS } from '#src/utils/rules/ad/adStates';
import { eraseUnusedTitles } from './eraseTitles';
import { queueTraceErasure } from './traces';

/** Each does a step's worth, and returns an id to go on after, or null once its part is done. */
type Stage = (context: Transaction, memberId: number, afterId: number) => Promise<number | null>;

// Ads go first, so that no offer can arrive behind the stage that ends them.
const STAGES = {
  async ads(context, memberId) {
    const ads = await context.db
      .selectFrom('ads')
      .select(['id', 'status'])
      .where('sellerId', '=', memberId)
      .where('status', 'in', AD_TRANSITIONS.delete.from)
      .limit(ADS_PER_STEP)
      .execute();
    for (const ad of ads) await moveAd(context, ad, 'delete');
    await context.db.deleteFrom('expiryNotices').where('sellerId', '=', memberId).execute();
    return ads.length === ADS_PER_STEP ? 0 : null;
  },
  received: (context, memberId, afterId) => leaveOffers(context, memberId, 'seller', afterId),
  sent: (context, memberId, afterId) => leaveOffers(context, memberId, 'buyer', afterId),
  messages: async (context, memberId) => ((await eraseMessages(context, memberId)) ? 0 : null),
  photos: async (context, memberId) =>
    (await deletePhotos(context, photo => photo('ownerId', '=', memberId))) ? 0 : null,
  wishlist: async (context, memberId) => ((await forgetWishlist(context, memberId)) ? 0 : null),
  blocks: async (context, memberId) => ((await forgetBlocks(context, memberId)) ? 0 : null),
  reports: async (context, memberId) => ((await forgetReporter(context, memberId)) ? 0 : null),
  ratingsGiven: eraseRatingTexts,
  ratingsReceived: deleteReceivedRatings,
  requests: async (context, memberId) => ((await forgetRequests(context, memberId)) ? 0 : null),
  titles: (context, _memberId, afterId) => eraseUnusedTitles(context, afterId),
} satisfies Record<string, Stage>;
type StageName = keyof typeof STAGES;
const STAGE_NAMES = Object.keys(STAGES) as StageName[];

interface Erasing {
  memberId: number;
  tag: string;
  stage: StageName;
  afterId: number;
}

export const eraseMember = steppedJob<Erasing>('erase member', async (context, work) => {
  for (const stage of STAGE_NAMES.slice(STAGE_NAMES.indexOf(work.stage))) {
    const afterId = await STAGES[stage](context, work.memberId, stage === work.stage ? work.afterId : 0);
    if (afterId !== null) return { ...work, stage, afterId };
  }
  await queueTraceErasure(context, work.tag);
  return null;
});

export function deleteAccount(outer: Context, memberId: number): Promise<void> {
  return inTransaction(outer, async context => {
    const { email } = await readProfile(context, memberId);
    await context.db
      .updateTable('users')
      .set({
        email: null,
        contactEmail: null,
        displayName: null,
        placeId: null,
        emailAlerts: null,
        unsubscribeToken: null,
        isModerator: 0,
        termsVersion: null,
        termsAcceptedAt: null,
      })
      .where('id', '=', memberId)
      .execute();
    await keepSuspension(context, memberId);
    await forgetSignIns(context, memberId, email);
    await forgetVisitor(context, email);
    await workInSteps(context, eraseMember, { memberId, tag: mailTag(email), stage: 'ads', afterId: 0 });
  });
}
