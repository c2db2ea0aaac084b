import type { ReactNode } from 'react';
import { Stack } from '../../../components/Layout';
import { MemberLink } from '../../../components/MemberLink';
import { Text } from '../../../components/Text';
import { counted, standingText } from '../../../utils/format/standing';
import { longDate } from '../../../utils/format/time';
import { dotted } from '../../../utils/rules/adWording';
import type { Case } from '../../../utils/rules/moderationViews';
import { LogLine } from '../LogLine';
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
