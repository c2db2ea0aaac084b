import { type ReactNode, useEffect } from 'react';
import { ProfileForm } from '../../components/account/ProfileForm';
import { SignInForm } from '../../components/account/SignInForm';
import { Badge } from '../../components/Badge';
import { FormScroll, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useAppNavigation } from '../../utils/navigation/routes';
import { useAppSelector, useUser } from '../../utils/state/store';
import { Credits } from './Credits';
import { LeaveButtons } from './LeaveButtons';

export function AccountPage(): ReactNode {
  const user = useUser();
  return (
    <Screen title="Account" width="form" trailing={<Badge label="Beta" tone="accent" />}>
      <FormScroll>
        {user ? (
          <>
            <Stack gap="xs">
              <Heading>Profile</Heading>
              <Text tone="muted">Signed in as {user.email}</Text>
            </Stack>
            <ProfileForm key={`${user.id} ${user.placeId}`} user={user} />
            <LeaveButtons user={user} />
          </>
        ) : (
          <SignInForm title="Sign in to sell, buy and swap" />
        )}
        <Credits />
      </FormScroll>
    </Screen>
  );
}

/** Account as it opens over another screen when a session has ended. It closes once the member is back. */
export function SignInPage(): ReactNode {
  const navigation = useAppNavigation();
  const { user, expired } = useAppSelector(state => state.session);
  useEffect(() => {
    if (user && navigation.canGoBack()) navigation.goBack();
  }, [navigation, user]);
  return (
    <Screen title="Account" leave="close" width="form">
      <FormScroll>
        <SignInForm title={expired ? 'Your session has ended. Sign in again' : 'Sign in'} />
      </FormScroll>
    </Screen>
  );
}
