import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { SignInForm } from '#src/components/account/SignInForm';
import { FormScroll } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { apiError } from '#src/utils/api/http';
import { toast, toastError } from '#src/utils/device/toast';
import type { User } from '#src/utils/rules/member/accountViews';
import { refreshProfile } from '#src/utils/state/refreshProfile';
import { useAppDispatch, useUser } from '#src/utils/state/store';
import { ConsentSheet } from './ConsentSheet';

type Outcome = { error?: unknown };
type Request = (user: User) => Promise<Outcome>;

export interface Following {
  follow: (request: Request) => void;
  busy: boolean;
  /** For items that were added in another way. */
  askConsent: () => void;
  /** For the caller to render: sign-in before a visitor's request, and consent after a first one. */
  sheet: ReactNode;
}

/** For adding what brings alerts: a wish, a saved search or a watched ad. */
export function useFollow(title: string, signInTitle: string): Following {
  const dispatch = useAppDispatch();
  const user = useUser();
  const [wanted, setWanted] = useState<{ request: Request } | null>(null);
  const [hasAdded, setHasAdded] = useState(false);
  const userId = user?.id;

  const send = useEffectEvent(async (request: Request): Promise<Outcome | null> => {
    const outcome = user && request(user);
    // The member may have answered on another device, and a no from here would undo that.
    if (user && !user.alertsAnswered) await dispatch(refreshProfile);
    return outcome;
  });
  const settle = useEffectEvent(({ error }: Outcome): void => {
    const { status, code, message } = apiError(error);
    // The session has ended, so the request waits for the sign-in.
    if (status === 401) return;
    setWanted(null);
    if (code === 'refusal.alreadyWished') toast(message);
    else if (error) return toastError(message);
    setHasAdded(true);
  });
  useEffect(() => {
    if (wanted) void send(wanted.request).then(outcome => outcome && settle(outcome));
  }, [wanted, userId]);

  const sheet = user
    ? hasAdded && !user.alertsAnswered && <ConsentSheet email={user.email} onClose={() => setHasAdded(false)} />
    : wanted && (
        <Sheet title={title} onClose={() => setWanted(null)}>
          <FormScroll>
            <SignInForm title={signInTitle} />
          </FormScroll>
        </Sheet>
      );
  return {
    follow: request => setWanted({ request }),
    busy: Boolean(wanted && user),
    askConsent: () => setHasAdded(true),
    sheet,
  };
}
