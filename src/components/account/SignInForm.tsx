import type { ReactNode } from 'react';
import { CodeField, EmailField } from '#src/components/form/MailFields';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Heading, Text } from '#src/components/ui/Text';
import { useSendCodeMutation, useVerifyCodeMutation } from '#src/utils/api/account';
import { useMetaQuery } from '#src/utils/api/api';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { useTermsAcceptance } from '#src/utils/hooks/useTermsAcceptance';
import { codeRequested, signedIn, signInTyped } from '#src/utils/state/session';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { CodeProgress } from './CodeProgress';
import { TermsNotice } from './LegalLinks';

export function SignInForm({ title }: { title: string }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { data: meta } = useMetaQuery();
  const [sendCode] = useSendCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const sent = useAppSelector(state => state.session.codeRequest);
  const { email: typedEmail, code } = useAppSelector(state => state.session.typed);
  const setEmail = (text: string): unknown => dispatch(signInTyped({ email: text }));
  const setCode = (text: string): unknown => dispatch(signInTyped({ code: text }));
  const acceptingTerms = useTermsAcceptance();
  const email = sent?.email ?? typedEmail;
  const { busy, errors, failure, submit, clear } = useSubmit({ email, code });

  const askForCode = (): void =>
    submit(async () => {
      const { requestId } = await sendCode({ email }).unwrap();
      setCode('');
      dispatch(codeRequested({ email: email.trim(), requestId, isRepeat: sent !== null }));
    });
  const signIn = (): void =>
    submit(async () => {
      const session = await acceptingTerms(termsVersion => verifyCode({ email, code, termsVersion }).unwrap());
      dispatch(signedIn(session));
    });
  const changeAddress = (): void => {
    clear();
    dispatch(codeRequested(null));
  };

  return (
    <Stack gap="l">
      <Stack gap="xs">
        <Heading>{sent ? t('account.checkMail') : title}</Heading>
        {sent ? <CodeProgress {...sent} /> : <Text tone="muted">{t('account.noPassword')}</Text>}
      </Stack>
      {sent ? (
        <CodeField value={code} error={errors.code} onChangeText={setCode} onSubmitEditing={signIn} />
      ) : (
        <EmailField
          label={t('account.email')}
          enterKeyHint="send"
          value={email}
          error={errors.email}
          onChangeText={setEmail}
          onSubmitEditing={askForCode}
        />
      )}
      <Notice isError>{failure}</Notice>
      <Button
        label={sent ? t('account.signIn') : t('account.sendCode')}
        busy={busy}
        onPress={sent ? signIn : askForCode}
      />
      {sent && (
        <Row wrap>
          <Button grow look="quiet" label={t('ui.sendAgain')} onPress={askForCode} />
          <Button grow look="quiet" label={t('account.changeAddress')} onPress={changeAddress} />
        </Row>
      )}
      <TermsNotice />
      {meta?.mailInTerminal && (
        <Notice icon="terminal">{t(meta.demo ? 'account.demoSendsNoMail' : 'account.serverSendsNoMail')}</Notice>
      )}
    </Stack>
  );
}
