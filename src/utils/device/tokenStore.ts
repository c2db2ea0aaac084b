import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const service = 'app.gameclassifieds.session';

export async function loadToken(): Promise<string | null> {
  const saved = await getGenericPassword({ service });
  return saved ? saved.password : null;
}

export async function saveToken(token: string | null): Promise<void> {
  if (token)
    await setGenericPassword('session', token, { service, accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY });
  else await resetGenericPassword({ service });
}
