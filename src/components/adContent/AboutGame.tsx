import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { Credit } from '#src/components/ui/Credit';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import type { Game } from '#src/utils/rules/game/gameViews';
import { PLATFORMS, type PlatformId } from '#src/utils/rules/game/platforms';
import { RADIUS } from '#src/utils/theme/tokens';
import { Player } from './Player';
import { embedUrl, videoSearchUrl } from './video';

const FOLDED_LENGTH = 160;

export function AboutGame({ game, platformId }: { game: Game; platformId: PlatformId | null }): ReactNode {
  const { title, description, articleUrl, videoUrls, fromIgdb, provisional } = game;
  const t = useT();
  const [isUnfolded, setUnfolded] = useState(false);
  // The player loads only on a tap, so that YouTube hears of no visit.
  const [playing, setPlaying] = useState<string | null>(null);
  // A covered screen stays mounted, and its video would play on out of reach.
  useFocusEffect(useCallback(() => () => setPlaying(null), []));
  if (provisional) return null;
  const platform = platformId && platformId !== 'other' ? PLATFORMS[platformId].name : '';

  const isLong = description.length > FOLDED_LENGTH;
  const play = (videoUrl: string): unknown => {
    const embed = embedUrl(videoUrl);
    return embed ? setPlaying(embed) : Linking.openURL(videoUrl);
  };
  return (
    <Stack gap="s">
      <Heading>{t('game.about')}</Heading>
      {description !== '' && (
        <Text>
          {isLong && !isUnfolded
            ? `${description.slice(0, FOLDED_LENGTH).replace(/[\s.,;:]*\s\S*$/, '')}…`
            : description}
        </Text>
      )}
      {isLong && (
        <Button
          look="quiet"
          label={isUnfolded ? t('ui.showLess') : t('ui.showMore')}
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
          style={styles.fold}
        />
      )}
      {articleUrl && <Credit url={articleUrl}>{t('game.fromWikipedia')}</Credit>}
      {playing && (
        <View style={styles.player}>
          <Player url={playing} />
        </View>
      )}
      <Row wrap>
        {videoUrls.map((url, index) => (
          <Button
            key={url}
            look="secondary"
            icon="play"
            label={index === 0 ? t('game.playVideo') : t('game.video', { number: index + 1 })}
            onPress={() => play(url)}
          />
        ))}
        {videoUrls.length === 0 && (
          <Button
            look="quiet"
            role="link"
            icon="external-link"
            label={t('game.findVideo')}
            onPress={() => Linking.openURL(videoSearchUrl(`${title} ${platform}`.trim()))}
            style={styles.fold}
          />
        )}
      </Row>
      {fromIgdb && (
        <Text size="caption" tone="muted">
          {t('game.fromIgdb')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fold: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  player: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: RADIUS.cover },
});
