import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Segments } from '#src/components/ui/Segments';
import type { StackParams } from '#src/utils/navigation/routes';
import { CASE_STATUSES } from '#src/utils/rules/moderation/moderationTerms';
import { CaseList } from './CaseList';
import { Figures } from './Figures';
import { GameList } from './games/GameList';
import { LogList } from './LogList';
import { ModeratorScreen } from './ModeratorScreen';

const SEGMENT_NAMES = { reports: 'Reports', games: 'Games', log: 'Log' };
const SEGMENTS = Object.keys(SEGMENT_NAMES) as (keyof typeof SEGMENT_NAMES)[];

export function ModerationPage({
  route: { params },
  navigation,
}: StackScreenProps<StackParams, 'Moderation'>): ReactNode {
  const segment = SEGMENTS.find(name => name === params?.tab) ?? 'reports';
  const status = CASE_STATUSES.find(name => name === params?.status) ?? 'open';
  return (
    <ModeratorScreen title="Moderation">
      <Figures />
      <Segments
        labels={SEGMENT_NAMES}
        value={segment}
        onChange={tab => navigation.setParams({ tab, status: undefined })}
      />
      {segment === 'reports' && <CaseList status={status} onStatus={next => navigation.setParams({ status: next })} />}
      {segment === 'games' && <GameList />}
      {segment === 'log' && <LogList />}
    </ModeratorScreen>
  );
}
