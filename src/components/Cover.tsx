import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { type PlatformId, platformName } from '../utils/rules/platforms';
import { CASE_COLORS } from '../utils/theme/caseColors';
import { COVER_RATIO, ON_PICTURE, RADIUS } from '../utils/theme/tokens';
import { themed } from '../utils/theme/useTheme';
import { Picture } from './Picture';

const MIN_LETTERED_WIDTH = 72;

interface Props {
  game: { title: string; coverUrl: string | null; thumbnailUrl?: string | null };
  platformId: PlatformId;
  width: number;
  label?: string;
}

export function Cover({ game, platformId, width, label }: Props): ReactNode {
  const styles = useStyles();
  const gameCase = <GameCase game={game} platformId={platformId} width={width} />;
  return (
    <View style={[styles.cover, { width, height: width / COVER_RATIO }]}>
      {game.coverUrl ? <Picture url={game.coverUrl} fit="contain" label={label} placeholder={gameCase} /> : gameCase}
    </View>
  );
}

/** Stands in for a cover. It is a picture, so its lettering scales with its width and not with the system's text size. */
function GameCase({ game: { title, thumbnailUrl }, platformId, width }: Props): ReactNode {
  const styles = useStyles();
  const [band, face] = CASE_COLORS[platformId];
  const unit = width / 100;
  const isLettered = width >= MIN_LETTERED_WIDTH;
  const longestWord = Math.max(...title.split(/[\s-]/).map(word => word.length));
  const fontSize = unit * Math.max(7, Math.min(thumbnailUrl ? 8 : title.length > 30 ? 10 : 13, 125 / longestWord));
  // The disc sits somewhere else on each title's case, so that a page of them is not one pattern.
  const shift = [...title].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % 60;
  const disc = {
    width: 96 * unit,
    height: 96 * unit,
    left: (shift - 22) * unit,
    top: ((shift % 5) * 6 - 14) * unit,
    borderWidth: 37 * unit,
    borderColor: band,
  };
  const drawnDisc = <View style={[styles.disc, disc]} />;

  return (
    <View aria-hidden style={[styles.case, { backgroundColor: face }]}>
      <View style={[styles.band, { height: 17 * unit, paddingHorizontal: 8 * unit, backgroundColor: band }]}>
        {isLettered && (
          <NativeText
            allowFontScaling={false}
            style={[styles.lettering, { fontSize: 7.5 * unit, letterSpacing: unit / 2 }]}
          >
            {platformName(platformId).toUpperCase()}
          </NativeText>
        )}
      </View>
      <View style={styles.face}>
        {thumbnailUrl ? <Picture url={thumbnailUrl} fit="cover" placeholder={drawnDisc} /> : drawnDisc}
        {isLettered && (
          <View
            style={[
              { padding: 8 * unit },
              Boolean(thumbnailUrl) && { paddingVertical: 4 * unit, backgroundColor: face },
            ]}
          >
            <NativeText
              allowFontScaling={false}
              numberOfLines={thumbnailUrl ? 2 : 5}
              style={[styles.lettering, { fontSize, lineHeight: fontSize * 1.2 }]}
            >
              {title}
            </NativeText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themed(colors => ({
  cover: { borderRadius: RADIUS.cover, overflow: 'hidden', backgroundColor: colors.fill },
  case: { flex: 1 },
  band: { justifyContent: 'center' },
  face: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  disc: { position: 'absolute', borderRadius: RADIUS.full, opacity: 0.45 },
  lettering: { color: ON_PICTURE.text, fontWeight: '600' },
}));
