import type { Context } from '#server/context';
import { inheritBlocks } from '#server/features/members/person';
import { readProfile } from '#server/features/members/profile';
import { forgetSignIns } from '#server/features/members/signIn';
import { keepSuspension } from '#server/features/members/suspension';
import { endOffersOfMember } from '#server/features/offers/endOffers';
import { eraseEditions } from '#server/features/offers/eraseOffers';
import { deletePhotos } from '#server/features/photos/store';
import { forgetRatings } from '#server/features/ratings/forgetRatings';
import { forgetReporter, forgetVisitor } from '#server/features/reports/erase';
import { moveAd } from '#server/features/selling/moveAd';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { deleteRows, eachRow, oneStep } from '#server/infra/jobs/stages';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { mailTag } from '#server/infra/mail/savedMail';
import { AD_TRANSITIONS } from '#src/utils/rules/ad/adStates';
import { DAY } from '#src/utils/rules/core/time';
import { WORDS_KEPT_DAYS } from '#src/utils/rules/moderation/moderationTerms';
import { eraseUnusedTitles } from './eraseTitles';
import { forgetWhatIsDue, hadDealings } from './keptForOthers';
import { queueTraceErasure } from './traces';

export const eraseMember = steppedJob<{ memberId: number; tag: string }>('erase member', ({ memberId, tag }) => [
  // Ads go first, so that no offer can arrive behind the stages that end them.
  eachRow({
    rows: ({ db }) =>
      db
        .selectFrom('ads')
        .selectAll()
        .where('sellerId', '=', memberId)
        .where('status', 'in', AD_TRANSITIONS.delete.from),
    act: (context, ad) => moveAd(context, ad, 'delete', { by: 'seller', reason: 'accountDeleted' }),
  }),
  deleteRows('expiryNotices', notice => notice('sellerId', '=', memberId), 'sellerId'),
  ...endOffersOfMember(memberId, 'accountDeleted'),
  ...eraseEditions(memberId),
  deleteRows('parcels', parcel => parcel('recipientId', '=', memberId), 'offerId'),
  // Those in conversations stay for as long as their messages.
  deletePhotos(photo => photo('ownerId', '=', memberId).and('conversationId', 'is', null)),
  deleteRows('activity', row => row('memberId', '=', memberId)),
  deleteRows('wishes', wish => wish('userId', '=', memberId)),
  deleteRows('searches', search => search('userId', '=', memberId)),
  deleteRows('watches', watch => watch('userId', '=', memberId)),
  deleteRows('alerts', alert => alert('userId', '=', memberId)),
  deleteRows('blocks', block => block('blockerId', '=', memberId)),
  forgetReporter(memberId),
  ...forgetRatings(memberId),
  deleteRows('gameRequests', request => request('userId', '=', memberId)),
  eraseUnusedTitles(),
  ...forgetWhatIsDue(memberId),
  oneStep(context => queueTraceErasure(context, tag)),
]);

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
        pushDeals: 0,
        pushWishes: 0,
        swapsSeenAt: null,
        unsubscribeToken: null,
        isModerator: 0,
        language: null,
        isLanguageChosen: 0,
        termsVersion: null,
        termsAcceptedAt: null,
        wordsKeptUntil: context.now() + ((await hadDealings(context, memberId)) ? WORDS_KEPT_DAYS * DAY : 0),
      })
      .where('id', '=', memberId)
      .execute();
    await keepSuspension(context, memberId);
    await passBlocksOn(context, memberId);
    await forgetSignIns(context, memberId, email);
    await forgetVisitor(context, email);
    await workInSteps(context, eraseMember, { memberId, tag: mailTag(email) });
  });
}

/** To another account that the person already has. */
async function passBlocksOn(context: Transaction, memberId: number): Promise<void> {
  const other = await context.db
    .selectFrom('users as deleted')
    .innerJoin('users', 'users.addressHash', 'deleted.addressHash')
    .select(['users.id', 'users.addressHash'])
    .where('deleted.id', '=', memberId)
    .where('users.email', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (other?.addressHash) await inheritBlocks(context, other.id, other.addressHash);
}
