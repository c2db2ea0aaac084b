import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSendCodeMutation, useVerifyCodeMutation } from '../../utils/api/account';
import { useMetaQuery } from '../../utils/api/api';
import { signedIn } from '../../utils/state/session';
import { useAppDispatch } from '../../utils/state/store';
import { useSubmit } from '../../utils/state/useSubmit';
import { SPACE, TYPE } from '../../utils/theme/tokens';
import { Button } from '../Button';
import { TextField } from '../Field';
import { Row, Stack } from '../Layout';
import { Notice } from '../Notice';
import { Heading, Text } from '../Text';
import { CodeProgress } from './CodeProgress';

export function SignInForm({ title }: { title: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { data: meta } = useMetaQuery();
  const [sendCode] = useSendCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const { busy, errors, failure, submit, clear } = useSubmit(['email', 'code']);
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [requestIds, setRequestIds] = useState<string[]>([]);
  const codesSent = requestIds.length;

  const askForCode = (): void =>
    submit(async () => {
      const { requestId } = await sendCode({ email }).unwrap();
      setCode('');
      setRequestIds([...requestIds, requestId]);
    });
  const signIn = (): void => submit(async () => void dispatch(signedIn(await verifyCode({ email, code }).unwrap())));
  const changeAddress = (): void => {
    clear();
    setRequestIds([]);
  };

  return (
    <Stack gap="l">
      <Stack gap="xs">
        <Heading>{codesSent ? 'Check your e-mail' : title}</Heading>
        {codesSent ? (
          <CodeProgress requestId={requestIds[codesSent - 1]} email={email.trim()} isRepeat={codesSent > 1} />
        ) : (
          <Text tone="muted">
            We e-mail you a code, so there is no password. If you are new, this creates your account.
          </Text>
        )}
      </Stack>
      {codesSent ? (
        <TextField
          key="code"
          label="Code"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          error={errors.code}
          onChangeText={setCode}
          onSubmitEditing={signIn}
          style={styles.code}
        />
      ) : (
        <TextField
          key="email"
          label="E-mail address"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={email}
          error={errors.email}
          onChangeText={setEmail}
          onSubmitEditing={askForCode}
        />
      )}
      <Notice isError>{failure}</Notice>
      <Button label={codesSent ? 'Sign in' : 'Send code'} busy={busy} onPress={codesSent ? signIn : askForCode} />
      {codesSent > 0 && (
        <Row wrap>
          <Button grow look="quiet" label="Send again" onPress={askForCode} />
          <Button grow look="quiet" label="Change address" onPress={changeAddress} />
        </Row>
      )}
      {meta?.mailInTerminal && (
        <Notice icon="terminal">{`${meta.demo ? 'This is a demo and' : 'This server'} sends no mail. Your code appears in the terminal that runs it.`}</Notice>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ code: { fontSize: TYPE.heading.fontSize, letterSpacing: SPACE.xs } });
