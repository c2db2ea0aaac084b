import type { ReactNode } from 'react';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { useFreshProfile } from '#src/utils/hooks/useFreshProfile';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useUser } from '#src/utils/state/store';

/** Shows its content to moderators, and a way on to everyone else. */
export function ModeratorScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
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
          <EmptyState icon="shield" message="This page is for moderators">
            {user ? (
              <Button label="Browse ads" onPress={() => showTab(navigation, { screen: 'Browse' })} />
            ) : (
              <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
            )}
          </EmptyState>
        )}
      </Screen>
    </>
  );
}
