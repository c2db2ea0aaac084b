import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Cover } from '#src/components/game/Cover';
import { Badge } from '#src/components/ui/Badge';
import { Row, Stack } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Picture } from '#src/components/ui/Picture';
import { Price, Text } from '#src/components/ui/Text';
import { age } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { adPath } from '#src/utils/rules/core/pagePaths';
import { dotted } from '#src/utils/text/isolate';
import { COVER_RATIO, RADIUS, SPACE, TYPE } from '#src/utils/theme/tokens';
import { themed, useIsWide } from '#src/utils/theme/useTheme';

export const CARD_COVER = { narrow: 72, wide: 84 };

interface Props {
  card: Card;
  /** Says what is new about the ad. */
  news?: string | false;
  /** With it, the card is one of a game's copies, and shows its seller and their photo in place of the game. */
  sellerName?: string;
}

export const AdCard = memo(function AdCard({ card, news, sellerName }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const width = useIsWide() ? CARD_COVER.wide : CARD_COVER.narrow;
  const isCopy = sellerName !== undefined;
  return (
    <PageLink path={adPath(card.id)} onOpen={() => navigation.navigate('Ad', { id: card.id })} style={styles.card}>
      {!isCopy && <Cover game={card} platformId={card.platformId} width={width} />}
      <Stack fill>
        <Row wrap style={styles.top}>
          <Price size={isCopy ? 'heading' : 'body'}>{priceText(t, card)}</Price>
          {news && <Badge label={news} tone="accent" />}
          {card.exchangeMode !== 'off' && card.priceMode !== 'swap' && (
            <Badge label={t('method.exchange')} icon="repeat" tone="exchange" />
          )}
          {card.reserved && <Badge label={t('ad.reserved')} tone="text" />}
        </Row>
        <Text size="small" numberOfLines={2}>
          {isCopy ? copyFacts(t, card) : card.title}
        </Text>
        <Text size="caption" tone="muted" numberOfLines={1}>
          {sellerName ?? copyFacts(t, card)}
        </Text>
        <Row gap="xs">
          <Text size="caption" tone="muted" numberOfLines={1} style={styles.place}>
            {card.town}
          </Text>
          <Text size="caption" tone="muted">
            · {dotted(card.distanceKm !== null && `${card.distanceKm} km`, age(t, card.createdAt))}
          </Text>
        </Row>
      </Stack>
      {isCopy && card.thumbnailUrl && (
        <View style={[styles.photo, { width, height: width }]}>
          <Picture url={card.thumbnailUrl} fit="cover" placeholder={null} />
        </View>
      )}
    </PageLink>
  );
});

export function AdCardSkeleton(): ReactNode {
  const styles = useStyles();
  const width = useIsWide() ? CARD_COVER.wide : CARD_COVER.narrow;
  return (
    <View style={styles.card}>
      <View style={[styles.bone, { width, height: width / COVER_RATIO }]} />
      <Stack fill gap="s">
        <View style={[styles.bone, { width: '25%', height: TYPE.body.fontSize }]} />
        <View style={[styles.bone, { width: '80%', height: TYPE.small.fontSize }]} />
        <View style={[styles.bone, { width: '50%', height: TYPE.caption.fontSize * 2 }]} />
      </Stack>
    </View>
  );
}

const useStyles = themed(colors => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.s - 1,
    borderBottomWidth: 1,
    borderColor: colors.fill,
  },
  top: { rowGap: 0 },
  place: { flexShrink: 1 },
  photo: { borderRadius: RADIUS.cover, overflow: 'hidden', backgroundColor: colors.fill },
  bone: { borderRadius: RADIUS.cover, backgroundColor: colors.fill },
}));
