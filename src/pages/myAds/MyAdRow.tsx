import { memo, type ReactNode } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { Badge } from '#src/components/ui/Badge';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Price, Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { age } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { isOpen } from '#src/utils/rules/ad/adStates';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import type { MyCard } from '#src/utils/rules/ad/cardViews';
import { adPath } from '#src/utils/rules/core/pagePaths';
import { dotted } from '#src/utils/text/isolate';
import { SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { PriceInPlace } from './PriceInPlace';

interface Props {
  card: MyCard;
  /** Undefined unless several are being chosen. */
  isTicked?: boolean;
  onTick: (id: string) => void;
}

export const MyAdRow = memo(function MyAdRow({ card, isTicked, onTick }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const summary = (
    <GameRow game={card} platformId={card.platformId} facts={copyFacts(t, card)}>
      <Row wrap gap="xs">
        {card.reserved && card.status !== 'sold' && <Badge label={t('ad.reserved')} tone="text" />}
        {card.expiredAt ? <Badge label={t('ad.expired')} tone="danger" /> : null}
        {card.status === 'hidden' && <Badge label={t('ad.takenDown')} tone="danger" />}
        {card.pendingOffers > 0 && <Badge label={t('ad.pendingOffers', { count: card.pendingOffers })} tone="accent" />}
        <Text size="caption" tone="muted">
          {dotted(
            isOpen(card.status) && card.watchers > 0 && t('myAdsPage.watchers', { count: card.watchers }),
            isOpen(card.status) && card.wantedBy > 0 && t('myAdsPage.wantedBy', { count: card.wantedBy }),
            age(t, card.createdAt),
          )}
        </Text>
      </Row>
    </GameRow>
  );
  if (isTicked !== undefined)
    return (
      <Touchable role="checkbox" aria-checked={isTicked} onPress={() => onTick(card.id)} style={styles.row}>
        <Icon name={isTicked ? 'check-square' : 'square'} size={22} tone={isTicked ? 'accent' : 'outline'} />
        <Stack fill>{summary}</Stack>
        <Price style={styles.price}>{priceText(t, card)}</Price>
      </Touchable>
    );
  return (
    <Row style={styles.row}>
      <PageLink path={adPath(card.id)} onOpen={() => navigation.navigate('Ad', { id: card.id })} style={styles.link}>
        {summary}
      </PageLink>
      {isOpen(card.status) && card.priceMode !== 'swap' ? (
        <PriceInPlace card={card} />
      ) : (
        <Price style={styles.price}>{priceText(t, card)}</Price>
      )}
    </Row>
  );
});

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderColor: colors.fill,
  },
  link: { flex: 1 },
  price: { maxWidth: 120, textAlign: 'right' },
}));
