import type { IconName } from '#src/components/ui/Icon';
import type { CaseStatus, ReportKind } from '#src/utils/rules/moderation/moderationTerms';
import type { CaseSummary } from '#src/utils/rules/moderation/moderationViews';

export const STATUS_NAMES: Record<CaseStatus, string> = { open: 'Open', actioned: 'Acted on', dismissed: 'Dismissed' };

export const KINDS: Record<ReportKind, { name: string; icon: IconName }> = {
  ad: { name: 'Ad', icon: 'tag' },
  member: { name: 'Member', icon: 'user' },
  conversation: { name: 'Conversation', icon: 'message-circle' },
};

export function caseTitle({ kind, title, memberName }: CaseSummary): string {
  if (kind === 'member') return memberName;
  return kind === 'conversation' ? `Messages from ${memberName}` : (title ?? `An ad by ${memberName}`);
}

export function caseKind({ kind, memberName }: CaseSummary): string {
  return kind === 'ad' ? `Ad by ${memberName}` : KINDS[kind].name;
}
