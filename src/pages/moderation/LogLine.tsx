import type { ReactNode } from 'react';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { clockTime, dayName } from '../../utils/format/time';
import { dotted } from '../../utils/rules/adWording';
import { MODERATION_ACTIONS } from '../../utils/rules/moderationTerms';
import type { LogEntry } from '../../utils/rules/moderationViews';

/** What was done, why, and by whom. */
export function LogLine({ entry }: { entry: LogEntry }): ReactNode {
  const { action, title, memberName, reason, moderatorName, at } = entry;
  const subject = dotted(title, memberName);
  return (
    <Stack>
      <Text size="small">
        <Text size="small" strong>
          {MODERATION_ACTIONS[action]}
        </Text>
        {subject && `: ${subject}`}
      </Text>
      {reason !== '' && <Text size="small">“{reason}”</Text>}
      <Text size="caption" tone="muted">
        {dotted(`By ${moderatorName ?? 'the operator'}`, `${dayName(at)}, ${clockTime(at)}`)}
      </Text>
    </Stack>
  );
}
