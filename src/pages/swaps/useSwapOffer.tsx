import { type ReactNode, useState } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { OfferFields } from '#src/components/offer/OfferFields';
import { newOfferForm, type OfferForm, topUpFields } from '#src/components/offer/offerForm';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { NotLoaded } from '#src/components/ui/NotLoaded';
import { Sheet } from '#src/components/ui/Sheet';
import { useAdQuery } from '#src/utils/api/ads';
import { isGone } from '#src/utils/api/http';
import type { Swap } from '#src/utils/rules/ad/marketViews';

export type SwapStart = Pick<Swap, 'mine' | 'theirs' | 'handover' | 'topUpAmount' | 'topUpPayer'>;

const keyOf = ({ mine, theirs }: SwapStart): string => `${mine.id} ${theirs.id}`;

/** Opens the offer sheet away from the ad's page, filled in with a swap. */
export function useSwapOffer(onSent?: () => void): { open: (swap: SwapStart) => void; sheet: ReactNode } {
  const [swap, setSwap] = useState<SwapStart | null>(null);
  // Held here, so that what was typed outlives a closed sheet.
  const [edits, setEdits] = useState<Record<string, Partial<OfferForm>>>({});
  const close = (): void => setSwap(null);

  const sheet = swap && (
    <Sheet title="Propose exchange" onClose={close}>
      <MemberGate needsProfile signInTitle="Sign in to make an offer">
        {() => (
          <SwapFields
            swap={swap}
            edits={edits[keyOf(swap)]}
            onChange={changes => setEdits({ ...edits, [keyOf(swap)]: { ...edits[keyOf(swap)], ...changes } })}
            onClose={close}
            onSent={() => {
              close();
              onSent?.();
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
  onSent: () => void;
  onClose: () => void;
}

function SwapFields({ swap, edits, onChange, onSent, onClose }: Props): ReactNode {
  const { currentData: ad, error, refetch } = useAdQuery({ id: swap.theirs.id });
  const ending = (message: string): ReactNode => (
    <EmptyState icon="slash" message={message}>
      <Button label="Back to the list" onPress={onClose} />
    </EmptyState>
  );
  const gone = ending('This ad is no longer available');
  if (!ad || isGone(error)) {
    return (
      <NotLoaded error={error} onRetry={refetch}>
        {gone}
      </NotLoaded>
    );
  }
  if (ad.myOfferStatus) return ending('You already have an offer on this ad');
  if (ad.status !== 'active') return gone;
  if (ad.exchangeMode === 'off') return ending('This ad no longer takes exchanges');

  const form = { ...newOfferForm(ad), offeredAd: swap.mine, handover: swap.handover, ...topUpFields(swap), ...edits };
  return <OfferFields ad={ad} kind="exchange" form={form} onChange={onChange} onSent={onSent} />;
}
