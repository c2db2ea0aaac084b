import escapeHtml from 'escape-html';
import type { Context } from '#server/context';
import { findGame } from '#server/features/catalogue/games';
import type { Message } from '#server/infra/mail/transport';
import { copyFacts, dotted, priceText } from '#src/utils/rules/ad/adWording';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import { adPath, PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import type { Due } from './dueAlerts';
import { unsubscribePath } from './unsubscribe';

export async function alertMessage(context: Context, due: Due): Promise<Message> {
  const [card] = due.cards;
  // A member's own words stay out of the subject.
  const isConfirmed = (await findGame(context.db, Number(card.gameId)))?.isProvisional === 0;
  const subject = `${isConfirmed ? card.title : 'A game that you want'} is for sale: ${priceText(card)}`;
  return messageOf(context, due, subject, 'A game on your wishlist is for sale.');
}

export function digestMessage(context: Context, due: Due, hasMore: boolean): Message {
  const count = `${hasMore ? 'Over ' : ''}${due.cards.length}`;
  const subject = `${count} more ${due.cards.length === 1 ? 'ad' : 'ads'} for games on your wishlist`;
  const opening = `These came after the ${LIMITS.alertsPerDay} alerts that we send in a day.`;
  return messageOf(context, due, subject, hasMore ? `${opening} The rest are on your wishlist.` : opening);
}

function factsOf(card: Card): string[] {
  return [
    priceText(card),
    copyFacts(card),
    dotted(card.town, card.distanceKm !== null && `${card.distanceKm} km away`),
  ];
}

function messageOf({ publicUrl }: Context, due: Due, subject: string, opening: string): Message {
  const url = (path: string): string => new URL(path, publicUrl()).href;
  const [wishlist, unsubscribe] = [url(PAGE_PATHS.Wishlist), url(unsubscribePath(due.unsubscribeToken))];
  const text = [
    opening,
    ...due.cards.map(card => [card.title, ...factsOf(card), url(adPath(card.id))].join('\n')),
    `Your wishlist: ${wishlist}\nStop these e-mails: ${unsubscribe}`,
  ].join('\n\n');

  const link = (href: string, label: string, style: string): string =>
    `<a href="${escapeHtml(href)}" style="${style}">${escapeHtml(label)}</a>`;
  const rows = due.cards.map(card => {
    const picture = card.coverUrl ?? card.thumbnailUrl;
    const cover = picture ? `<img src="${escapeHtml(url(picture))}" alt="" width="96" style="border-radius:8px">` : '';
    const [price, ...facts] = factsOf(card).map(escapeHtml);
    return `<tr><td valign="top" style="padding:0 ${picture ? 16 : 0}px 24px 0">${cover}</td><td valign="top" style="padding-bottom:24px">
<b style="font-size:20px">${price}</b><br>${escapeHtml(card.title)}<br>
<span style="color:#5C5C6B;font-size:14px">${facts.join('<br>')}</span><br>
${link(url(adPath(card.id)), 'See the ad', 'color:#5B3DE0;font-weight:600')}</td></tr>`;
  });
  const html = `<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="font:16px/1.5 system-ui,sans-serif;color:#16161D;background:#FFFFFF;max-width:560px;padding:8px">
<p>${escapeHtml(opening)}</p><table role="presentation" cellspacing="0">${rows.join('\n')}</table>
<p style="font-size:14px">${link(wishlist, 'Your wishlist', 'color:#5C5C6B')} · ${link(unsubscribe, 'Stop these e-mails', 'color:#5C5C6B')}</p>
</body></html>`;

  const headers = { 'List-Unsubscribe': `<${unsubscribe}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' };
  return { recipient: due.recipient, subject, text, html, headers };
}
