import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Picture } from '#src/components/ui/Picture';
import { Spinner } from '#src/components/ui/Spinner';
import { Text } from '#src/components/ui/Text';
import { useGamePicturesQuery } from '#src/utils/api/moderation';
import { useT } from '#src/utils/hooks/useT';
import type { GamePicture } from '#src/utils/rules/game/gameViews';
import { inSize } from '#src/utils/rules/game/pictureUrls';
import { platformName } from '#src/utils/rules/game/platforms';
import { dotted } from '#src/utils/text/isolate';

export function GamePictures({
  gameId,
  onRemove,
}: {
  gameId: string;
  onRemove: (picture: GamePicture) => void;
}): ReactNode {
  const t = useT();
  const { currentData, error, refetch } = useGamePicturesQuery(gameId);
  if (error) return <Button look="quiet" label={t('moderationPage.picturesNotLoaded')} onPress={() => refetch()} />;
  if (!currentData) return <Spinner />;
  return (
    <Stack gap="s">
      {currentData.items.map((picture, index) => {
        const name = dotted(
          t(`moderationPage.picture.${picture.kind}`),
          picture.platformId && platformName(t, picture.platformId),
        );
        return (
          <Row key={`${picture.key} ${picture.platformId}`} gap="m">
            <View style={styles.picture}>
              <Picture url={inSize(picture.url, 'small')} fit="contain" />
            </View>
            <Stack fill>
              <Text size="small">{name}</Text>
            </Stack>
            <Button
              look="quietDanger"
              label={t('moderationPage.ruling.removePicture.label')}
              aria-label={t('moderationPage.removeNumber', { number: index + 1, name })}
              onPress={() => onRemove(picture)}
            />
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ picture: { width: 72, height: 72 } });
