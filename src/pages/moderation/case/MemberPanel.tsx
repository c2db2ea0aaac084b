import type { ReactNode } from 'react';
import { MemberLink } from '#src/components/member/MemberLink';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { LogLine } from '#src/pages/moderation/LogLine';
import { longDate } from '#src/utils/format/time';
import { dotted } from '#src/utils/rules/ad/adWording';
import { counted, standingText } from '#src/utils/rules/member/standingWording';
import type { Case } from '#src/utils/rules/moderation/moderationViews';
import { Panel } from './Panel';

export function MemberPanel({ item: { member, memberId, memberName } }: { item: Case }): ReactNode {
  const { createdAt, activeAds, otherCases, history, isDeleted, isSuspended } = member;
  // Only a member with something on show is sure to have a public page.
  const hasPage = activeAds > 0 && !isDeleted && !isSuspended;
  return (
    <Panel title="Member and history" aside={`Joined ${longDate(createdAt)}`}>
      <Stack>
        <MemberLink id={hasPage ? memberId : null} name={memberName} />
        <Text size="small" tone="muted">
          {dotted(counted(activeAds, 'active ad'), standingText(member))}
        </Text>
        <Text size="small" strong={otherCases > 0} tone={otherCases > 0 ? 'danger' : 'muted'}>
          {otherCases > 0 ? `Also reported in ${counted(otherCases, 'other case')}` : 'Not reported for anything else'}
        </Text>
      </Stack>
      {history.map(entry => (
        <LogLine key={entry.id} entry={{ ...entry, memberName: null }} />
      ))}
    </Panel>
  );
}
