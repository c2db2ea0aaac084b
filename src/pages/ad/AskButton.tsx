import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { hasProfile, MemberGate } from '#src/components/account/MemberGate';
import { Button } from '#src/components/ui/Button';
import { Sheet } from '#src/components/ui/Sheet';
import { useT } from '#src/utils/hooks/useT';
import { useOpenConversation } from '#src/utils/navigation/useOpenConversation';
import { useUser } from '#src/utils/state/store';

/** Opens the conversation about an ad. A visitor signs in and gives a name on the way. */
export function AskButton({ adId }: { adId: string }): ReactNode {
  const t = useT();
  const user = useUser();
  const { open, busy } = useOpenConversation();
  const [isIntroducing, setIntroducing] = useState(false);

  function ask(): void {
    setIntroducing(!hasProfile(user));
    if (hasProfile(user)) void open({ adId });
  }
  return (
    <>
      <Button look="secondary" icon="message-circle" label={t('adPage.ask')} busy={busy} onPress={ask} />
      {isIntroducing && (
        <Sheet title={t('adPage.ask')} onClose={() => setIntroducing(false)}>
          <MemberGate needsProfile signInTitle={t('adPage.signInToAsk')}>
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
