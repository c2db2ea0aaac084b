import { useState, type ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { Button } from '#src/components/ui/Button';
import { Sheet } from '#src/components/ui/Sheet';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { offerKindsOf, type OfferKind } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { OfferFields } from './OfferFields';
import { kindLabel, newOfferForm } from './offerForm';

/** A button for each kind of offer that the ad takes, and the sheet that they open. */
export function useMakeOffer(ad: Ad, onSent?: (offer: Offer) => void): { buttons: ReactNode; sheet: ReactNode } {
  const t = useT();
  const [kind, setKind] = useState<OfferKind | null>(null);
  // Held here, so that what was typed outlives a closed sheet or an ended session.
  const [form, setForm] = useState(() => newOfferForm(t, ad));
  const kinds = offerKindsOf(ad);

  const buttons = kinds.map(each => (
    <Button
      key={each}
      grow
      look={each === 'exchange' ? 'secondary' : 'primary'}
      label={kindLabel(t, each, ad)}
      onPress={() => setKind(each)}
    />
  ));
  const sheet = kind && kinds.includes(kind) && (
    <Sheet title={kindLabel(t, kind, ad)} onClose={() => setKind(null)}>
      <MemberGate needsProfile signInTitle={t('offer.signIn')}>
        {() => (
          <OfferFields
            ad={ad}
            kind={kind}
            form={form}
            onChange={changes => setForm({ ...form, ...changes })}
            onSent={offer => {
              setKind(null);
              onSent?.(offer);
            }}
          />
        )}
      </MemberGate>
    </Sheet>
  );
  return { buttons, sheet };
}
