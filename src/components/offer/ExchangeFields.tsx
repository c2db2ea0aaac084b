import type { ReactNode } from 'react';
import { TopUpFields } from '#src/components/form/TopUpFields';
import { GameField } from '#src/components/gamePicker/GameField';
import { Button } from '#src/components/ui/Button';
import { useT } from '#src/utils/hooks/useT';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { offering, topUpHint } from './offerForm';
import { OwnAds } from './OwnAds';
import { UnlistedCopyFields, type CopyProps } from './UnlistedCopyFields';

interface Props extends CopyProps {
  /** Those of the buyer's ads that the seller would take. */
  ownAds: Card[];
}

export function ExchangeFields(props: Props): ReactNode {
  const t = useT();
  const { ad, form, errors, onChange } = props;
  return (
    <>
      <CopyFields {...props} />
      <TopUpFields
        form={form}
        errors={errors}
        hint={topUpHint(t, form, ad)}
        payerNames={{ buyer: 'offer.payer.me', seller: 'offer.payer.them' }}
        onChange={changes => onChange({ ...changes, isTopUpTyped: true })}
      />
    </>
  );
}

function CopyFields({ ownAds, ...props }: Props): ReactNode {
  const t = useT();
  const { ad, form, errors, onChange } = props;
  const offer = (own: Card | null): void => onChange(offering(t, own, form, ad));
  if (form.offeredAd) {
    return (
      <OwnAds
        label={t('offer.yourGame')}
        hint={t('offer.bothReserved')}
        error={errors.offeredAdId}
        ads={[form.offeredAd]}
        action={t('ui.change')}
        onPress={() => offer(null)}
      />
    );
  }
  if (ownAds.length === 0) return <UnlistedCopyFields {...props} />;
  if (form.offeredGame) {
    return (
      <UnlistedCopyFields {...props} onOfferAd={offer}>
        <Button look="quiet" label={t('offer.offerOwnAd')} onPress={() => offer(null)} />
      </UnlistedCopyFields>
    );
  }
  const isMissing = errors.offeredGameId || errors.offeredPlatformId || errors.offeredCondition;
  return (
    <>
      <OwnAds
        label={t('offer.yourAds')}
        error={isMissing && t('invalid.offeredGame')}
        ads={ownAds}
        action={t('ui.choose')}
        onPress={offer}
      />
      {ad.exchangeGame ? (
        <Button
          look="quiet"
          label={t('offer.anotherCopy')}
          onPress={() => onChange({ offeredGame: ad.exchangeGame })}
        />
      ) : (
        <GameField
          label={t('offer.anotherGame')}
          purpose="offer"
          game={null}
          onPick={(offeredGame, offeredPlatformId) => onChange({ offeredGame, offeredPlatformId })}
        />
      )}
    </>
  );
}
