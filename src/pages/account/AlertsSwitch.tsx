import type { ReactNode } from 'react';
import { Field } from '#src/components/form/Field';
import { Toggle } from '#src/components/form/Toggle';
import { useFreshProfile } from '#src/utils/hooks/useFreshProfile';
import { useSaveEmailAlerts } from '#src/utils/hooks/useSaveEmailAlerts';
import { useT } from '#src/utils/hooks/useT';
import type { User } from '#src/utils/rules/member/accountViews';

export function AlertsSwitch({ user }: { user: User }): ReactNode {
  const t = useT();
  const save = useSaveEmailAlerts();
  useFreshProfile();
  return (
    <Field hint={t('accountPage.alertsHint', { email: user.email })}>
      <Toggle label={t('accountPage.alerts')} isOn={user.emailAlerts} save={save} />
    </Field>
  );
}
