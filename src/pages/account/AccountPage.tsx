import type { ReactNode } from 'react';
import { SignInForm } from '../../components/account/SignInForm';
import { Badge } from '../../components/Badge';
import { FormScroll, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useUser } from '../../utils/state/store';
import { Credits } from './Credits';
import { LeaveButtons } from './LeaveButtons';
import { Profile } from './Profile';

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
            <Profile key={user.id} user={user} />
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
