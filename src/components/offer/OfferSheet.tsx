import type { ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { NotLoaded } from '#src/components/ui/NotLoaded';
import { Sheet } from '#src/components/ui/Sheet';
import { useAdQuery } from '#src/utils/api/ads';
import { isGone } from '#src/utils/api/http';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import type { OfferKind } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { OfferFields } from './OfferFields';
import type { OfferForm } from './offerForm';

interface Props {
  title: string;
  adId: string;
  kind: OfferKind;
  form: OfferForm;
  onChange: (changes: Partial<OfferForm>) => void;
  onClose: () => void;
}

/** The offer sheet away from the ad's page. A sent offer opens its conversation. */
export function OfferSheet({ title, ...props }: Props): ReactNode {
  const t = useT();
  return (
    <Sheet title={title} onClose={props.onClose}>
      <MemberGate needsProfile signInTitle={t('offer.signIn')}>
        {() => <Fields {...props} />}
      </MemberGate>
    </Sheet>
  );
}

function Fields({ adId, onClose, ...props }: Omit<Props, 'title'>): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { currentData: ad, error, refetch } = useAdQuery({ id: adId });
  const ending = (message: string): ReactNode => (
    <EmptyState icon="slash" message={message}>
      <Button label={t('offer.backToList')} onPress={onClose} />
    </EmptyState>
  );
  const gone = ending(t('ad.gone'));
  if (!ad || isGone(error)) {
    return (
      <NotLoaded error={error} onRetry={refetch}>
        {gone}
      </NotLoaded>
    );
  }
  if (ad.myOfferStatus) return ending(t('offer.alreadyOffered'));
  if (ad.status !== 'active') return gone;
  if (props.kind === 'exchange' && ad.exchangeMode === 'off') return ending(t('offer.noLongerExchanges'));

  function showConversation({ conversationId }: Offer): void {
    onClose();
    navigation.navigate('Conversation', { id: conversationId });
  }
  return <OfferFields {...props} ad={ad} onSent={showConversation} />;
}
