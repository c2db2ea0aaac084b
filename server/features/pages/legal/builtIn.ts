import { SESSION_LIFETIME } from '#server/features/members/sessions';
import { CODE_LIFETIME } from '#server/features/members/signInMail';
import { UNATTACHED_LIFETIME } from '#server/features/photos/store';
import type { Settings } from '#server/settings';
import { AD_LIFETIME_DAYS } from '#src/utils/rules/ad/adStates';
import type { LegalPageId } from '#src/utils/rules/core/legalViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY, MINUTE } from '#src/utils/rules/core/time';
import { OBJECTION_DAYS, SUSPENSION_KEPT_DAYS, WORDS_KEPT_DAYS } from '#src/utils/rules/moderation/moderationTerms';
import { OFFER_LIFETIME, RATING_DAYS } from '#src/utils/rules/offer/offerStates';
import type { Translator } from '#src/utils/text/translator';
import { escapeMarkdown } from './markdown';

// The built-in pages take each figure from the code that uses it.

function mailLink(email: string): string {
  return `[${escapeMarkdown(email)}](<mailto:${email.split('@').map(encodeURIComponent).join('@')}>)`;
}

function operatorDetails(t: Translator, { demo, operator: { name, address, email } }: Settings): string {
  const given = (text: string | null): string =>
    text === null ? t('legal.notGiven') : escapeMarkdown(text.replace(/,?\s*[\r\n]\s*/g, ', '));
  const details = t('legal.operator', {
    name: given(name),
    address: given(address),
    email: email === null ? given(email) : mailLink(email),
  });
  return demo ? `${t('legal.demo')}\n\n${details}` : details;
}

function otherServices(t: Translator, { mailgun, smtp, fcm, banner, databaseUrl, bonsaiUrl, s3 }: Settings): string {
  const services = [
    databaseUrl && t('legal.service.database'),
    bonsaiUrl && t('legal.service.search'),
    s3 && t('legal.service.storage'),
    t(mailgun ? 'legal.service.mailgun' : smtp ? 'legal.service.smtp' : 'legal.service.noMail'),

    t('legal.service.webPush'),
    fcm && t('legal.service.fcm'),
    t('legal.service.youTube'),
    t('legal.service.adMob'),
    banner && t('legal.service.banner', { host: escapeMarkdown(new URL(banner.imageUrl).host) }),
  ];
  return services.flatMap(service => (service ? `- ${service}` : [])).join('\n');
}

export function builtInText(t: Translator, page: LegalPageId, settings: Settings): string {
  const { email } = settings.operator;
  return t(`legal.${page}`, {
    site: escapeMarkdown(settings.siteName),
    operator: operatorDetails(t, settings),
    contact: email === null ? t('legal.noContact') : mailLink(email),
    services: otherServices(t, settings),
    accountPage: `[${escapeMarkdown((settings.publicUrl ?? '') + PAGE_PATHS.Account)}](${PAGE_PATHS.Account})`,
    adDays: AD_LIFETIME_DAYS,
    offerDays: OFFER_LIFETIME / DAY,
    ratingDays: RATING_DAYS,
    newMemberDays: LIMITS.newMemberDays,
    objectionDays: OBJECTION_DAYS,
    keptDays: WORDS_KEPT_DAYS,
    suspensionDays: SUSPENSION_KEPT_DAYS,
    sessionDays: SESSION_LIFETIME / DAY,
    codeMinutes: CODE_LIFETIME / MINUTE,
    photoDays: UNATTACHED_LIFETIME / DAY,
  });
}
