import type { ReactNode } from 'react';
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
import { matchText, suggestionText } from './wording';

const COVER_WIDTH = 96;

export function SwapCard({ swap, onPropose }: { swap: Swap; onPropose: () => void }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { mine, theirs, otherId, pendingOfferId } = swap;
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
        <SwappedGame label={t('swapsPage.get')} card={theirs} />
        <Row style={styles.sign}>
          <Icon name="repeat" size={24} tone="exchange" />
        </Row>
        <SwappedGame label={t('swapsPage.give')} card={mine} />
      </Row>
      <Text size="small" tone="muted" style={styles.centred}>
        {pendingOfferId ? deal?.note : suggestionText(t, swap)}
      </Text>
      {pendingOfferId ? <Row>{deal?.button}</Row> : <Button label={t('offer.make.exchange')} onPress={onPropose} />}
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
  game: { flex: 1, alignItems: 'center', gap: SPACE.xs, borderRadius: RADIUS.cover },
  facts: { alignSelf: 'stretch' },
  // Level with the middle of the covers.
  sign: { marginTop: TYPE.caption.lineHeight + SPACE.xs, height: COVER_WIDTH / COVER_RATIO },
  centred: { textAlign: 'center' },
}));
