import { useEffect, useState, type ReactNode } from 'react';
import { CodeField, EmailField } from '#src/components/form/MailFields';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { useAskForAddressMutation, useConfirmAddressMutation, useSaveProfileMutation } from '#src/utils/api/account';
import { toast } from '#src/utils/device/toast';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { fieldErrors, type FieldErrors } from '#src/utils/rules/core/fields';
import { codeRequest, type AddressPurpose } from '#src/utils/rules/member/accountInput';
import type { User } from '#src/utils/rules/member/accountViews';
import { refreshProfile } from '#src/utils/state/refreshProfile';
import { profileChanged } from '#src/utils/state/session';
import { useAppDispatch } from '#src/utils/state/store';

/** A new address, and then the code that was sent to it. */
export function AddressForm({ purpose, user }: { purpose: AddressPurpose; user: User }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [askForAddress] = useAskForAddressMutation();
  const [confirmAddress] = useConfirmAddressMutation();
  const [saveProfile] = useSaveProfileMutation();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { busy, errors, failure, submit, clear } = useSubmit({ email, code });
  const current = purpose === 'signIn' ? user.email : user.contactEmail;

  // By the profile and not by the answer, which may have been lost.
  const isDone = sentTo === current;
  useEffect(() => {
    if (!isDone) return;
    toast(t('accountPage.addressChanged'));
    navigation.goBack();
  }, [isDone, navigation, t]);

  async function ask(): Promise<FieldErrors | void> {
    const { data, error } = codeRequest.safeParse({ email });
    if (error) return fieldErrors(t, error);
    // The sign-in address has been confirmed already.
    if (purpose === 'contact' && data.email === user.email && data.email !== current)
      dispatch(profileChanged(await saveProfile({ contactEmail: data.email }).unwrap()));
    else await askForAddress({ purpose, email }).unwrap();
    setCode('');
    setSentTo(data.email);
  }

  async function confirm(): Promise<void> {
    const { data, error } = await confirmAddress({ purpose, code });
    if (data) return void dispatch(profileChanged(data));
    await dispatch(refreshProfile);
    throw error;
  }

  function startAgain(): void {
    clear();
    setSentTo(null);
  }

  return (
    <>
      <Stack gap="xs">
        <Text strong>{current}</Text>
        <Text tone="muted">{t(`accountPage.addressUse.${purpose}`)}</Text>
      </Stack>
      {sentTo ? (
        <CodeField
          hint={t('accountPage.codeOnItsWay', { email: sentTo })}
          value={code}
          error={errors.code}
          onChangeText={setCode}
          onSubmitEditing={() => submit(confirm)}
        />
      ) : (
        <EmailField
          label={t('accountPage.newAddress')}
          value={email}
          error={errors.email}
          onChangeText={setEmail}
          onSubmitEditing={() => submit(ask)}
        />
      )}
      <Notice isError>{failure}</Notice>
      <Button
        label={sentTo ? t('accountPage.useAddress') : t('account.sendCode')}
        busy={busy}
        onPress={() => submit(sentTo ? confirm : ask)}
      />
      {sentTo && (
        <Row wrap>
          <Button grow look="quiet" label={t('ui.sendAgain')} onPress={() => submit(ask)} />
          <Button grow look="quiet" label={t('account.changeAddress')} onPress={startAgain} />
        </Row>
      )}
    </>
  );
}
