import { useState, type ReactNode } from 'react';
import type { PagedQuery } from '#src/components/list/PagedList';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { apiError } from '#src/utils/api/http';
import { age } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import type { Report } from '#src/utils/rules/moderation/moderationViews';
import { dotted } from '#src/utils/text/isolate';
import type { Copy } from './copies';
import { Panel } from './Panel';

/** Few enough to leave the member's history in view. */
const SHOWN_AT_FIRST = 4;

interface Props {
  reports: Report[];
  total: number;
  copies: Copy[];
  query: PagedQuery<Report>;
}

export function ReportsPanel({ reports, total, copies, query }: Props): ReactNode {
  const t = useT();
  const [isUnfolded, setUnfolded] = useState(false);
  const shown = isUnfolded ? reports : reports.slice(0, SHOWN_AT_FIRST);
  const counted = shown.filter(report => report.isCounted).length;
  const isFolded = shown.length < reports.length;
  const versions = new Map(copies.flatMap((copy, index) => copy.reports.map(({ id }) => [id, index + 1])));
  return (
    <Panel
      title={t('moderationPage.tab.reports')}
      aside={counted < total ? t('moderationPage.someOf', { shown: counted, total }) : undefined}
    >
      {shown.map(({ id, reason, note, source, isCounted, reporterName, createdAt }) => (
        <Stack key={id}>
          <Text size="small" strong>
            {source === 'edit'
              ? t('moderationPage.edited')
              : dotted(t(`reportReason.${reason}`), !isCounted && t('moderationPage.furtherNote'))}
          </Text>
          {note !== '' && (
            <Text size="small" selectable>
              {note}
            </Text>
          )}
          <Text size="caption" tone="muted">
            {dotted(
              reporterName ?? t(`moderationPage.source.${source}`),
              age(t, createdAt),
              copies.length > 1 && t('moderationPage.version', { number: versions.get(id) ?? 1 }),
            )}
          </Text>
        </Stack>
      ))}
      <Notice isError>{query.isFetchNextPageError ? apiError(query.error).message : null}</Notice>
      {(isFolded || query.hasNextPage) && (
        <Button
          look="secondary"
          label={t('moderationPage.moreReports')}
          busy={query.isFetchingNextPage}
          onPress={() => (isFolded ? setUnfolded(true) : query.fetchNextPage())}
        />
      )}
    </Panel>
  );
}
