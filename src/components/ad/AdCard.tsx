import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Cover } from '#src/components/game/Cover';
import { Badge } from '#src/components/ui/Badge';
import { Row, Stack } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Price, Text } from '#src/components/ui/Text';
import { age } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { adPath } from '#src/utils/rules/core/pagePaths';
import { COVER_RATIO, RADIUS, SPACE, TYPE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

export const AdCard = memo(function AdCard({ card, width }: { card: Card; width: number }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <PageLink
      path={adPath(card.id)}
      onOpen={() => navigation.navigate('Ad', { id: card.id })}
      style={[styles.card, { width }]}
    >
      <View>
        <Cover game={card} platformId={card.platformId} width={width} />
        <Stack gap="xs" style={styles.badges}>
          {card.exchangeMode !== 'off' && <Badge label={t('method.exchange')} icon="repeat" tone="exchange" />}
          {card.reserved && <Badge label={t('ad.reserved')} tone="text" />}
        </Stack>
      </View>
      <View>
        <Price>{priceText(t, card)}</Price>
        <Text size="small" numberOfLines={2}>
          {card.title}
        </Text>
        <Text size="caption" tone="muted" numberOfLines={1} style={styles.facts}>
          {copyFacts(t, card)}
        </Text>
        <Row gap="xs">
          <Text size="caption" tone="muted" numberOfLines={1} style={styles.place}>
            {card.distanceKm === null ? card.town : `${card.distanceKm} km`}
          </Text>
          <Text size="caption" tone="muted" style={styles.age}>
            · {age(t, card.createdAt)}
          </Text>
        </Row>
      </View>
    </PageLink>
  );
});

export function AdCardSkeleton({ width }: { width: number }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="s" style={{ width }}>
      <View style={[styles.bone, { height: width / COVER_RATIO }]} />
      <View style={[styles.bone, { width: '35%', height: TYPE.body.fontSize }]} />
      <View style={[styles.bone, { width: '90%', height: TYPE.small.fontSize }]} />
      <View style={[styles.bone, { width: '60%', height: TYPE.caption.fontSize * 2 }]} />
    </Stack>
  );
}

const useStyles = themed(colors => ({
  card: { gap: SPACE.s, borderRadius: RADIUS.cover },
  // Below the platform's name, which real and drawn cases both have along the top.
  badges: { position: 'absolute', top: '13%', right: SPACE.s, alignItems: 'flex-end' },
  facts: { marginTop: SPACE.xs },
  place: { flexShrink: 1 },
  age: { flexShrink: 0 },
  bone: { borderRadius: RADIUS.cover, backgroundColor: colors.fill },
}));
