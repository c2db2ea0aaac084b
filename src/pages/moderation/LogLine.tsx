import type { ReactNode } from 'react';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { clockTime, dayName } from '#src/utils/format/time';
import { dotted } from '#src/utils/rules/ad/adWording';
import { MODERATION_ACTIONS } from '#src/utils/rules/moderation/moderationTerms';
import type { LogEntry } from '#src/utils/rules/moderation/moderationViews';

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
