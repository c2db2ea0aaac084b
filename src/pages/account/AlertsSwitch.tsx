import type { ReactNode } from 'react';
import { Field } from '#src/components/form/Field';
import { Toggle } from '#src/components/form/Toggle';
import { useFreshProfile } from '#src/utils/hooks/useFreshProfile';
import { useSaveEmailAlerts } from '#src/utils/hooks/useSaveEmailAlerts';
import type { User } from '#src/utils/rules/member/accountViews';

export function AlertsSwitch({ user }: { user: User }): ReactNode {
  const save = useSaveEmailAlerts();
  useFreshProfile();
  return (
    <Field hint={`Sent to ${user.email} when a game on your wishlist is listed`}>
      <Toggle label="E-mail alerts" isOn={user.emailAlerts} save={save} />
    </Field>
  );
}
