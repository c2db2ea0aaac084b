import { otherParty, type Party } from '../../../src/utils/rules/adTerms';
import { OFFER_LIFETIME, type OfferStatus } from '../../../src/utils/rules/offerStates';
import { describeTerms } from '../../../src/utils/rules/offerWording';
import { PAGE_PATHS } from '../../../src/utils/rules/pagePaths';
import type { Offer } from '../../../src/utils/rules/views';
import type { Row } from '../../infra/db/schema';
import type { Transaction } from '../../infra/db/transaction';
import { queueJobs } from '../../infra/jobs/queue';
import { mailJob } from '../../infra/mail/mailJob';
import { findOffer, toOffer } from './read';

/** An offer's state when it changed, for one of its parties. */
interface News {
  offerId: number;
  status: OfferStatus;
  reader: Party;
  reason?: string;
}

function subjectOf({ status, calledOff, otherName, ad }: Offer): string {
  if (calledOff) return `The deal for ${ad.title} was called off`;
  if (status === 'pending') return `${otherName} made an offer for ${ad.title}`;
  if (status === 'withdrawn') return `${otherName} withdrew their offer for ${ad.title}`;
  return `Your offer for ${ad.title} was ${status}`;
}

/** Addresses and messages stay in the app, behind sign-in. */
export const offerMail = mailJob<News>({
  name: 'offer mail',
  lane: 'mail',
  lifetime: OFFER_LIFETIME,
  async compose(context, { offerId, status, reader, reason }) {
    const row = await findOffer(context, offerId);
    const recipient = row[`${reader}Email`];
    if (!recipient) return null;
    // The offer may have moved on while this mail waited.
    const present = toOffer(row, row[`${reader}Id`], context.now());
    const offer = { ...present, status, calledOff: present.calledOff && status === present.status };
    const subject = subjectOf(offer);
    const link = `${context.publicUrl()}${PAGE_PATHS.Offers}?box=${reader === 'seller' ? 'received' : 'sent'}`;
    const invitation =
      status === 'accepted' ? 'Get the seller’s e-mail address and arrange the handover' : 'See the offer';
    const terms = describeTerms(offer)
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n');
    const text = [`${subject}.`, reason, terms, `${invitation}:\n${link}`].filter(Boolean).join('\n\n');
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
