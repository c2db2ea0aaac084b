import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { hasProfile, MemberGate } from '#src/components/account/MemberGate';
import { Button } from '#src/components/ui/Button';
import { Sheet } from '#src/components/ui/Sheet';
import { useOpenConversationMutation } from '#src/utils/api/conversations';
import { apiError } from '#src/utils/api/http';
import { toastError } from '#src/utils/device/toast';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { useUser } from '#src/utils/state/store';

/** Opens the conversation about an ad. A visitor signs in and gives a name on the way. */
export function AskButton({ adId }: { adId: string }): ReactNode {
  const t = useT();
  const user = useUser();
  const navigation = useAppNavigation();
  const [openConversation, { isLoading }] = useOpenConversationMutation();
  const [isIntroducing, setIntroducing] = useState(false);

  async function open(): Promise<void> {
    const { data, error } = await openConversation(adId);
    if (!data) toastError(apiError(error).message);
    // A slow answer must not pull the member away from where they have gone since.
    else if (navigation.isFocused()) navigation.navigate('Conversation', { id: data.id });
  }

  function ask(): void {
    setIntroducing(!hasProfile(user));
    if (hasProfile(user)) void open();
  }
  return (
    <>
      <Button look="secondary" icon="message-circle" label={t('adPage.ask')} busy={isLoading} onPress={ask} />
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
