import type { ReactNode } from 'react';
import { Field } from '../../components/Field';
import { Toggle } from '../../components/Toggle';
import type { User } from '../../utils/rules/views';
import { useFreshProfile } from '../../utils/state/useFreshProfile';
import { useSaveEmailAlerts } from '../../utils/state/useSaveEmailAlerts';

export function AlertsSwitch({ user }: { user: User }): ReactNode {
  const save = useSaveEmailAlerts();
  useFreshProfile();
  return (
    <Field hint={`Sent to ${user.email} when a game on your wishlist is listed`}>
      <Toggle label="E-mail alerts" isOn={user.emailAlerts} save={save} />
    </Field>
  );
}
