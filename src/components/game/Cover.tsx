import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Picture } from '#src/components/ui/Picture';
import { forPlatform, inSize } from '#src/utils/rules/game/pictureUrls';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { COVER_RATIO, RADIUS } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { GameCase } from './GameCase';

/** In points. */
const LARGEST_SMALL = 200;

interface Props {
  game: { title: string; coverUrl: string | null; thumbnailUrl?: string | null };
  platformId: PlatformId;
  width: number;
  label?: string;
}

/** The first that there is and that loads: the game's cover, the seller's photo, a drawn case. */
export function Cover({ game: { title, coverUrl, thumbnailUrl }, platformId, width, label }: Props): ReactNode {
  const styles = useStyles();
  const gameCase = <GameCase title={title} platformId={platformId} width={width} />;
  const standIn = thumbnailUrl ? <Picture url={thumbnailUrl} fit="cover" placeholder={gameCase} /> : gameCase;
  return (
    <View style={[styles.cover, { width, height: width / COVER_RATIO }]}>
      {coverUrl ? (
        <Picture
          url={inSize(forPlatform(coverUrl, platformId), width > LARGEST_SMALL ? 'large' : 'small')}
          fit="contain"
          label={label}
          placeholder={standIn}
        />
      ) : (
        standIn
      )}
    </View>
  );
}

const useStyles = themed(colors => ({
  cover: { borderRadius: RADIUS.cover, overflow: 'hidden', backgroundColor: colors.fill },
}));
