import type { IconName } from '#src/components/ui/Icon';
import type { ReportKind } from '#src/utils/rules/moderation/moderationTerms';
import type { CaseSummary } from '#src/utils/rules/moderation/moderationViews';
import type { Translator } from '#src/utils/text/translator';

export const KIND_ICONS: Record<ReportKind, IconName> = {
  ad: 'tag',
  member: 'user',
  conversation: 'message-circle',
  rating: 'thumbs-down',
};

export function caseTitle(t: Translator, { kind, title, memberName }: CaseSummary): string {
  if (kind === 'member') return memberName;
  if (kind === 'rating') return t('moderationPage.ratingBy', { name: memberName });
  return kind === 'conversation'
    ? t('moderationPage.messagesFrom', { name: memberName })
    : (title ?? t('moderationPage.anAdBy', { name: memberName }));
}

export function caseKind(t: Translator, { kind, memberName }: CaseSummary): string {
  return t(`moderationPage.kind.${kind}`, { name: memberName });
}
