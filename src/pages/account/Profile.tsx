import { type ReactNode, useState } from 'react';
import { ProfileForm } from '#src/components/account/ProfileForm';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { useCountAdsAtMutation, useMoveAdsMutation } from '#src/utils/api/account';
import { toast, toastError } from '#src/utils/device/toast';
import { placeOfUser } from '#src/utils/format/place';
import type { User } from '#src/utils/rules/member/accountViews';
import type { PlaceName } from '#src/utils/rules/place/placeViews';

/** The profile form, and after a change of place the question whether the ads come along. */
export function Profile({ user }: { user: User }): ReactNode {
  const [countAdsAt] = useCountAdsAtMutation();
  const [moveAds] = useMoveAdsMutation();
  const [left, setLeft] = useState<{ place: PlaceName; ads: number } | null>(null);

  async function onSaved(saved: User): Promise<void> {
    toast('Profile saved');
    const place = placeOfUser(user);
    if (!place || place.id === saved.placeId) return;
    const { data } = await countAdsAt(place.id);
    if (!data) toastError(`Your ads, if you have any, stay in ${place.town}. Edit one to move it`);
    else if (data.count > 0) setLeft({ place, ads: data.count });
  }

  const ads = left?.ads === 1 ? 'ad' : `${left?.ads} ads`;
  return (
    <>
      <ProfileForm user={user} onSaved={onSaved} />
      {left && (
        <ConfirmSheet
          title={`Move your ${ads} too?`}
          consequence={`Buyers still see your ${ads} in ${left.place.town}, and get the distance from there.`}
          confirmLabel={`Move to ${user.town}`}
          cancelLabel="Leave there"
          onConfirm={async () => {
            await moveAds(left.place.id).unwrap();
            toast(`Moved to ${user.town}`);
          }}
          onClose={() => setLeft(null)}
        />
      )}
    </>
  );
}
