import { checkedTitle } from '#server/features/catalogue/games';
import { hasBlocked, holds } from '#server/features/members/blocks';
import { toActivity } from '#server/features/notifications/activity';
import { notify, tellParties, type Happening } from '#server/features/notifications/notify';
import type { Db, Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { mailJob, paragraphs } from '#server/infra/mail/mailJob';
import { findReader } from '#server/infra/mail/readers';
import { otherParty, PARTIES, type Party } from '#src/utils/rules/ad/adTerms';
import { conversationPath } from '#src/utils/rules/core/pagePaths';
import { HANDOVER_KINDS, type ReminderKind } from '#src/utils/rules/offer/activityViews';
import { stepText } from '#src/utils/rules/offer/dealAccount';
import { OBJECTION_TIME_DAYS } from '#src/utils/rules/offer/handoverSteps';
import { OFFER_LIFETIME } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { aboutCause, bundleTitle, describeTerms, itemsOf } from '#src/utils/rules/offer/offerWording';
import { isolate } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { findOffer, toOffer, type OfferRow } from './read';

type News = Row<'activity'>;

const isAboutHandover = (kind: News['kind']): boolean => HANDOVER_KINDS.some(each => each === kind);

/** No member's own words, names included, are in a subject. */
function subjectOf(t: Translator, { kind }: News, { parentOfferId, role, proposedBy }: Offer, title: string): string {
  const which = parentOfferId ? 'counter' : 'first';
  if (isAboutHandover(kind)) return t('mail.offer.handover', { title });
  if (kind === 'completed' || kind === 'calledOff') return t(`mail.offer.${kind}`, { title });
  if (kind !== 'accepted' && kind !== 'declined' && kind !== 'withdrawn')
    return t(`mail.offer.${which}.pending`, { title });
  return t(`mail.offer.${which}.${role === proposedBy ? kind : 'theirsWithdrawn'}`, { title });
}

/** What became of the two ads of a swap. With a reason, the other's ad may be gone. */
function swapNoteOf(t: Translator, { kind, reason }: News, offer: Offer): string | null {
  if (!offer.offeredAd || offer.items.length > 2) return null;
  if (kind === 'offered' || kind === 'countered') return t('mail.offer.twoAds.pending');
  if (kind === 'accepted') return t('mail.offer.twoAds.accepted');
  return kind === 'calledOff' ? t(reason ? 'mail.offer.twoAds.yoursFreed' : 'mail.offer.twoAds.bothFreed') : null;
}

function invitationOf(t: Translator, news: News['kind'], { otherName, role, canRate }: Offer): string {
  if (news === 'confirmed') return t('mail.offer.confirmOrObject', { days: OBJECTION_TIME_DAYS });
  if ((news === 'completed' || news === 'unopposed') && canRate) return t('mail.offer.rate', { name: otherName });
  return t(news === 'accepted' ? `mail.offer.arrangeWith.${otherParty(role)}` : 'mail.offer.see');
}

/** A blocker hears nothing more. The other hears only that an offer has ended, so as not to wait for a handover. */
async function isSilenced(db: Db, row: OfferRow, { kind, memberId, otherId }: News): Promise<boolean> {
  // Silence would count against whoever is not told that the other side has confirmed.
  if (!row.isBlocked || (kind === 'confirmed' && row.completedAt === null)) return false;
  const hasEnded = kind === 'declined' || kind === 'withdrawn' || kind === 'calledOff';
  return !hasEnded || holds(db, hasBlocked(memberId, otherId ?? 0));
}

/** Addresses and messages stay in the app, behind sign-in. */
export const offerMail = mailJob<number>({
  name: 'offer mail',
  lane: 'mail',
  lifetime: OFFER_LIFETIME,
  async compose(context, activityId) {
    const news = await context.db.selectFrom('activity').selectAll().where('id', '=', activityId).executeTakeFirst();
    if (!news?.offerId) return null;
    const { kind, memberId, reason } = news;
    const row = await findOffer(context, news.offerId);
    const { email: recipient, t } = await findReader(context, memberId);
    if (!recipient || (await isSilenced(context.db, row, news))) return null;
    // The offer may have moved on while this mail waited.
    const offer = toOffer({ ...context, t }, row, memberId);
    const other = otherParty(offer.role);
    if (kind === 'completed' && !offer.canRate) return null;

    const subject = subjectOf(t, news, offer, bundleTitle(t, checkedTitle(t, row.items[0]), offer));
    const link = context.publicUrl() + conversationPath(offer.conversationId);
    const terms = [
      ...(itemsOf(offer, 'seller').length === 1 ? [{ label: t('game.label'), value: offer.ad.title }] : []),
      { label: t(`offer.party.${other}`), value: offer.otherName },
      ...describeTerms(t, offer),
    ]
      .map(({ label, value }) => `${label}: ${isolate(value)}`)
      .join('\n');
    const text = paragraphs(
      `${subject}.`,
      isAboutHandover(kind) && `${stepText(t, toActivity(news), offer.otherName)}.`,
      reason && aboutCause(t, offer, t(`ending.${reason}`)),
      swapNoteOf(t, news, offer),
      terms,
      `${invitationOf(t, kind, offer)}:\n${link}`,
    );
    const otherEmail = row[`${other}Email`];
    return { recipient, subject, text, mentions: otherEmail ? [otherEmail] : [] };
  },
});

/** Mail that 0.1.0 queued as ready text. */
export const writtenOfferMail = mailJob<{ memberId: number; subject: string; text: string }>({
  name: 'written offer mail',
  lane: 'mail',
  lifetime: OFFER_LIFETIME,
  async compose(context, { memberId, ...message }) {
    const { email } = await findReader(context, memberId);
    return email ? { recipient: email, ...message } : null;
  },
});

export type OfferParties = Pick<Row<'offers'>, 'id' | 'conversationId' | 'adId' | 'sellerId' | 'buyerId'>;

/** Tells of a step in each offer. A member's mails go out in the order of the events. */
export async function announce(context: Transaction, offers: OfferParties[], step: Happening): Promise<void> {
  const about = offers.map(offer => ({ ...offer, offerId: offer.id }));
  await mailAbout(context, await tellParties(context, about, step));
}

/** For what the clock has to say to each side. */
export async function announceTo(
  context: Transaction,
  offer: OfferParties,
  kinds: Record<Party, ReminderKind>,
): Promise<void> {
  const { id: offerId, conversationId, adId } = offer;
  const news = PARTIES.map(role => ({
    offerId,
    conversationId,
    adId,
    kind: kinds[role],
    memberId: offer[`${role}Id`],
    otherId: offer[`${otherParty(role)}Id`],
    isMine: 0,
    isSeen: 0,
  }));
  await mailAbout(context, await notify(context, news));
}

async function mailAbout(context: Transaction, news: News[]): Promise<void> {
  await queueJobs(
    context,
    offerMail,
    news.map(({ id, memberId }) => ({ payload: id, sequence: `offer mail ${memberId}` })),
  );
}
