import { SESSION_LIFETIME } from '#server/features/members/sessions';
import { CODE_LIFETIME } from '#server/features/members/signInMail';
import { escapeMarkdown } from '#server/features/pages/legal/markdown';
import { UNATTACHED_LIFETIME } from '#server/features/photos/store';
import type { Settings } from '#server/settings';
import { AD_LIFETIME } from '#src/utils/rules/ad/adStates';
import { LIMITS } from '#src/utils/rules/core/limits';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { OBJECTION_DAYS, SUSPENSION_KEPT_DAYS } from '#src/utils/rules/moderation/moderationTerms';
import { days, minutes, operatorContact, operatorDetails } from './parts';

function otherServices({ mailgun, igdb, banner, databaseUrl, bonsaiUrl, s3 }: Settings): string {
  const services = [
    databaseUrl &&
      '**A database host** stores your account, ads, offers, messages and our other records for us. What you delete can stay in its logs and backups for a time.',
    bonsaiUrl &&
      '**A search host** holds a copy of the active ads for us, with the centre of each one’s place. It gets what you search for and the rough position to search from, but not your name or address.',
    s3 &&
      '**A storage host** keeps the photos for us. They reach you through our server, so it does not see your network address.',
    mailgun
      ? '**Mailgun** delivers our e-mail, and so gets your address and each mail’s text.'
      : '**No mail service** is set up. Mail is printed and saved on the server, where the operator can read it. The saved copy stays until the operator removes it or you delete your account.',
    `**Game pictures**, where the catalogue has them, load straight from ${igdb ? 'IGDB (Twitch) or another host' : 'the host'} that it names. That host sees your network address.`,
    '**YouTube** (Google) is contacted only if you play a game’s video.',
    '**AdMob** (Google) serves the banners in the phone app, if your app shows any. Where the law requires consent, it asks first, and you can change your answer in Account. Google then gets your network address and facts about your device. The web app does not use it.',
    banner &&
      `**Our own banner** in the web app loads from ${escapeMarkdown(new URL(banner.imageUrl).host)}, which sees your network address.`,
  ];
  return services.flatMap(service => (service ? `- ${service}` : [])).join('\n');
}

export function privacyText(settings: Settings): string {
  const accountPage = `[${escapeMarkdown((settings.publicUrl ?? '') + PAGE_PATHS.Account)}](${PAGE_PATHS.Account})`;
  return `
You can browse without an account. We store what a marketplace needs, and sell none of it.

## Who is responsible

${operatorDetails(settings)}

## What we store, and who sees it

- **Your sign-in address**, your alert setting, and the terms that you accepted. Other members do not see them.
- **Your contact address**, which is your sign-in address until you change it. The other side of an accepted offer sees it.
- **Your display name, town, joining date, number of deals and ratings.** They are public once you have made an ad, an offer or a message. So are the ratings that you give.
- **Your postcode or town.** Others see the town, and a distance in whole kilometres from that place’s centre.
- **Your ads and photos** are public. Photos are stored without their metadata, such as where they were taken.
- **Offers and messages** are for you and the other side. Moderators can read a conversation only if it was reported.
- **Your wishlist, alerts and blocks** are for you alone, with one exception: while you have an ad that swaps for any game, a member with whom it makes a swap match sees that you want their game. They see no other part of your wishlist. Moderators see the game titles that you ask for or add.
- **Reports:** who made one (a visitor’s address), the reason, the note, and a copy of what was reported. They are for moderators. The person reported is never told who it was.
- **Moderators’ decisions**, with who made each and why.

The operator has access to the database itself. We use your data to give you the service that you signed up for, and to
keep it free of fraud and abuse. Wishlist alerts are mailed only with your consent, which you can withdraw in Account
or in any alert.

In your first ${LIMITS.newMemberDays} days, your ads are checked automatically for links and phone numbers. The [terms](/terms) describe this and the
other checks.

## Your device

If you allow it, your position is rounded to about a kilometre and sent with your requests, to work out distances. It is
never stored. Your session, profile, drafts, filters, unsent messages and the last ads that you browsed are kept on
your device. We set no cookies.

Our logs hold no e-mail or network address. To limit how often requests are made, we count them under a keyed hash of
your account or, for a visitor, of your network address. In the same way we note that you have a conversation open, to
spare you its e-mail. Both are cleared within two hours, and are not part of your download.

## Other services

${otherServices(settings)}

## How long we keep it

- A session lasts ${days(SESSION_LIFETIME)}, and a sign-in code ${minutes(CODE_LIFETIME)}. Requests for codes and wrong tries are cleared within hours, with their hash of your network address.
- An ad pauses after ${days(AD_LIFETIME)}. Deleting it erases its description, place and photos.
- A photo that is in no ad is erased after ${days(UNATTACHED_LIFETIME)}.
- A hidden ad’s photos are kept for ${OBJECTION_DAYS} days, for moderators alone, so that the decision can be undone. A fingerprint of the ad is kept as long, even if you delete it, so that it cannot be posted again.
- A report’s note, who made it and the copy of what was reported are erased ${OBJECTION_DAYS} days after the decision. Deleting the ad or the account that was reported does not erase the copy sooner.
- The rest stays until you delete your account.

## Downloading and deleting your data

In Account, “Download my data” gives you a file of what we store about you. It leaves out what would tell who reported
or blocked you or which moderator decided, open reports about you, the copies kept with reports, and sign-in secrets.

“Delete account” erases your addresses, name, place, photos, messages, wishlist, blocks and the text of your ads at
once. **You do not need the app for this:** sign in at ${accountPage} in any browser. Both work while you are suspended.

These outlast your account:

- The game, terms and dates of your ads and offers, the dates of your conversations, and whether your ratings were good or bad. They are part of other members’ records, and carry neither your name nor your words.
- A game title that you added, while another member uses it.
- Reports that you made, no longer linked to you, and copies of what was reported, for the time above.
- The record of moderators’ decisions and their reasons, without your name or address.
- If you are suspended, the reason and a hash of your address for ${SUSPENSION_KEPT_DAYS} days, so that signing up again does not lift the suspension.
- Mail that was delivered, and any backups that the operator made earlier.

## Your rights

You can ask to see, correct, erase or take away your data, and restrict or object to its use. Write to
${operatorContact(settings)}. You can also complain to a data protection authority.
`;
}
