import { memo, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../components/Badge';
import { GameRow } from '../../components/GameRow';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { ContactLink } from '../../components/offer/ContactLink';
import { OfferButtons } from '../../components/offer/OfferButtons';
import { TermList } from '../../components/TermList';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { age } from '../../utils/format/time';
import { useAppNavigation } from '../../utils/navigation/routes';
import { isOpen } from '../../utils/rules/adStates';
import { copyFacts, dotted } from '../../utils/rules/adWording';
import { describeTerms } from '../../utils/rules/offerWording';
import type { Offer } from '../../utils/rules/views';
import { RADIUS, SPACE } from '../../utils/theme/tokens';
import { themed } from '../../utils/theme/useTheme';

const STATES = {
  pending: { label: 'Pending', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'exchange' },
  declined: { label: 'Declined', tone: 'fill' },
  countered: { label: 'Countered', tone: 'fill' },
  withdrawn: { label: 'Withdrawn', tone: 'fill' },
  expired: { label: 'Expired', tone: 'fill' },
} as const;
const CALLED_OFF = { label: 'Called off', tone: 'fill' } as const;

const AD_NOTES = { active: null, paused: 'Ad paused', sold: 'Sold', hidden: 'Ad taken down', deleted: 'Ad deleted' };

export const OfferCard = memo(function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { ad, otherName } = offer;
  const adNote = AD_NOTES[ad.sold ? 'sold' : ad.status] ?? (ad.reserved && 'Reserved');
  // When the other side withdraws, the card loses its buttons, and must not pull the next one's under a finger.
  const [pending, setPending] = useState({ width: 0, height: 0 });
  const { width } = useWindowDimensions();

  return (
    <Stack
      role="article"
      gap="m"
      style={[styles.card, offer.status !== 'pending' && pending.width === width && { minHeight: pending.height }]}
      onLayout={({ nativeEvent }) =>
        offer.status === 'pending' && setPending({ width, height: nativeEvent.layout.height })
      }
    >
      <Row>
        <Stack fill>
          <Text size="small" tone="muted">
            {dotted(`${offer.role === 'seller' ? 'From' : 'To'} ${otherName}`, age(offer.createdAt))}
          </Text>
        </Stack>
        <Badge {...(offer.calledOff ? CALLED_OFF : STATES[offer.status])} />
      </Row>
      <Touchable role="link" onPress={() => navigation.navigate('Ad', { id: offer.adId })}>
        <GameRow
          game={ad}
          platformId={ad.platformId}
          facts={dotted(copyFacts(ad), adNote)}
          trailing={<Icon name="chevron-right" tone="muted" />}
        />
      </Touchable>
      <TermList terms={describeTerms(offer)} />
      {offer.message !== '' && (
        <Text size="small" selectable style={styles.message}>
          {offer.message}
        </Text>
      )}
      <ContactLink offer={offer} />
      {offer.role === 'seller' && offer.status === 'accepted' && isOpen(ad.status) && (
        <Text size="small" tone="muted">
          After the handover, open the ad and mark it sold.
        </Text>
      )}
      <OfferButtons offer={offer} />
    </Stack>
  );
});

const useStyles = themed(colors => ({
  card: { padding: SPACE.l, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  message: { padding: SPACE.m, borderRadius: RADIUS.cover, backgroundColor: colors.fill },
}));
