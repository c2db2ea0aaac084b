import { useSaveProfileMutation } from '#src/utils/api/account';
import { profileChanged } from '#src/utils/state/session';
import { useAppDispatch } from '#src/utils/state/store';

/** Records the member's yes or no to alert mail. It throws the server's refusal. */
export function useSaveEmailAlerts(): (emailAlerts: boolean) => Promise<void> {
  const dispatch = useAppDispatch();
  const [saveProfile] = useSaveProfileMutation();
  return async emailAlerts => void dispatch(profileChanged(await saveProfile({ emailAlerts }).unwrap()));
}
