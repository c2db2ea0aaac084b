import { type ReactNode, useState } from 'react';
import { MemberGate } from '../../components/account/MemberGate';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { showTab, useAppNavigation } from '../../utils/navigation/routes';
import { type OfferKind, offerKindsOf } from '../../utils/rules/offerTerms';
import type { Ad } from '../../utils/rules/views';
import { AdLayout } from './AdLayout';
import { OfferFields } from './OfferFields';
import { kindLabel, newOfferForm } from './offerForm';

export function BuyerView({ ad }: { ad: Ad }): ReactNode {
  const navigation = useAppNavigation();
  const [kind, setKind] = useState<OfferKind | null>(null);
  // Held here, so that what was typed outlives a closed sheet or an ended session.
  const [form, setForm] = useState(() => newOfferForm(ad));
  const showSent = (): void => showTab(navigation, { screen: 'Offers', params: { box: 'sent' } });

  if (ad.myOfferStatus) {
    return (
      <AdLayout ad={ad} note={ad.myOfferStatus === 'accepted' ? 'Your offer was accepted' : 'Your offer is pending'}>
        <Button grow look="secondary" label="See your offer" onPress={showSent} />
      </AdLayout>
    );
  }
  if (ad.status !== 'active') return <AdLayout ad={ad} note={`This ad is ${ad.status} and takes no offers`} />;

  const kinds = offerKindsOf(ad);
  const sheet = kind && kinds.includes(kind) && (
    <Sheet title={kindLabel(kind, ad)} onClose={() => setKind(null)}>
      <MemberGate needsProfile signInTitle="Sign in to make an offer">
        {() => (
          <OfferFields
            ad={ad}
            kind={kind}
            form={form}
            onChange={changes => setForm({ ...form, ...changes })}
            onSent={showSent}
          />
        )}
      </MemberGate>
    </Sheet>
  );
  return (
    <AdLayout
      ad={ad}
      sheet={sheet}
      note={ad.reserved ? 'Reserved, but you can offer in case that deal falls through' : undefined}
    >
      {kinds.map(each => (
        <Button
          key={each}
          grow
          look={each === 'exchange' ? 'secondary' : 'primary'}
          label={kindLabel(each, ad)}
          onPress={() => setKind(each)}
        />
      ))}
    </AdLayout>
  );
}
