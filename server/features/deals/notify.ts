import type { Party } from '../../../src/utils/rules/adTerms';
import { OFFER_LIFETIME } from '../../../src/utils/rules/offerStates';
import { describeTerms } from '../../../src/utils/rules/offerWording';
import { PAGE_PATHS } from '../../../src/utils/rules/pagePaths';
import type { Offer } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import { queueMail } from '../../infra/mail/outbox';
import { type OfferRow, toOffer } from './read';

function subjectOf({ status, otherName, ad }: Offer): string {
  if (status === 'pending') return `${otherName} made an offer for ${ad.title}`;
  if (status === 'withdrawn') return `${otherName} withdrew their offer for ${ad.title}`;
  return `Your offer for ${ad.title} was ${status}`;
}

/** Tells one party of the offer's present state. Addresses and messages stay in the app, behind sign-in. */
export async function notify(context: Context, row: OfferRow, party: Party, reason?: string): Promise<void> {
  const recipient = row[`${party}Email`];
  if (!recipient) return;
  const offer = toOffer(row, row[`${party}Id`], context.now());
  const subject = subjectOf(offer);
  const link = `${context.publicUrl()}${PAGE_PATHS.Offers}?box=${party === 'seller' ? 'received' : 'sent'}`;
  const invitation =
    offer.status === 'accepted' ? 'Get the seller’s e-mail address and arrange the handover' : 'See the offer';
  const terms = describeTerms(offer)
    .map(({ label, value }) => `${label}: ${value}`)
    .join('\n');
  const text = [`${subject}.`, reason, terms, `${invitation}:\n${link}`].filter(Boolean).join('\n\n');
  await queueMail(context, { kind: 'offer', recipient, subject, text, giveUpAt: context.now() + OFFER_LIFETIME });
}
