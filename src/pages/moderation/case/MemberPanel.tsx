import type { ReactNode } from 'react';
import { MemberLink } from '#src/components/member/MemberLink';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { LogLine } from '#src/pages/moderation/LogLine';
import { longDate } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { standingText } from '#src/utils/rules/member/standingWording';
import type { Case } from '#src/utils/rules/moderation/moderationViews';
import { dotted } from '#src/utils/text/isolate';
import { Panel } from './Panel';

export function MemberPanel({ item: { member, memberId, memberName } }: { item: Case }): ReactNode {
  const t = useT();
  const { createdAt, activeAds, otherCases, history, isDeleted, isSuspended } = member;
  // Only a member with something on show is sure to have a public page.
  const hasPage = activeAds > 0 && !isDeleted && !isSuspended;
  return (
    <Panel title={t('moderationPage.history')} aside={t('moderationPage.joined', { date: longDate(t, createdAt) })}>
      <Stack>
        <MemberLink id={hasPage ? memberId : null} name={memberName} />
        <Text size="small" tone="muted">
          {dotted(t('moderationPage.activeAds', { count: activeAds }), standingText(t, member))}
        </Text>
        <Text size="small" strong={otherCases > 0} tone={otherCases > 0 ? 'danger' : 'muted'}>
          {otherCases > 0
            ? t('moderationPage.alsoReported', { count: otherCases })
            : t('moderationPage.notOtherwiseReported')}
        </Text>
      </Stack>
      {history.map(entry => (
        <LogLine key={entry.id} entry={{ ...entry, memberName: null }} />
      ))}
    </Panel>
  );
}
