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
import { useT } from '#src/utils/hooks/useT';
import { useUser } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';
import { AlertsSwitch } from './AlertsSwitch';
import { BlockedMembers } from './BlockedMembers';
import { Credits } from './Credits';
import { DownloadData } from './DownloadData';
import { LanguageChoice } from './LanguageChoice';
import { LeaveButtons } from './LeaveButtons';
import { ModerationButton } from './ModerationButton';
import { PrivacyOptions } from './PrivacyOptions';
import { Profile } from './Profile';

export function AccountPage(): ReactNode {
  const t = useT();
  const user = useUser();
  return (
    <>
      <TopNavigation />
      <Screen
        title={t('screen.Account')}
        leave="back"
        width="form"
        trailing={
          <View style={styles.beta}>
            <Badge label={t('accountPage.beta')} tone="accent" />
          </View>
        }
      >
        <FormScroll>
          {user ? (
            <>
              <Stack gap="xs">
                <Heading>{t('accountPage.profile')}</Heading>
                <Text tone="muted">{t('accountPage.signedInAs', { email: user.email })}</Text>
                {user.displayName !== null && <MemberLink id={user.id} name={t('accountPage.memberPage')} />}
              </Stack>
              {user.role === 'moderator' && <ModerationButton />}
              {user.suspension ? <Suspension {...user.suspension} /> : <Profile key={user.id} user={user} />}
              <LanguageChoice /> <AlertsSwitch user={user} />
              <BlockedMembers />
              <Stack gap="s">
                <DownloadData />
                <LeaveButtons user={user} />
              </Stack>
              <LegalLinks />
            </>
          ) : (
            <>
              <SignInForm title={t('accountPage.signIn')} />
              <Text size="small" tone="muted">
                {t('accountPage.signInForData')}
              </Text>{' '}
              <LanguageChoice />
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
