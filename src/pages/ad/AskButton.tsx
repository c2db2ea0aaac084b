import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { hasProfile, MemberGate } from '#src/components/account/MemberGate';
import { Button } from '#src/components/ui/Button';
import { Sheet } from '#src/components/ui/Sheet';
import { useOpenConversation } from '#src/utils/navigation/useOpenConversation';
import { useUser } from '#src/utils/state/store';

/** Opens the conversation about an ad. A visitor signs in and gives a name on the way. */
export function AskButton({ adId }: { adId: string }): ReactNode {
  const user = useUser();
  const { open, busy } = useOpenConversation();
  const [isIntroducing, setIntroducing] = useState(false);

  function ask(): void {
    setIntroducing(!hasProfile(user));
    if (hasProfile(user)) void open({ adId });
  }
  return (
    <>
      <Button look="secondary" icon="message-circle" label="Ask the seller" busy={busy} onPress={ask} />
      {isIntroducing && (
        <Sheet title="Ask the seller" onClose={() => setIntroducing(false)}>
          <MemberGate needsProfile signInTitle="Sign in to write to the seller">
            {() => <OnArrival run={ask} />}
          </MemberGate>
        </Sheet>
      )}
    </>
  );
}

function OnArrival({ run }: { run: () => void }): ReactNode {
  const arrive = useEffectEvent(run);
  useEffect(() => arrive(), []);
  return null;
}
