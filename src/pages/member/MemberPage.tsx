import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactNode, useEffect } from 'react';
import { Button, IconButton } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { TopNavigation } from '../../components/TabBar';
import { apiError } from '../../utils/api/http';
import { useMemberQuery } from '../../utils/api/members';
import { sharePage } from '../../utils/device/sharePage';
import { showTab, type StackParams } from '../../utils/navigation/routes';
import { memberPath } from '../../utils/rules/pagePaths';
import { MemberContent } from './MemberContent';

export function MemberPage({ route, navigation }: StackScreenProps<StackParams, 'Member'>): ReactNode {
  const { id } = route.params;
  const { currentData, error, refetch } = useMemberQuery(id, { refetchOnFocus: true, refetchOnMountOrArgChange: true });
  const isGone = apiError(error).status === 404;
  const member = isGone ? undefined : currentData;
  const title = member?.displayName ?? 'Member';
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const share = member?.isPublic && (
    <IconButton label="Share" icon="share-2" onPress={() => sharePage(title, memberPath(member.id))} />
  );
  return (
    <>
      <TopNavigation />
      <Screen leave="back" trailing={share}>
        {member ? (
          <MemberContent key={member.id} member={member} refetchMember={refetch} />
        ) : isGone ? (
          <EmptyState icon="user-x" message="There is no member at this address">
            <Button label="Browse ads" onPress={() => showTab(navigation, { screen: 'Browse' })} />
          </EmptyState>
        ) : error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Spinner />
        )}
      </Screen>
    </>
  );
}
