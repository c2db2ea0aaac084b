import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AboutGame } from '#src/components/adContent/AboutGame';
import { Gallery } from '#src/components/adContent/Gallery';
import { Cover } from '#src/components/game/Cover';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { WishButton } from '#src/components/wishlist/WishButton';
import { gameFacts } from '#src/utils/format/ad';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import { ratingName } from '#src/utils/rules/game/ageRatings';
import type { Game } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { dotted } from '#src/utils/text/isolate';
import { WIDTH } from '#src/utils/theme/tokens';
import { useIsWide } from '#src/utils/theme/useTheme';

const NO_PHOTOS: Photo[] = [];

interface Props {
  game: Game;
  platformId: PlatformId | null;
  onUnfold: (() => void) | null;
}

export function GameHeader({ game, platformId: chosen, onUnfold }: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  // A wish or an ad can only name a platform that the catalogue has the game on.
  const platformId = chosen && game.platforms.includes(chosen) ? chosen : null;
  const hasScreenshots = game.screenshotUrls.length > 0;

  const sell = (): void =>
    navigation.navigate('Wizard', { game: game.id, ...(platformId && { platform: platformId }) });

  return (
    <Stack gap={isWide ? 'xxl' : 'l'} style={isWide && styles.columns}>
      <Stack gap="l" fill={isWide} style={styles.texts}>
        <Row gap="l">
          <Cover
            game={game}
            platformId={platformId ?? game.platforms[0]}
            width={96}
            label={t('game.cover', { title: game.title })}
          />
          <Stack fill gap="xs" style={styles.summary}>
            <Heading level={1}>{game.title}</Heading>
            <Text size="small" tone="muted">
              {dotted(gameFacts(t, game), ...game.ageRatings.map(ratingName))}
            </Text>
            {onUnfold && !game.provisional && (
              <Button look="quiet" label={t('game.about')} onPress={onUnfold} style={styles.unfold} />
            )}
          </Stack>
        </Row>
        <Row wrap>
          <WishButton grow={!isWide} look="primary" label={t('wish.add')} wish={{ gameId: game.id, platformId }} />
          <Button grow={!isWide} look="secondary" icon="tag" label={t('gamePage.sellYours')} onPress={sell} />
        </Row>
        {!onUnfold && <AboutGame game={game} platformId={platformId} />}
      </Stack>
      {!onUnfold && hasScreenshots && (
        <Stack fill={isWide}>
          <Gallery photos={NO_PHOTOS} screenshotUrls={game.screenshotUrls} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { maxWidth: WIDTH.form },
  summary: { alignItems: 'flex-start' },
  unfold: { paddingHorizontal: 0 },
});
