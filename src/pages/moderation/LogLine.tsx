import type { ReactNode } from 'react';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { clockTime, dayName } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import type { LogEntry } from '#src/utils/rules/moderation/moderationViews';
import { dotted } from '#src/utils/text/isolate';

/** What was done, why, and by whom. */
export function LogLine({ entry }: { entry: LogEntry }): ReactNode {
  const t = useT();
  const { action, title, memberName, reason, moderatorName, at } = entry;
  const subject = dotted(title, memberName);
  return (
    <Stack>
      <Text size="small">
        <Text size="small" strong>
          {t(`moderationPage.did.${action}`)}
        </Text>
        {subject && `: ${subject}`}
      </Text>
      {reason !== '' && <Text size="small">{t('format.quoted', { text: reason })}</Text>}
      <Text size="caption" tone="muted">
        {dotted(
          moderatorName ? t('moderationPage.by', { name: moderatorName }) : t('moderationPage.byOperator'),
          `${dayName(t, at)}, ${clockTime(t, at)}`,
        )}
      </Text>
    </Stack>
  );
}
