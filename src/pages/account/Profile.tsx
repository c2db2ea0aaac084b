import { useState, type ReactNode } from 'react';
import { ProfileForm } from '#src/components/account/ProfileForm';
import { Suspension } from '#src/components/account/Restriction';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { Stack } from '#src/components/ui/Layout';
import { useCountAdsAtMutation, useMoveAdsMutation } from '#src/utils/api/account';
import { toast, toastError } from '#src/utils/device/toast';
import { placeOfUser } from '#src/utils/format/place';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import type { User } from '#src/utils/rules/member/accountViews';
import type { PlaceName } from '#src/utils/rules/place/placeViews';
import { AccountRow } from './AccountRow';

/** The profile form, and after a change of place the question whether the ads come along. */
export function Profile({ user }: { user: User }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const [countAdsAt] = useCountAdsAtMutation();
  const [moveAds] = useMoveAdsMutation();
  const [left, setLeft] = useState<{ place: PlaceName; ads: number } | null>(null);

  async function onSaved(saved: User): Promise<void> {
    toast(t('accountPage.profileSaved'));
    const place = placeOfUser(user);
    if (!place || place.id === saved.placeId) return;
    const { data } = await countAdsAt(place.id);
    if (!data) toastError(t('accountPage.adsStay', { town: place.town }));
    else if (data.count > 0) setLeft({ place, ads: data.count });
  }

  const town = user.town ?? '';
  if (user.suspension) return <Suspension {...user.suspension} />;
  return (
    <>
      <ProfileForm user={user} onSaved={onSaved} />
      <Stack>
        <AccountRow
          leadsOn
          icon="mail"
          label={t('accountPage.part.contact')}
          value={user.contactEmail}
          onPress={() => navigation.push('Account', { part: 'contact' })}
        />
        {user.displayName !== null && (
          <AccountRow
            leadsOn
            icon="eye"
            label={t('accountPage.memberPage')}
            onPress={() => navigation.push('Member', { id: user.id })}
          />
        )}
      </Stack>
      {left && (
        <ConfirmSheet
          title={t('accountPage.moveQuestion', { count: left.ads })}
          consequence={t('accountPage.moveEffect', { count: left.ads, town: left.place.town })}
          confirmLabel={t('accountPage.moveTo', { town })}
          cancelLabel={t('accountPage.leaveThere')}
          onConfirm={async () => {
            await moveAds(left.place.id).unwrap();
            toast(t('accountPage.moved', { town }));
          }}
          onClose={() => setLeft(null)}
        />
      )}
    </>
  );
}
