import type { ReactNode } from 'react';
import { OfferBadge } from '#src/components/offer/OfferBadge';
import { TermList } from '#src/components/offer/TermList';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { clockTime } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { offerName } from '#src/utils/rules/offer/dealAccount';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { describeTerms } from '#src/utils/rules/offer/offerWording';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { ContactLink } from './ContactLink';
import { ItemLinks } from './ItemLinks';
import { RateDeal } from './RateDeal';

/** An offer among the messages, on the side of whoever made it. */
export function OfferEntry({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Stack role="article" gap="s" style={[styles.card, offer.role === offer.proposedBy && styles.mine]}>
      <Row>
        <Stack fill>
          <Text size="small" strong>
            {offerName(t, offer)}
          </Text>
        </Stack>
        <OfferBadge offer={offer} />
      </Row>
      <TermList terms={describeTerms(t, offer)} />
      {offer.status !== 'countered' && <ItemLinks offer={offer} />}
      {offer.message !== '' && <Text selectable>{offer.message}</Text>}
      <ContactLink offer={offer} />
      {/* The bar below asks for the rating, once the deal is over. */}
      {offer.myRating && <RateDeal offer={offer} />}
      <Text size="caption" tone="muted" style={styles.time}>
        {clockTime(t, offer.createdAt)}
      </Text>
    </Stack>
  );
}

const useStyles = themed(colors => ({
  card: {
    width: '85%',
    maxWidth: 400,
    padding: SPACE.m,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  mine: { alignSelf: 'flex-end' },
  time: { alignSelf: 'flex-end' },
}));
