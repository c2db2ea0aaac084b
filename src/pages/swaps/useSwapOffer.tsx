import { useState, type ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { OfferFields } from '#src/components/offer/OfferFields';
import { newOfferForm, topUpFields, type OfferForm } from '#src/components/offer/offerForm';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { NotLoaded } from '#src/components/ui/NotLoaded';
import { Sheet } from '#src/components/ui/Sheet';
import { useAdQuery } from '#src/utils/api/ads';
import { isGone } from '#src/utils/api/http';
import { useT } from '#src/utils/hooks/useT';
import type { Swap } from '#src/utils/rules/ad/marketViews';
import type { Offer } from '#src/utils/rules/offer/offerViews';

export type SwapStart = Pick<Swap, 'mine' | 'theirs' | 'handover' | 'topUpAmount' | 'topUpPayer'>;

const keyOf = ({ mine, theirs }: SwapStart): string => `${mine.id} ${theirs.id}`;

/** Opens the offer sheet away from the ad's page, filled in with a swap. */
export function useSwapOffer(onSent: (offer: Offer) => void): { open: (swap: SwapStart) => void; sheet: ReactNode } {
  const t = useT();
  const [swap, setSwap] = useState<SwapStart | null>(null);
  // Held here, so that what was typed outlives a closed sheet.
  const [edits, setEdits] = useState<Record<string, Partial<OfferForm>>>({});
  const close = (): void => setSwap(null);

  const sheet = swap && (
    <Sheet title={t('offer.make.exchange')} onClose={close}>
      <MemberGate needsProfile signInTitle={t('offer.signIn')}>
        {() => (
          <SwapFields
            swap={swap}
            edits={edits[keyOf(swap)]}
            onChange={changes => setEdits({ ...edits, [keyOf(swap)]: { ...edits[keyOf(swap)], ...changes } })}
            onClose={close}
            onSent={offer => {
              close();
              onSent(offer);
            }}
          />
        )}
      </MemberGate>
    </Sheet>
  );
  return { open: setSwap, sheet };
}

interface Props {
  swap: SwapStart;
  edits?: Partial<OfferForm>;
  onChange: (changes: Partial<OfferForm>) => void;
  onSent: (offer: Offer) => void;
  onClose: () => void;
}

function SwapFields({ swap, edits, onChange, onSent, onClose }: Props): ReactNode {
  const t = useT();
  const { currentData: ad, error, refetch } = useAdQuery({ id: swap.theirs.id });
  const ending = (message: string): ReactNode => (
    <EmptyState icon="slash" message={message}>
      <Button label={t('swapsPage.backToList')} onPress={onClose} />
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
  if (ad.myOfferStatus) return ending(t('swapsPage.alreadyOffered'));
  if (ad.status !== 'active') return gone;
  if (ad.exchangeMode === 'off') return ending(t('swapsPage.noLongerExchanges'));

  const form = {
    ...newOfferForm(t, ad),
    offeredAd: swap.mine,
    handover: swap.handover,
    ...topUpFields(t, swap),
    ...edits,
  };
  return <OfferFields ad={ad} kind="exchange" form={form} onChange={onChange} onSent={onSent} />;
}
