import type { ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { TextField } from '#src/components/form/Field';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { otherParty } from '#src/utils/rules/ad/adTerms';
import { CARRIER_IDS, CARRIERS, shipmentInput, type Shipment } from '#src/utils/rules/offer/handoverInput';
import { parcelTo } from '#src/utils/rules/offer/handoverSteps';
import { addressText } from './HandoverFacts';
import { StepSheet, type StepProps } from './StepSheet';

export function ShipmentSheet({ typed, onType, ...props }: StepProps<Shipment>): ReactNode {
  const t = useT();
  const { offer } = props;
  const parcel = parcelTo(otherParty(offer.role), offer);
  const { carrier = null, trackingNumber = null } = { ...parcel?.shipment, ...typed };
  return (
    <StepSheet
      {...props}
      title={t('conversationPage.step.ship')}
      note={t('conversationPage.shipmentNote', { name: offer.otherName })}
      sendLabel={t('conversationPage.step.ship')}
      schema={shipmentInput}
      values={{ carrier, trackingNumber }}
    >
      {errors => (
        <>
          <Text selectable>{addressText(parcel?.address ?? null)}</Text>
          <ChooseOne
            label={t('conversationPage.carrier')}
            options={CARRIER_IDS}
            nameOf={id => CARRIERS[id]?.[0] ?? t('conversationPage.otherCarrier')}
            value={carrier}
            error={errors.carrier}
            onChange={id => onType({ carrier: id })}
          />
          <TextField
            label={t('conversationPage.trackingNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
            value={trackingNumber ?? ''}
            error={errors.trackingNumber}
            onChangeText={text => onType({ trackingNumber: text })}
          />
        </>
      )}
    </StepSheet>
  );
}
