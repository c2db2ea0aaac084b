import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { SignInForm } from '#src/components/account/SignInForm';
import { FormScroll } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { apiError } from '#src/utils/api/http';
import { useAddWishMutation, type NewWish } from '#src/utils/api/wishlist';
import { toast, toastError } from '#src/utils/device/toast';
import { useT } from '#src/utils/hooks/useT';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';
import { refreshProfile } from '#src/utils/state/refreshProfile';
import { useAppDispatch, useUser } from '#src/utils/state/store';
import { ConsentSheet } from './ConsentSheet';

export interface WishAdding {
  add: (wish: NewWish) => void;
  busy: boolean;
  /** For items that were added in another way. */
  askConsent: () => void;
  /** For the caller to render: sign-in before a visitor's game is added, and consent after a first one. */
  sheet: ReactNode;
}

interface Outcome {
  data?: WishlistItem;
  error?: unknown;
}

export function useAddWish(onAdded?: (item: WishlistItem) => void): WishAdding {
  const t = useT();
  const dispatch = useAppDispatch();
  const user = useUser();
  const [addWish] = useAddWishMutation();
  const [wanted, setWanted] = useState<NewWish | null>(null);
  const [hasAdded, setHasAdded] = useState(false);
  const userId = user?.id;

  const send = useEffectEvent(async (wish: NewWish): Promise<Outcome> => {
    // A distance needs the profile's place, which is asked for only when the member chooses one.
    const request = addWish({ ...wish, maxKm: user?.placeId ? wish.maxKm : null });
    // The member may have answered on another device, and a no from here would undo that.
    if (!user?.alertsAnswered) await dispatch(refreshProfile);
    return request;
  });
  const settle = useEffectEvent(({ data, error }: Outcome): void => {
    const { status, code, message } = apiError(error);
    // The session has ended, so the game waits for the sign-in.
    if (status === 401) return;
    setWanted(null);
    if (data) onAdded?.(data);
    else if (code === 'refusal.alreadyWished') toast(message);
    else return toastError(message);
    setHasAdded(true);
  });
  useEffect(() => {
    if (wanted && userId) void send(wanted).then(outcome => settle(outcome));
  }, [wanted, userId]);

  const sheet = user
    ? hasAdded && !user.alertsAnswered && <ConsentSheet email={user.email} onClose={() => setHasAdded(false)} />
    : wanted && (
        <Sheet title={t('wish.add')} onClose={() => setWanted(null)}>
          <FormScroll>
            <SignInForm title={t('wish.signIn')} />
          </FormScroll>
        </Sheet>
      );
  return { add: setWanted, busy: Boolean(wanted && user), askConsent: () => setHasAdded(true), sheet };
}
