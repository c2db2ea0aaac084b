import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { embedUrl } from '../../utils/format/video';
import type { Game } from '../../utils/rules/views';
import { RADIUS } from '../../utils/theme/tokens';
import { Button } from '../Button';
import { Row, Stack } from '../Layout';
import { Heading, Text } from '../Text';
import { Player } from './Player';

const FOLDED_LENGTH = 160;

export function AboutGame({ game: { description, videoUrls, fromIgdb } }: { game: Game }): ReactNode {
  const [isUnfolded, setUnfolded] = useState(false);
  // The player loads only on a tap, so that YouTube hears of no visit.
  const [playing, setPlaying] = useState<string | null>(null);
  // A covered screen stays mounted, and its video would play on out of reach.
  useFocusEffect(useCallback(() => () => setPlaying(null), []));
  if (!description && videoUrls.length === 0) return null;

  const isLong = description.length > FOLDED_LENGTH;
  const play = (videoUrl: string): unknown => {
    const embed = embedUrl(videoUrl);
    return embed ? setPlaying(embed) : Linking.openURL(videoUrl);
  };
  return (
    <Stack gap="s">
      <Heading>About the game</Heading>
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
          label={isUnfolded ? 'Show less' : 'Show more'}
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
          style={styles.fold}
        />
      )}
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
            label={index === 0 ? 'Play video' : `Video ${index + 1}`}
            onPress={() => play(url)}
          />
        ))}
      </Row>
      {fromIgdb && (
        <Text size="caption" tone="muted">
          Game information from IGDB.com
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fold: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  player: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: RADIUS.cover },
});
