import type { ReactNode } from 'react';
import { TopUpFields } from '#src/components/form/TopUpFields';
import { GameField } from '#src/components/gamePicker/GameField';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { useT } from '#src/utils/hooks/useT';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { shownTerms, topUpHint } from './offerForm';
import { OwnAds } from './OwnAds';
import { UnlistedCopyFields, type CopyProps } from './UnlistedCopyFields';

interface Props extends CopyProps {
  /** Those of the buyer's ads that the seller would take. */
  ownAds: Listing[];
  extras: Listing[];
  onAddOwn: () => void;
}

export function ExchangeFields(props: Props): ReactNode {
  const t = useT();
  const { ad, extras, form, errors, onChange } = props;
  const { topUpAmount, topUpPayer } = shownTerms(t, form, { ad, extras });
  return (
    <>
      <CopyFields {...props} />
      <TopUpFields
        form={{ topUpAmount, topUpPayer }}
        errors={errors}
        hint={topUpHint(t, form, { ad, extras })}
        payerNames={{ buyer: 'offer.payer.me', seller: 'offer.payer.them' }}
        onChange={changes => onChange({ topUp: { topUpAmount, topUpPayer, ...changes } })}
      />
    </>
  );
}

function CopyFields({ ownAds, onAddOwn, ...props }: Props): ReactNode {
  const t = useT();
  const { ad, form, errors, onChange } = props;
  const offer = (own: Listing | null): void => onChange({ offeredAds: own ? [own] : [], offeredGame: null });

  if (form.offeredAds.length > 0) {
    const isOne = form.offeredAds.length === 1;
    return (
      <Stack>
        <OwnAds
          label={t(isOne ? 'offer.yourGame' : 'offer.yourGames')}
          hint={t('offer.bothReserved')}
          error={errors.offeredAdId}
          ads={form.offeredAds}
          action={t(isOne ? 'ui.change' : 'offer.leaveOut')}
          onPress={own => onChange({ offeredAds: form.offeredAds.filter(each => each !== own), offeredGame: null })}
        />
        <Button look="quiet" icon="plus" label={t('offer.addOwn')} onPress={onAddOwn} />
      </Stack>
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
