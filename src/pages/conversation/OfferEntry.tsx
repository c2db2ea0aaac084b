import type { ReactNode } from 'react';
import { Row, Stack } from '../../components/Layout';
import { ContactLink } from '../../components/offer/ContactLink';
import { OfferBadge } from '../../components/offer/OfferBadge';
import { TermList } from '../../components/TermList';
import { Text } from '../../components/Text';
import { clockTime } from '../../utils/format/time';
import { describeTerms } from '../../utils/rules/offerWording';
import type { Offer } from '../../utils/rules/views';
import { RADIUS, SPACE } from '../../utils/theme/tokens';
import { themed } from '../../utils/theme/useTheme';

export function offerName({ role, proposedBy, parentOfferId, otherName }: Offer): string {
  return `${role === proposedBy ? 'Your' : `${otherName}’s`} ${parentOfferId ? 'counter-offer' : 'offer'}`;
}

/** An offer among the messages, on the side of whoever made it. */
export function OfferEntry({ offer }: { offer: Offer }): ReactNode {
  const styles = useStyles();
  return (
    <Stack role="article" gap="s" style={[styles.card, offer.role === offer.proposedBy && styles.mine]}>
      <Row>
        <Stack fill>
          <Text size="small" strong>
            {offerName(offer)}
          </Text>
        </Stack>
        <OfferBadge offer={offer} />
      </Row>
      <TermList terms={describeTerms(offer)} />
      {offer.message !== '' && <Text selectable>{offer.message}</Text>}
      <ContactLink offer={offer} />
      <Text size="caption" tone="muted" style={styles.time}>
        {clockTime(offer.createdAt)}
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
