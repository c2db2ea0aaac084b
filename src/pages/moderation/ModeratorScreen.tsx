import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopNavigation } from '../../components/TabBar';
import { showTab, useAppNavigation } from '../../utils/navigation/routes';
import { useUser } from '../../utils/state/store';
import { useFreshProfile } from '../../utils/state/useFreshProfile';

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
