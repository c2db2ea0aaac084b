import type { StackScreenProps } from '@react-navigation/stack';
import { useEffect, type ReactNode } from 'react';
import { ReportAndBlock } from '#src/components/safety/ReportAndBlock';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Button, IconButton } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { NotLoaded } from '#src/components/ui/NotLoaded';
import { isGone } from '#src/utils/api/http';
import { useMemberQuery } from '#src/utils/api/members';
import { sharePage } from '#src/utils/device/sharePage';
import { useT } from '#src/utils/hooks/useT';
import { showTab, type StackParams } from '#src/utils/navigation/routes';
import { memberPath } from '#src/utils/rules/core/pagePaths';
import { MemberContent } from './MemberContent';

export function MemberPage({ route, navigation }: StackScreenProps<StackParams, 'Member'>): ReactNode {
  const t = useT();
  const { id } = route.params;
  const { currentData, error, refetch } = useMemberQuery(id, { refetchOnFocus: true, refetchOnMountOrArgChange: true });
  const member = isGone(error) ? undefined : currentData;
  const title = member?.displayName ?? t('screen.Member');
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const actions = member?.isPublic && (
    <>
      <ReportAndBlock
        subject={{ kind: 'member', id: member.id }}
        other={{ id: member.id, name: member.displayName, isBlocked: member.isBlocked }}
      />
      <IconButton label={t('ui.share')} icon="share-2" onPress={() => sharePage(title, memberPath(member.id))} />
    </>
  );
  return (
    <>
      <TopNavigation />
      <Screen leave="back" trailing={actions}>
        {member ? (
          <MemberContent key={member.id} member={member} refetchMember={refetch} />
        ) : (
          <NotLoaded error={error} onRetry={refetch}>
            <EmptyState icon="user-x" message={t('memberPage.missing')}>
              <Button label={t('ad.browse')} onPress={() => showTab(navigation, { screen: 'Browse' })} />
            </EmptyState>
          </NotLoaded>
        )}
      </Screen>
    </>
  );
}
