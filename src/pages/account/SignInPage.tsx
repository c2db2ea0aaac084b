import type { StackScreenProps } from '@react-navigation/stack';
import { useEffect, type ReactNode } from 'react';
import { SignInForm } from '#src/components/account/SignInForm';
import { Screen } from '#src/components/shell/Screen';
import { FormScroll } from '#src/components/ui/Layout';
import { useT } from '#src/utils/hooks/useT';
import type { StackParams } from '#src/utils/navigation/routes';
import { useUser } from '#src/utils/state/store';
import { LinkSignIn } from './LinkSignIn';

/** Account as it opens over another screen, such as from a link in mail. It closes once the member is in. */
export function SignInPage({ route, navigation }: StackScreenProps<StackParams, 'SignIn'>): ReactNode {
  const t = useT();
  const user = useUser();
  const { email, link } = route.params ?? {};
  const isDone = user !== null && (!link || user.email === email);
  useEffect(() => {
    if (isDone && navigation.canGoBack()) navigation.goBack();
  }, [navigation, isDone]);

  return (
    <Screen title={t('screen.Account')} leave="close" width="form">
      <FormScroll>
        {email && link ? (
          <LinkSignIn
            key={link}
            email={email}
            link={link}
            onGiveUp={() => navigation.setParams({ email: undefined, link: undefined })}
          />
        ) : (
          <SignInForm title={t('account.signIn')} />
        )}
      </FormScroll>
    </Screen>
  );
}
