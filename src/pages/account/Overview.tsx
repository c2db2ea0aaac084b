import type { ReactNode } from 'react';
import { LegalLinks } from '#src/components/account/LegalLinks';
import { Suspension } from '#src/components/account/Restriction';
import type { IconName } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation, type AccountPart } from '#src/utils/navigation/routes';
import type { User } from '#src/utils/rules/member/accountViews';
import { dotted } from '#src/utils/text/isolate';
import { AccountRow } from './AccountRow';
import { AlertsSwitch } from './AlertsSwitch';
import { BlockedMembers } from './BlockedMembers';
import { DownloadData } from './DownloadData';
import { LanguageChoice } from './LanguageChoice';
import { LeaveButtons } from './LeaveButtons';
import { PushSwitches } from './PushSwitches';

export function Overview({ user }: { user: User }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const row = (part: AccountPart, icon: IconName, value?: string): ReactNode => (
    <AccountRow
      leadsOn
      icon={icon}
      label={t(`accountPage.part.${part}`)}
      value={value}
      onPress={() => navigation.push('Account', { part })}
    />
  );
  return (
    <>
      {user.suspension && <Suspension {...user.suspension} />}
      <Stack>
        {!user.suspension && row('profile', 'user', dotted(user.displayName, user.town))}
        {row('signIn', 'mail', user.email)}
        {row('devices', 'smartphone')}
        {user.role === 'moderator' && (
          <AccountRow
            leadsOn
            icon="shield"
            label={t('screen.Moderation')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </Stack>
      <LanguageChoice />
      <PushSwitches user={user} />
      <AlertsSwitch user={user} />
      <BlockedMembers />
      <Stack>
        <DownloadData />
        <LeaveButtons user={user} />
      </Stack>
      <LegalLinks />
    </>
  );
}
