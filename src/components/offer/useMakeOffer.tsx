import { useState, type ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { Button } from '#src/components/ui/Button';
import { Sheet } from '#src/components/ui/Sheet';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { offerKindsOf, type OfferKind } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { OfferFields } from './OfferFields';
import { kindLabel, NEW_OFFER } from './offerForm';

interface Making {
  buttons: ReactNode;
  sheet: ReactNode;
  /** Opens the sheet with further ads of the seller's. */
  openWith: (extraAdIds: string[]) => void;
}

/** A button for each kind of offer that the ad takes, and the sheet that they open. */
export function useMakeOffer(ad: Ad, onSent?: (offer: Offer) => void): Making {
  const t = useT();
  const [kind, setKind] = useState<OfferKind | null>(null);
  // Held here, so that what was typed outlives a closed sheet or an ended session.
  const [form, setForm] = useState(NEW_OFFER);
  const kinds = offerKindsOf(ad);

  const buttons = kinds.map(each => (
    <Button
      key={each}
      grow
      look={each === kinds[0] ? 'primary' : 'secondary'}
      label={kindLabel(t, each, ad)}
      onPress={() => setKind(each)}
    />
  ));
  const sheet = kind && kinds.includes(kind) && (
    <Sheet
      title={form.extraAdIds.length > 0 ? t('offer.several') : kindLabel(t, kind, ad)}
      onClose={() => setKind(null)}
    >
      <MemberGate needsProfile signInTitle={t('offer.signIn')}>
        {() => (
          <OfferFields
            ad={ad}
            kind={kind}
            form={form}
            onChange={changes => setForm({ ...form, ...changes })}
            onSent={offer => {
              setKind(null);
              setForm({ ...form, extraAdIds: [] });
              onSent?.(offer);
            }}
          />
        )}
      </MemberGate>
    </Sheet>
  );
  function openWith(extraAdIds: string[]): void {
    setForm({ ...form, extraAdIds, amount: null });
    setKind(kinds[0]);
  }

  return { buttons, sheet, openWith };
}
