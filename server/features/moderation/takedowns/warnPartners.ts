import { isAccepted, isWaiting } from '#server/features/ads/offerSql';
import { checkedTitle, TITLE } from '#server/features/catalogue/games';
import { operatorAddress } from '#server/features/members/operatorAddress';
import { shownName } from '#server/features/members/standing';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import type { Job } from '#server/infra/jobs/job';
import { queueJobs } from '#server/infra/jobs/queue';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { chunksOf } from '#server/infra/lists';
import { mailJob } from '#server/infra/mail/mailJob';
import { findReader } from '#server/infra/mail/readers';
import { otherParty, PARTIES } from '#src/utils/rules/ad/adTerms';
import { DAY } from '#src/utils/rules/core/time';

// Whoever has lately dealt with a member who is now suspended may be about to pay them.

const LATELY = 30 * DAY;

interface Warning {
  memberId: number;
  partnerId: number;
  adId: number;
}

export const warningMail = mailJob<Warning>({
  name: 'warning mail',
  lane: 'mail',
  lifetime: 7 * DAY,
  async compose(context, { memberId, partnerId, adId }) {
    const { email: recipient, t } = await findReader(context, partnerId);
    const about = await context.db
      .selectFrom(['users', 'ads'])
      .innerJoin('games', 'games.id', 'ads.gameId')
      .select(['email', 'displayName', 'suspendedAt', ...TITLE, 'isProvisional'])
      .where('users.id', '=', memberId)
      .where('ads.id', '=', adId)
      .executeTakeFirstOrThrow();
    if (!recipient || about.suspendedAt === null) return null;
    const text = t('mail.warning.text', {
      name: shownName(t, about.displayName),
      title: checkedTitle(t, about),
      contact: operatorAddress(t, context),
    });
    return { recipient, subject: t('mail.warning.subject'), text, mentions: about.email ? [about.email] : [] };
  },
});

/** A job of its own, so that the moderator does not wait for it and nobody is warned twice. */
export const queueWarnings: Job<Warning[]> = {
  name: 'queue warnings',
  lane: 'chores',
  async run(context, warnings) {
    for (const some of chunksOf(warnings, ROWS_PER_STEP)) {
      await inTransaction(context, transaction =>
        queueJobs(
          transaction,
          warningMail,
          some.map(payload => ({ payload })),
        ),
      );
      await context.pause();
    }
  },
};

/** Call it before the member's offers end. Those whose offer ends read the warning in that offer's mail. */
export async function warnPartners(context: Transaction, memberId: number): Promise<void> {
  const { db, now } = context;
  const adByPartner = new Map<number, number>();
  const told = new Set<number>();
  for (const role of PARTIES) {
    const partner = `${otherParty(role)}Id` as const;
    const offers = db.selectFrom('offers').where(`offers.${role}Id`, '=', memberId);
    const deals = offers
      .select([`${partner} as partnerId`, 'adId'])
      .where('acceptedAt', 'is not', null)
      .where(offer => offer(offer.fn.coalesce('completedAt', 'acceptedAt'), '>', now() - LATELY));
    const talks = db
      .selectFrom('conversations')
      .innerJoin('messages', 'messages.id', 'lastMessageId')
      .select([`${partner} as partnerId`, 'adId'])
      .where(`${role}Id`, '=', memberId)
      .where('messages.createdAt', '>', now() - LATELY);
    const open = offers
      .select(`offers.${partner} as partnerId`)
      .where(offer =>
        offer.or([
          isWaiting(now()),
          offer.and([isAccepted, ...PARTIES.map(each => offer(`${each}ConfirmedAt`, 'is', null))]),
        ]),
      );
    for (const { partnerId, adId } of await deals.union(talks).execute()) adByPartner.set(partnerId, adId);
    for (const { partnerId } of await open.execute()) told.add(partnerId);
  }
  const warnings = [...adByPartner].flatMap(([partnerId, adId]) =>
    told.has(partnerId) ? [] : { memberId, partnerId, adId },
  );
  if (warnings.length > 0) await queueJobs(context, queueWarnings, [{ payload: warnings }]);
}
