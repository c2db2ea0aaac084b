import { useSaveProfileMutation } from '../api/account';
import { profileChanged } from './session';
import { useAppDispatch } from './store';

/** Records the member's yes or no to alert mail. It throws the server's refusal. */
export function useSaveEmailAlerts(): (emailAlerts: boolean) => Promise<void> {
  const dispatch = useAppDispatch();
  const [saveProfile] = useSaveProfileMutation();
  return async emailAlerts => void dispatch(profileChanged(await saveProfile({ emailAlerts }).unwrap()));
}
