import { hasBlocked, holds } from '#server/features/members/blocks';
import type { Db, Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { mailJob } from '#server/infra/mail/mailJob';
import { otherParty, type Party } from '#src/utils/rules/ad/adTerms';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { OFFER_LIFETIME, type OfferStatus } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { describeTerms } from '#src/utils/rules/offer/offerWording';
import { findOffer, type OfferRow, toOffer } from './read';

/** An offer's state when it changed, for one of its parties. */
interface News {
  offerId: number;
  status: OfferStatus | 'completed';
  reader: Party;
  reason?: string;
}

/** No member's own words, names included, are in a subject. */
function subjectOf(news: News['status'], offer: Offer, title: string): string {
  const { calledOff, parentOfferId, role, proposedBy } = offer;
  const kind = parentOfferId ? 'counter-offer' : 'offer';
  if (news === 'completed') return `Your deal for ${title} is complete`;
  if (calledOff && news === offer.status) return `The deal for ${title} was called off`;
  if (news === 'pending') return `New ${kind} for ${title}`;
  if (role === proposedBy) return `Your ${kind} for ${title} was ${news}`;
  return `The ${kind} for ${title} was withdrawn`;
}

/** What became of the two ads of a swap. With a reason, the other's ad may be gone. */
function swapNoteOf({ status, reason }: News, offer: Offer): string | null {
  if (!offer.offeredAd) return null;
  if (status === 'pending') return 'This swaps one ad for another. Accepting it reserves both.';
  if (status === 'accepted')
    return 'Both ads are now reserved. After the handover, either of you marks their own sold.';
  if (status === 'completed') return 'Both ads are now marked sold, and their other offers have ended.';
  if (!offer.calledOff) return null;
  return reason ? 'Your ad is no longer reserved.' : 'Neither ad is reserved for it any more.';
}

function invitationOf(news: News['status'], { otherName, role, canRate }: Offer): string {
  if (news === 'completed' && canRate) return `Tell other players how it went with ${otherName}`;
  return news === 'accepted'
    ? `Get the ${otherParty(role)}’s e-mail address and arrange the handover`
    : 'See the offer';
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
    const recipient = row[`${reader}Email`];
    if (!recipient || (await isSilenced(context.db, row, news))) return null;
    // The offer may have moved on while this mail waited.
    const offer = toOffer(row, row[`${reader}Id`], context.now());
    // In a swap of two ads the reader's own ad was sold for them, which they must hear even if they have rated.
    if (status === 'completed' && !offer.canRate && !offer.offeredAd) return null;
    const subject = subjectOf(status, offer, row.isProvisional ? 'a game' : row.title);
    const link = `${context.publicUrl()}${PAGE_PATHS.Offers}?box=${reader === 'seller' ? 'received' : 'sent'}`;
    const terms = [
      { label: 'Game', value: row.title },
      { label: reader === 'seller' ? 'Buyer' : 'Seller', value: offer.otherName },
      ...describeTerms(offer),
    ]
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n');
    const text = [`${subject}.`, reason, swapNoteOf(news, offer), terms, `${invitationOf(status, offer)}:\n${link}`]
      .filter(Boolean)
      .join('\n\n');
    const other = row[`${otherParty(reader)}Email`];
    return { recipient, subject, text, mentions: other ? [other] : [] };
  },
});

/** Mail that 0.1.0 queued as ready text. */
export const writtenOfferMail = mailJob<{ memberId: number; subject: string; text: string }>({
  name: 'written offer mail',
  lane: 'mail',
  lifetime: OFFER_LIFETIME,
  async compose({ db }, { memberId, ...message }) {
    const { email } = await db.selectFrom('users').select('email').where('id', '=', memberId).executeTakeFirstOrThrow();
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
