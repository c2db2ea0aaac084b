import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { TermsNotice } from '#src/components/account/LegalLinks';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Heading, Text } from '#src/components/ui/Text';
import { useVerifyLinkMutation, type SignInLink } from '#src/utils/api/account';
import { api } from '#src/utils/api/api';
import { toast } from '#src/utils/device/toast';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { useTermsAcceptance } from '#src/utils/hooks/useTermsAcceptance';
import { APP_SCHEME } from '#src/utils/navigation/routes';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { signedIn } from '#src/utils/state/session';
import { signOut } from '#src/utils/state/signOut';
import { useAppDispatch, useUser } from '#src/utils/state/store';
import { useIsWide } from '#src/utils/theme/useTheme';

/** Waits for a tap: mail scanners open links, and the link may be to someone else's account. */
export function LinkSignIn({ email, link, onGiveUp }: SignInLink & { onGiveUp: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const user = useUser();
  const isPhoneBrowser = !useIsWide() && Platform.OS === 'web';
  const [verifyLink] = useVerifyLinkMutation();

  const acceptingTerms = useTermsAcceptance();
  const { busy, errors, failure, submit } = useSubmit();
  const signIn = (): void =>
    submit(async () => {
      const session = await acceptingTerms(termsVersion => verifyLink({ email, link, termsVersion }).unwrap());
      if (user) {
        await dispatch(signOut);
        // Screens underneath still hold the other member's ads and offers.
        dispatch(api.util.resetApiState());
      }
      dispatch(signedIn(session));
      toast(t('accountPage.signedInAs', { email: session.user.email }));
    });
  const openInApp = (): unknown =>
    Linking.openURL(`${APP_SCHEME}${PAGE_PATHS.SignIn.slice(1)}?${new URLSearchParams({ email, link })}`);

  return (
    <Stack gap="l">
      <Stack gap="xs">
        <Heading>{t('accountPage.linkHeading')}</Heading>
        <Text tone="muted">
          {user
            ? t('accountPage.linkReplaces', { email, current: user.email })
            : t('accountPage.linkSignsIn', { email })}
        </Text>
      </Stack>
      <Notice isError>{failure}</Notice>
      {errors.link || errors.email ? (
        <Button label={t('accountPage.useCode')} onPress={onGiveUp} />
      ) : (
        <>
          <Button label={t('account.signIn')} busy={busy} onPress={signIn} />
          {isPhoneBrowser && <Button look="quiet" label={t('accountPage.openInApp')} onPress={openInApp} />}
          <TermsNotice />
        </>
      )}
    </Stack>
  );
}
