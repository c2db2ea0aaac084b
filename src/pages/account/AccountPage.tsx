import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegalLinks } from '#src/components/account/LegalLinks';
import { Suspension } from '#src/components/account/Restriction';
import { SignInForm } from '#src/components/account/SignInForm';
import { MemberLink } from '#src/components/member/MemberLink';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Badge } from '#src/components/ui/Badge';
import { FormScroll, Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { useUser } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';
import { AlertsSwitch } from './AlertsSwitch';
import { BlockedMembers } from './BlockedMembers';
import { Credits } from './Credits';
import { DownloadData } from './DownloadData';
import { LeaveButtons } from './LeaveButtons';
import { ModerationButton } from './ModerationButton';
import { PrivacyOptions } from './PrivacyOptions';
import { Profile } from './Profile';

export function AccountPage(): ReactNode {
  const user = useUser();
  return (
    <>
      <TopNavigation />
      <Screen
        title="Account"
        leave="back"
        width="form"
        trailing={
          <View style={styles.beta}>
            <Badge label="Beta" tone="accent" />
          </View>
        }
      >
        <FormScroll>
          {user ? (
            <>
              <Stack gap="xs">
                <Heading>Profile</Heading>
                <Text tone="muted">Signed in as {user.email}</Text>
                {user.displayName !== null && <MemberLink id={user.id} name="Your member page" />}
              </Stack>
              {user.role === 'moderator' && <ModerationButton />}
              {user.suspension ? <Suspension {...user.suspension} /> : <Profile key={user.id} user={user} />}
              <AlertsSwitch user={user} />
              <BlockedMembers />
              <Stack gap="s">
                <DownloadData />
                <LeaveButtons user={user} />
              </Stack>
              <LegalLinks />
            </>
          ) : (
            <>
              <SignInForm title="Sign in to sell, buy and swap" />
              <Text size="small" tone="muted">
                To download your data or delete your account, sign in first.
              </Text>
            </>
          )}
          <PrivacyOptions />
          <Credits />
        </FormScroll>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({ beta: { paddingRight: SPACE.m } });
