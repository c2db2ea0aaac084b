import type { ReactNode } from 'react';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { useFreshProfile } from '#src/utils/hooks/useFreshProfile';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useUser } from '#src/utils/state/store';

/** Shows its content to moderators, and a way on to everyone else. */
export function ModeratorScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const user = useUser();
  useFreshProfile();
  return (
    <>
      <TopNavigation />
      <Screen title={title} leave="back">
        {user?.role === 'moderator' ? (
          children
        ) : (
          <EmptyState icon="shield" message={t('moderationPage.onlyModerators')}>
            {user ? (
              <Button label={t('ad.browse')} onPress={() => showTab(navigation, { screen: 'Browse' })} />
            ) : (
              <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
            )}
          </EmptyState>
        )}
      </Screen>
    </>
  );
}
