import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

/** `ended` holds the sessions that were signed out of, until the server has heard of it. */
export type TokenSlot = 'session' | 'ended';

const serviceOf = (slot: TokenSlot): string => `app.gameclassifieds.${slot}`;

export async function loadToken(slot: TokenSlot = 'session'): Promise<string | null> {
  const saved = await getGenericPassword({ service: serviceOf(slot) });
  return saved ? saved.password : null;
}

export async function saveToken(token: string | null, slot: TokenSlot = 'session'): Promise<void> {
  const service = serviceOf(slot);
  if (token) await setGenericPassword(slot, token, { service, accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY });
  else await resetGenericPassword({ service });
}
