import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Segments } from '#src/components/ui/Segments';
import { useModerationSummaryQuery } from '#src/utils/api/moderation';
import { useT } from '#src/utils/hooks/useT';
import type { StackParams } from '#src/utils/navigation/routes';
import { CASE_STATUSES } from '#src/utils/rules/moderation/moderationTerms';
import { useUser } from '#src/utils/state/store';
import { CaseList } from './CaseList';
import { Figures } from './Figures';
import { GameList } from './games/GameList';
import { LogList } from './LogList';
import { ModeratorScreen } from './ModeratorScreen';
import { SiteState } from './SiteState';

const SEGMENTS = ['reports', 'games', 'log', 'site'] as const;

export function ModerationPage({
  route: { params },
  navigation,
}: StackScreenProps<StackParams, 'Moderation'>): ReactNode {
  const t = useT();
  const segment = SEGMENTS.find(name => name === params?.tab) ?? 'reports';
  const missing = useModerationSummaryQuery(undefined, { skip: useUser()?.role !== 'moderator' }).currentData?.missing;
  const status = CASE_STATUSES.find(name => name === params?.status) ?? 'open';
  return (
    <ModeratorScreen title={t('screen.Moderation')}>
      <Figures />
      <Segments
        tabs={SEGMENTS}
        nameOf={name => t(`moderationPage.tab.${name}`)}
        counts={{ reports: 0, games: 0, log: 0, site: missing?.length ?? 0 }}
        value={segment}
        onChange={tab => navigation.setParams({ tab, status: undefined })}
      />
      {segment === 'reports' && <CaseList status={status} onStatus={next => navigation.setParams({ status: next })} />}
      {segment === 'games' && <GameList />}
      {segment === 'log' && <LogList />}
      {segment === 'site' && <SiteState missing={missing ?? []} />}
    </ModeratorScreen>
  );
}
