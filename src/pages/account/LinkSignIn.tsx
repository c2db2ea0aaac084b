import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { TermsNotice } from '../../components/account/LegalLinks';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Heading, Text } from '../../components/Text';
import { type SignInLink, useSignOutMutation, useVerifyLinkMutation } from '../../utils/api/account';
import { api } from '../../utils/api/api';
import { toast } from '../../utils/device/toast';
import { APP_SCHEME } from '../../utils/navigation/routes';
import { PAGE_PATHS } from '../../utils/rules/pagePaths';
import { signedIn, signedOut } from '../../utils/state/session';
import { useAppDispatch, useUser } from '../../utils/state/store';
import { useSubmit } from '../../utils/state/useSubmit';
import { useTermsAcceptance } from '../../utils/state/useTermsAcceptance';
import { useIsWide } from '../../utils/theme/useTheme';

/** Waits for a tap: mail scanners open links, and the link may be to someone else's account. */
export function LinkSignIn({ email, link, onGiveUp }: SignInLink & { onGiveUp: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const user = useUser();
  const isPhoneBrowser = !useIsWide() && Platform.OS === 'web';
  const [verifyLink] = useVerifyLinkMutation();
  const [endSession] = useSignOutMutation();
  const acceptingTerms = useTermsAcceptance();
  const { busy, errors, failure, submit } = useSubmit();
  const signIn = (): void =>
    submit(async () => {
      const session = await acceptingTerms(termsVersion => verifyLink({ email, link, termsVersion }).unwrap());
      if (user) {
        await endSession();
        dispatch(signedOut());
        // Screens underneath still hold the other member's ads and offers.
        dispatch(api.util.resetApiState());
      }
      dispatch(signedIn(session));
      toast(`Signed in as ${session.user.email}`);
    });
  const openInApp = (): unknown =>
    Linking.openURL(`${APP_SCHEME}${PAGE_PATHS.SignIn.slice(1)}?${new URLSearchParams({ email, link })}`);

  return (
    <Stack gap="l">
      <Stack gap="xs">
        <Heading>Sign in with your link</Heading>
        <Text tone="muted">{`This signs you in as ${email}${user ? `, in place of ${user.email}` : ''}.`}</Text>
      </Stack>
      <Notice isError>{failure}</Notice>
      {errors.link || errors.email ? (
        <Button label="Use a code instead" onPress={onGiveUp} />
      ) : (
        <>
          <Button label="Sign in" busy={busy} onPress={signIn} />
          {isPhoneBrowser && <Button look="quiet" label="I have the app: open it there" onPress={openInApp} />}
          <TermsNotice />
        </>
      )}
    </Stack>
  );
}
