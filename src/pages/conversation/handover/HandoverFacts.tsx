import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button, IconButton } from '#src/components/ui/Button';
import { Icon, type IconName } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { clockTime, comingDay } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { CARRIERS } from '#src/utils/rules/offer/handoverInput';
import type { Offer, Parcel } from '#src/utils/rules/offer/offerViews';
import { dotted } from '#src/utils/text/isolate';

interface Props {
  offer: Offer;
  onChange: (what: 'meeting' | 'address' | 'shipment') => void;
}

/** Where and when to meet, or how each parcel stands. */
export function HandoverFacts({ offer, onChange }: Props): ReactNode {
  const t = useT();
  const { role, meeting, parcels, confirmedBy } = offer;
  const change = (what: Parameters<Props['onChange']>[0]): ReactNode =>
    confirmedBy.length === 0 && (
      <IconButton
        icon="edit-2"
        tone="accent"
        label={t(`conversationPage.change.${what}`)}
        onPress={() => onChange(what)}
      />
    );

  function parcelFact({ to, address, shipment }: Parcel): ReactNode {
    if (!shipment) {
      return (
        <Fact key={to} icon="home" text={addressText(address)}>
          {to === role && change('address')}
        </Fact>
      );
    }
    const { carrier, trackingNumber, trackingUrl: url } = shipment;
    const whose = t(to === role ? 'conversationPage.parcelToYou' : 'conversationPage.yourParcel');
    return (
      <Fact key={to} icon="truck" text={dotted(whose, CARRIERS[carrier]?.[0], !url && trackingNumber)}>
        {url && (
          <Button role="link" look="quiet" label={t('conversationPage.track')} onPress={() => Linking.openURL(url)} />
        )}
        {to !== role && change('shipment')}
      </Fact>
    );
  }

  return (
    <>
      {meeting && (
        <Fact icon="map-pin" text={dotted(`${comingDay(t, meeting.at)}, ${clockTime(t, meeting.at)}`, meeting.place)}>
          {change('meeting')}
        </Fact>
      )}
      {parcels.map(parcelFact)}
    </>
  );
}

export function addressText(address: Parcel['address']): string {
  return address
    ? [address.name, address.street, `${address.postcode} ${address.town}`, address.country].join(', ')
    : '';
}

function Fact({ icon, text, children }: { icon: IconName; text: string; children: ReactNode }): ReactNode {
  return (
    <Row>
      <Icon name={icon} tone="exchange" />
      <Stack fill>
        <Text size="small" strong selectable>
          {text}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}
