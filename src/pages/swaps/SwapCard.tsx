import { useMemo, useState, type ReactNode } from 'react';
import { Cover } from '#src/components/game/Cover';
import { useDeal } from '#src/components/offer/useDeal';
import { Button } from '#src/components/ui/Button';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Price, Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import type { Card } from '#src/utils/rules/ad/cardViews';
import type { Swap } from '#src/utils/rules/ad/marketViews';
import { adPath, memberPath } from '#src/utils/rules/core/pagePaths';
import { COVER_RATIO, RADIUS, SPACE, TOUCH_TARGET, TYPE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { evenTrade, tradeOf, type Trade } from './trades';
import { matchText, suggestionText } from './wording';

const COVER_WIDTH = 96;

/** One member's matches: the trade that has been offered, or else the most even one, and a way to the others. */
export function SwapCard({ swaps, onPropose }: { swaps: Swap[]; onPropose: (trade: Trade) => void }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const pendingOfferId = swaps.find(each => each.pendingOfferId)?.pendingOfferId ?? null;
  const trade = useMemo(
    () => (pendingOfferId ? tradeOf(swaps.filter(each => each.pendingOfferId === pendingOfferId)) : evenTrade(swaps)),
    [swaps, pendingOfferId],
  );
  const { mine, theirs, swap } = trade;
  const { otherId } = swap;
  const isShown = (pair: Swap): boolean =>
    mine.some(({ id }) => id === pair.mine.id) && theirs.some(({ id }) => id === pair.theirs.id);
  const others = swaps.filter(pair => !isShown(pair));
  const deal = useDeal(pendingOfferId);
  return (
    <Stack role="article" gap="m" style={styles.card}>
      <PageLink
        path={memberPath(otherId)}
        onOpen={() => navigation.push('Member', { id: otherId })}
        style={styles.member}
      >
        <Row>
          <Stack fill>
            <Text strong>{matchText(t, swap)}</Text>
          </Stack>
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </PageLink>
      <Row style={styles.games}>
        <Side label={t('swapsPage.get')} cards={theirs} />
        <Row style={styles.sign}>
          <Icon name="repeat" size={24} tone="exchange" />
        </Row>
        <Side label={t('swapsPage.give')} cards={mine} />
      </Row>
      <Text size="small" tone="muted" style={styles.centred}>
        {pendingOfferId ? deal?.note : suggestionText(t, trade)}
      </Text>
      {pendingOfferId ? (
        <Row>{deal?.button}</Row>
      ) : (
        <Button label={t('offer.make.exchange')} onPress={() => onPropose(trade)} />
      )}
      {others.length > 0 && !showsAll && (
        <Button look="quiet" label={t('swapsPage.more', { count: others.length })} onPress={() => setShowsAll(true)} />
      )}
      {showsAll &&
        others.map(pair => (
          <Button
            key={`${pair.mine.id} ${pair.theirs.id}`}
            look="secondary"
            label={t('swapsPage.pair', { theirs: pair.theirs.title, mine: pair.mine.title })}
            onPress={() => onPropose(tradeOf([pair]))}
          />
        ))}
    </Stack>
  );
}

function Side({ label, cards }: { label: string; cards: Card[] }): ReactNode {
  return (
    <Stack fill gap="m">
      {cards.map((card, index) => (
        <SwappedGame key={card.id} label={index === 0 ? label : '+'} card={card} />
      ))}
    </Stack>
  );
}

function SwappedGame({ label, card }: { label: string; card: Card }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <PageLink path={adPath(card.id)} onOpen={() => navigation.navigate('Ad', { id: card.id })} style={styles.game}>
      <Text size="caption" strong tone="muted">
        {label}
      </Text>
      <Cover game={card} platformId={card.platformId} width={COVER_WIDTH} />
      <Stack style={styles.facts}>
        <Price style={styles.centred}>{priceText(t, card)}</Price>
        <Text size="small" numberOfLines={2} style={styles.centred}>
          {card.title}
        </Text>
        <Text size="caption" tone="muted" numberOfLines={2} style={styles.centred}>
          {copyFacts(t, card)}
        </Text>
      </Stack>
    </PageLink>
  );
}

const useStyles = themed(colors => ({
  card: { padding: SPACE.l, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  member: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  games: { alignItems: 'flex-start' },
  game: { alignItems: 'center', gap: SPACE.xs, borderRadius: RADIUS.cover },
  facts: { alignSelf: 'stretch' },
  // Level with the middle of the covers.
  sign: { marginTop: TYPE.caption.lineHeight + SPACE.xs, height: COVER_WIDTH / COVER_RATIO },
  centred: { textAlign: 'center' },
}));
