import { memo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { GameRow } from '#src/components/game/GameRow';
import { MemberLink } from '#src/components/member/MemberLink';
import { ContactLink } from '#src/components/offer/ContactLink';
import { OfferBadge } from '#src/components/offer/OfferBadge';
import { OfferButtons } from '#src/components/offer/OfferButtons';
import { OfferedAdLink } from '#src/components/offer/OfferedAdLink';
import { RateDeal } from '#src/components/offer/RateDeal';
import { TermList } from '#src/components/offer/TermList';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { age } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { isOpen } from '#src/utils/rules/ad/adStates';
import { adStateNote, copyFacts } from '#src/utils/rules/ad/adWording';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { describeTerms } from '#src/utils/rules/offer/offerWording';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { MessageButton } from './MessageButton';
import { counteredText } from './wording';

function nextStep(t: Translator, { status, role, proposedBy, otherName, ad, offeredAd }: Offer): string | null {
  if (status === 'pending' && role === proposedBy) return t('offersPage.waitingFor', { name: otherName });
  if (status !== 'accepted' || !isOpen(ad.status)) return null;
  if (offeredAd) return t('offersPage.markBothSold');
  return role === 'seller' ? t('offersPage.markSold') : null;
}

export const OfferCard = memo(function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { ad } = offer;
  const adNote = adStateNote(t, ad);
  const [countered, next] = [counteredText(t, offer), nextStep(t, offer)];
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
          <MemberLink id={offer.otherId} name={offer.otherName} standing={offer.otherStanding} />
        </Stack>
        <OfferBadge offer={offer} />
      </Row>
      <Touchable role="link" onPress={() => navigation.navigate('Ad', { id: offer.adId })}>
        <GameRow
          game={ad}
          platformId={ad.platformId}
          facts={dotted(copyFacts(t, ad), adNote)}
          trailing={<Icon name="chevron-right" tone="muted" />}
        />
      </Touchable>
      {countered && <Text size="small">{countered}</Text>}
      <TermList terms={describeTerms(t, offer)} />
      <OfferedAdLink offer={offer} />
      {offer.message !== '' && (
        <Text size="small" selectable style={styles.message}>
          {offer.message}
        </Text>
      )}
      <ContactLink offer={offer} />
      {next && (
        <Text size="small" tone="muted">
          {next}
        </Text>
      )}
      <OfferButtons offer={offer} />
      <RateDeal offer={offer} />
      <Row style={styles.foot}>
        <Text size="small" tone="muted">
          {age(t, offer.createdAt)}
        </Text>
        <MessageButton offer={offer} />
      </Row>
    </Stack>
  );
});

const useStyles = themed(colors => ({
  card: { padding: SPACE.l, paddingBottom: SPACE.xs, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  message: { padding: SPACE.m, borderRadius: RADIUS.cover, backgroundColor: colors.fill },
  foot: { minHeight: TOUCH_TARGET, marginTop: 'auto', justifyContent: 'space-between' },
}));
