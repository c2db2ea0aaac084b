import type { ReactNode } from 'react';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import type { Draft } from '#src/utils/drafts/drafts';
import { DESCRIBE_PART } from '#src/utils/drafts/partWording';
import { useT } from '#src/utils/hooks/useT';
import { dotted } from '#src/utils/text/isolate';

/** Every term of every row, as it will be published. */
export function Summary({ rows }: { rows: Draft[] }): ReactNode {
  const t = useT();
  return (
    <Stack role="list" aria-label={t('sellSeveralPage.summary')} gap="m">
      {rows.map(({ id, form }) => (
        <Stack key={id} role="listitem">
          <Text size="small" strong>
            {dotted(DESCRIBE_PART.game(form, t), DESCRIBE_PART.price(form, t))}
          </Text>
          <Text size="small" tone="muted">
            {dotted(
              DESCRIBE_PART.condition(form, t),
              form.edition,
              form.exchangeMode !== 'off' && `${t('method.exchange')}: ${DESCRIBE_PART.exchange(form, t)}`,
            )}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
