import type { Settings } from '#server/settings';
import { AD_LIFETIME } from '#src/utils/rules/ad/adStates';
import { LIMITS } from '#src/utils/rules/core/limits';
import { OBJECTION_DAYS } from '#src/utils/rules/moderation/moderationTerms';
import { OFFER_LIFETIME, RATING_DAYS } from '#src/utils/rules/offer/offerStates';
import { days, operatorContact, operatorDetails } from './parts';

export function termsText(settings: Settings): string {
  return `
Game Classifieds lets players buy, sell and swap used console games. You accept these terms by signing in.

## Who runs it

${operatorDetails(settings)}

## Deals are between members

We show ads, and pass on offers and messages. We take no fee, handle no payment, check no game and are no party to a
deal. You pay at the handover or on delivery. **Never pay in advance.** We never ask you for money or for your sign-in
code.

An ad pauses after ${days(AD_LIFETIME)}, and an offer that gets no answer ends after ${days(OFFER_LIFETIME)}. Once an
offer is accepted, each side sees the other’s contact address, and has ${RATING_DAYS} days to rate the other.

You keep the rights to your words and photos, and let us store and show them for as long as the
[privacy notice](/privacy) says.

## What is forbidden

- Offering what you do not have, or stolen, counterfeit or pirated games
- Ads that mislead about the game, its condition or its price, or that are not for a game
- Demanding payment in advance, or leading people to other sites to cheat them
- Posing as someone else, or as this marketplace
- Threats, insults, hate, sexual content and anything else that is illegal
- Publishing other people’s personal data, or photos that you have no right to
- Spam, false ratings and reports that you know to be false
- Posting again what was hidden, or getting round a suspension or a block

## Reporting and blocking

Anyone can report an ad or a member, and a member can report a conversation of their own. You get a receipt and later
the decision. The person whom you report is not told who you are.

Blocking a member ends the open offers between you, stops offers, messages and alerts both ways, and keeps their ads
from you. Your blocks are listed in [Account](/account).

## Moderation

A person decides each report. A moderator can dismiss it, hide the ad, or suspend the member. Suspension takes down the
member’s ads and ends their deals. A suspended member can still download and delete their data, and deleting the
account does not lift the suspension. Moderators also correct, merge or reject the game titles that members add.

Some checks are automatic:

- A name that poses as the marketplace or holds a link is refused.
- An exact repeat of a hidden ad is refused.
- One member’s ads for one game, photos, offers and messages are limited in number.
- In a member’s first ${LIMITS.newMemberDays} days, an ad that holds a link or a phone number goes to the moderators. It stays up unless one of them hides it.

Nothing is hidden, and nobody is suspended, by software alone.

## Objecting

If we hide your ad or suspend you, we e-mail you the reason. You can object to that, or to the decision on your report,
within ${OBJECTION_DAYS} days: write to ${operatorContact(settings)}. Hiding and suspending can both be undone. You
remain free to go to a court or a dispute settlement body.

## Leaving, and changes

You can download your data and delete your account at any time in [Account](/account).

When these terms change, so does the version below. We record the version that you accepted at your latest sign-in.
`;
}
