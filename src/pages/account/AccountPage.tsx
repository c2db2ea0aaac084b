import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignInForm } from '#src/components/account/SignInForm';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Badge } from '#src/components/ui/Badge';
import { FormScroll } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { ACCOUNT_PARTS, type AccountPart, type StackParams } from '#src/utils/navigation/routes';
import type { User } from '#src/utils/rules/member/accountViews';
import { useUser } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';
import { AddressForm } from './AddressForm';
import { Credits } from './Credits';
import { Devices } from './Devices';
import { LanguageChoice } from './LanguageChoice';
import { Overview } from './Overview';
import { PrivacyOptions } from './PrivacyOptions';
import { Profile } from './Profile';

const PARTS: Record<AccountPart, (user: User) => ReactNode> = {
  profile: user => <Profile key={user.id} user={user} />,
  signIn: user => <AddressForm purpose="signIn" user={user} />,
  contact: user => <AddressForm purpose="contact" user={user} />,
  devices: () => <Devices />,
};

export function AccountPage({ route }: StackScreenProps<StackParams, 'Account'>): ReactNode {
  const t = useT();
  const user = useUser();
  const part = user && ACCOUNT_PARTS.find(name => name === route.params?.part);
  return (
    <>
      <TopNavigation />
      <Screen
        title={part ? t(`accountPage.part.${part}`) : t('screen.Account')}
        leave="back"
        width="form"
        trailing={
          !part && (
            <View style={styles.beta}>
              <Badge label={t('accountPage.beta')} tone="accent" />
            </View>
          )
        }
      >
        <FormScroll>
          {part ? (
            PARTS[part](user)
          ) : (
            <>
              {user ? <Overview user={user} /> : <SignedOut />}
              <PrivacyOptions />
              <Credits />
            </>
          )}
        </FormScroll>
      </Screen>
    </>
  );
}

function SignedOut(): ReactNode {
  const t = useT();
  return (
    <>
      <SignInForm title={t('accountPage.signIn')} />
      <Text size="small" tone="muted">
        {t('accountPage.signInForData')}
      </Text>
      <LanguageChoice />
    </>
  );
}

const styles = StyleSheet.create({ beta: { paddingRight: SPACE.m } });
