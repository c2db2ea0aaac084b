import type { ReactNode } from 'react';
import { Field } from '#src/components/form/Field';
import { Toggle } from '#src/components/form/Toggle';
import { Button } from '#src/components/ui/Button';
import { useSaveProfileMutation } from '#src/utils/api/account';
import { useT } from '#src/utils/hooks/useT';
import type { User } from '#src/utils/rules/member/accountViews';
import { allowPush } from '#src/utils/state/followPush';
import { profileChanged } from '#src/utils/state/session';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';

export function PushSwitches({ user }: { user: User }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [saveProfile] = useSaveProfileMutation();
  const permission = useAppSelector(state => state.push.permission);
  const isBarred = permission === 'denied' || permission === 'unsupported';
  return (
    <Field hint={isBarred ? t(`accountPage.push.${permission}`) : undefined}>
      {(['pushDeals', 'pushWishes'] as const).map(name => (
        <Toggle
          key={name}
          label={t(`accountPage.push.${name}`)}
          isOn={user[name]}
          save={async isOn => dispatch(profileChanged(await saveProfile({ [name]: isOn }).unwrap()))}
        />
      ))}
      {permission === 'undecided' && (
        <Button
          look="secondary"
          icon="bell"
          label={t('accountPage.push.allowHere')}
          onPress={() => dispatch(allowPush)}
        />
      )}
    </Field>
  );
}
