import type { ReactNode } from 'react';
import { TopUpFields } from '#src/components/form/TopUpFields';
import { GameField } from '#src/components/gamePicker/GameField';
import { Button } from '#src/components/ui/Button';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { offering, topUpHint } from './offerForm';
import { OwnAds } from './OwnAds';
import { type CopyProps, UnlistedCopyFields } from './UnlistedCopyFields';

interface Props extends CopyProps {
  /** Those of the buyer's ads that the seller would take. */
  ownAds: Card[];
}

export function ExchangeFields(props: Props): ReactNode {
  const { ad, form, errors, onChange } = props;
  return (
    <>
      <CopyFields {...props} />
      <TopUpFields
        form={form}
        errors={errors}
        hint={topUpHint(form, ad)}
        payerNames={{ buyer: 'You pay', seller: 'You get' }}
        onChange={changes => onChange({ ...changes, isTopUpTyped: true })}
      />
    </>
  );
}

function CopyFields({ ownAds, ...props }: Props): ReactNode {
  const { ad, form, errors, onChange } = props;
  const offer = (own: Card | null): void => onChange(offering(own, form, ad));
  if (form.offeredAd) {
    return (
      <OwnAds
        label="Your game"
        hint="If the swap is accepted, both ads are reserved"
        error={errors.offeredAdId}
        ads={[form.offeredAd]}
        action="Change"
        onPress={() => offer(null)}
      />
    );
  }
  if (ownAds.length === 0) return <UnlistedCopyFields {...props} />;
  if (form.offeredGame) {
    return (
      <UnlistedCopyFields {...props} onOfferAd={offer}>
        <Button look="quiet" label="Offer one of your ads" onPress={() => offer(null)} />
      </UnlistedCopyFields>
    );
  }
  const isMissing = errors.offeredGameId || errors.offeredPlatformId || errors.offeredCondition;
  return (
    <>
      <OwnAds
        label="Your ads"
        error={isMissing && 'Choose the game you offer'}
        ads={ownAds}
        action="Choose"
        onPress={offer}
      />
      {ad.exchangeGame ? (
        <Button look="quiet" label="Another copy" onPress={() => onChange({ offeredGame: ad.exchangeGame })} />
      ) : (
        <GameField
          label="Another game"
          purpose="offer"
          game={null}
          onPick={(offeredGame, offeredPlatformId) => onChange({ offeredGame, offeredPlatformId })}
        />
      )}
    </>
  );
}
