import { otherParty, type Party } from '#src/utils/rules/ad/adTerms';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { OFFER_LIFETIME, type OfferStatus } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { describeTerms } from '#src/utils/rules/offer/offerWording';
import { isolate } from '#src/utils/text/isolate';
import type { Catalogue } from '#src/utils/text/keys';
import type { Translator } from '#src/utils/text/translator';
import { hasBlocked, holds } from '#server/features/members/blocks';
import type { Db, Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { mailJob, paragraphs } from '#server/infra/mail/mailJob';
import { findReader } from '#server/infra/mail/readers';
import { findOffer, toOffer, type OfferRow } from './read';

/** Why an offer has ended although nobody answered it. Jobs store these. */
export type EndReason = keyof Catalogue['mail']['ending'];

/** An offer's state when it changed, for one of its parties. */
interface News {
  offerId: number;
  status: Exclude<OfferStatus, 'countered' | 'expired'> | 'completed';
  reader: Party;
  reason?: EndReason;
}

/** No member's own words, names included, are in a subject. */
function subjectOf(t: Translator, news: News['status'], offer: Offer, title: string): string {
  const { calledOff, parentOfferId, role, proposedBy } = offer;
  const kind = parentOfferId ? 'counter' : 'first';
  if (news === 'completed') return t('mail.offer.completed', { title });
  if (calledOff && news === offer.status) return t('mail.offer.calledOff', { title });
  if (news === 'pending') return t(`mail.offer.${kind}.pending`, { title });
  if (role !== proposedBy) return t(`mail.offer.${kind}.theirsWithdrawn`, { title });
  return t(`mail.offer.${kind}.${news}`, { title });
}

/** What became of the two ads of a swap. With a reason, the other's ad may be gone. */
function swapNoteOf(t: Translator, { status, reason }: News, offer: Offer): string | null {
  if (!offer.offeredAd) return null;
  if (status === 'pending' || status === 'accepted' || status === 'completed') return t(`mail.offer.twoAds.${status}`);
  return offer.calledOff ? t(reason ? 'mail.offer.twoAds.yoursFreed' : 'mail.offer.twoAds.bothFreed') : null;
}

function invitationOf(t: Translator, news: News['status'], { otherName, role, canRate }: Offer): string {
  if (news === 'completed' && canRate) return t('mail.offer.rate', { name: otherName });
  return t(news === 'accepted' ? `mail.offer.arrangeWith.${otherParty(role)}` : 'mail.offer.see');
}

/** A blocker hears nothing more. The other hears only that an offer has ended, so as not to wait for a handover. */
async function isSilenced(db: Db, row: OfferRow, { status, reader }: News): Promise<boolean> {
  if (!row.isBlocked) return false;
  const hasEnded = status === 'declined' || status === 'withdrawn';
  return !hasEnded || holds(db, hasBlocked(row[`${reader}Id`], row[`${otherParty(reader)}Id`]));
}

/** Addresses and messages stay in the app, behind sign-in. */
export const offerMail = mailJob<News>({
  name: 'offer mail',
  lane: 'mail',
  lifetime: OFFER_LIFETIME,
  async compose(context, news) {
    const { offerId, status, reader, reason } = news;
    const row = await findOffer(context, offerId);
    const { email: recipient, t } = await findReader(context, row[`${reader}Id`]);
    if (!recipient || (await isSilenced(context.db, row, news))) return null;
    // The offer may have moved on while this mail waited.
    const offer = toOffer({ ...context, t }, row, row[`${reader}Id`]);
    // In a swap of two ads the reader's own ad was sold for them, which they must hear even if they have rated.
    if (status === 'completed' && !offer.canRate && !offer.offeredAd) return null;
    const subject = subjectOf(t, status, offer, row.isProvisional ? t('mail.aGame') : row.title);
    const link = `${context.publicUrl()}${PAGE_PATHS.Offers}?box=${reader === 'seller' ? 'received' : 'sent'}`;
    const terms = [
      { label: t('game.label'), value: row.title },
      { label: t(`offer.party.${otherParty(reader)}`), value: offer.otherName },
      ...describeTerms(t, offer),
    ]
      .map(({ label, value }) => `${label}: ${isolate(value)}`)
      .join('\n');
    const text = paragraphs(
      `${subject}.`,
      reason && t(`mail.ending.${reason}`),
      swapNoteOf(t, news, offer),
      terms,
      `${invitationOf(t, status, offer)}:\n${link}`,
    );
    const other = row[`${otherParty(reader)}Email`];
    return { recipient, subject, text, mentions: other ? [other] : [] };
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

export type OfferParties = Pick<Row<'offers'>, 'id' | 'sellerId' | 'buyerId'>;

/** Tells one party of each offer. A member's mails go out in the order of the events. */
export async function announce(
  context: Transaction,
  offers: OfferParties[],
  news: Omit<News, 'offerId'>,
): Promise<void> {
  await queueJobs(
    context,
    offerMail,
    offers.map(offer => ({
      payload: { offerId: offer.id, ...news },
      sequence: `offer mail ${offer[`${news.reader}Id`]}`,
    })),
  );
}
