import escapeHtml from 'escape-html';
import type { Context } from '#server/context';
import { findGame } from '#server/features/catalogue/games';
import type { Message } from '#server/infra/mail/transport';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import { LIMITS } from '#src/utils/rules/core/limits';
import { adPath, PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { iconPath } from '#src/utils/rules/core/site';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import type { Due } from './dueAlerts';
import { unsubscribePath } from './unsubscribe';

export async function alertMessage(context: Context, due: Due): Promise<Message> {
  const {
    t,
    items: [{ card, news }],
  } = due;
  // A member's own words stay out of the subject.
  const isConfirmed = (await findGame(context.db, Number(card.gameId)))?.isProvisional === 0;
  const subject = t(`mail.alert.subject.${news === 'cheaper' || news === 'sold' ? news : 'listed'}`, {
    title: isConfirmed ? card.title : t('mail.alert.aWishedGame'),
    price: priceText(t, card),
  });
  return messageOf(context, due, subject, t(`mail.alert.opening.${news === 'aboveLimit' ? 'wish' : news}`));
}

export function digestMessage(context: Context, due: Due, hasMore: boolean): Message {
  const { t, items } = due;
  const digest = hasMore ? 'cutDigest' : 'digest';
  const subject = t(`mail.alert.${digest}.subject`, { count: items.length });
  return messageOf(context, due, subject, t(`mail.alert.${digest}.opening`, { max: LIMITS.alertsPerDay }));
}

function factsOf(t: Translator, { card, news }: Due['items'][number]): string[] {
  const note =
    news === 'sold'
      ? t('ad.state.sold')
      : card.reserved
        ? t('ad.reserved')
        : news === 'cheaper'
          ? t('wish.cheaper')
          : news === 'aboveLimit' && t('wish.aboveLimit');
  return [
    priceText(t, card),
    ...(note ? [note] : []),
    copyFacts(t, card),
    dotted(card.town, card.distanceKm !== null && t('ad.kmAway', { km: card.distanceKm })),
  ];
}

function messageOf({ publicUrl, settings }: Context, due: Due, subject: string, opening: string): Message {
  const { t } = due;
  const url = (path: string): string => new URL(path, publicUrl()).href;
  const [wishlist, unsubscribe] = [url(PAGE_PATHS.Wishlist), url(unsubscribePath(due.unsubscribeToken))];
  const text = [
    opening,
    ...due.items.map(item => [item.card.title, ...factsOf(t, item), url(adPath(item.card.id))].join('\n')),
    `${t('mail.alert.wishlist')}: ${wishlist}\n${t('mail.alert.stop')}: ${unsubscribe}`,
  ].join('\n\n');

  const link = (href: string, label: string, style: string): string =>
    `<a href="${escapeHtml(href)}" style="${style}">${escapeHtml(label)}</a>`;
  const rows = due.items.map(item => {
    const { card } = item;
    const picture = card.coverUrl ?? card.thumbnailUrl;
    const cover = picture ? `<img src="${escapeHtml(url(picture))}" alt="" width="96" style="border-radius:8px">` : '';
    const [price, ...facts] = factsOf(t, item).map(escapeHtml);
    return `<tr><td valign="top" style="padding:0 ${picture ? 16 : 0}px 24px 0">${cover}</td><td valign="top" style="padding-bottom:24px">
<b style="font-size:20px">${price}</b><br>${escapeHtml(card.title)}<br>
<span style="color:#5C5C6B;font-size:14px">${facts.join('<br>')}</span><br>
${link(url(adPath(card.id)), t('mail.alert.see'), 'color:#5B3DE0;font-weight:600')}</td></tr>`;
  });
  const html = `<!doctype html><html lang="${t.language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="font:16px/1.5 system-ui,sans-serif;color:#16161D;background:#FFFFFF;max-width:560px;padding:8px">
<p><img src="${escapeHtml(url(iconPath('any', 192)))}" alt="" width="28" style="vertical-align:middle"> <b>${escapeHtml(settings.siteName)}</b></p>
<p>${escapeHtml(opening)}</p><table role="presentation" cellspacing="0">${rows.join('\n')}</table>
<p style="font-size:14px">${link(wishlist, t('mail.alert.wishlist'), 'color:#5C5C6B')} · ${link(unsubscribe, t('mail.alert.stop'), 'color:#5C5C6B')}</p>
</body></html>`;

  const headers = { 'List-Unsubscribe': `<${unsubscribe}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' };
  return { recipient: due.recipient, subject, text, html, headers };
}
