import { useState, type ReactNode } from 'react';
import { ListingPicker } from '#src/components/offer/ListingPicker';
import { NEW_OFFER, type OfferForm } from '#src/components/offer/offerForm';
import { OfferSheet } from '#src/components/offer/OfferSheet';
import { Button } from '#src/components/ui/Button';
import { Sheet } from '#src/components/ui/Sheet';
import { useT } from '#src/utils/hooks/useT';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import { goTogether } from '#src/utils/rules/offer/offerInput';
import { OFFER_TYPES } from '#src/utils/rules/offer/offerTerms';

/** Ticks some of a member's ads, and makes one offer for them. */
export function useChooseSeveral(memberId: string): { button: ReactNode; sheet: ReactNode } {
  const t = useT();
  const [isPicking, setPicking] = useState(false);
  const [chosen, setChosen] = useState<Listing[]>([]);
  const [form, setForm] = useState<OfferForm | null>(null);

  function goOn(ads: Listing[]): void {
    setPicking(false);
    setChosen(ads);
    if (ads.length > 0) setForm({ ...NEW_OFFER, extraAdIds: ads.slice(1).map(({ id }) => id) });
  }

  const sheet = isPicking ? (
    <Sheet title={t('memberPage.chooseSeveral')} onClose={() => setPicking(false)}>
      <ListingPicker
        memberId={memberId}
        chosen={chosen}
        most={LIMITS.gamesOnOneSide}
        fits={(ad, ticked) => !ad.reserved && OFFER_TYPES.some(type => goTogether([...ticked, ad], type))}
        onDone={goOn}
      />
    </Sheet>
  ) : (
    form && (
      <OfferSheet
        title={t('offer.several')}
        adId={chosen[0].id}
        kind={goTogether(chosen, 'price') ? 'price' : 'exchange'}
        form={form}
        onChange={changes => setForm({ ...form, ...changes })}
        onClose={() => setForm(null)}
      />
    )
  );
  return {
    button: (
      <Button look="quiet" icon="check-square" label={t('memberPage.chooseSeveral')} onPress={() => setPicking(true)} />
    ),
    sheet,
  };
}
