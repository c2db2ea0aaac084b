import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useT } from '#src/utils/hooks/useT';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import { caseArt, type Shape } from '#src/utils/theme/caseArt';
import { PLATFORM_COLORS } from '#src/utils/theme/caseColors';
import { ON_PICTURE, RADIUS } from '#src/utils/theme/tokens';
import { Lettering } from './Lettering';

/** Any narrower, and no word could be read. */
const MIN_LETTERED_WIDTH = 72;
/** In hundredths of the width. A long word or title gets smaller letters, so that none is broken. */
const titleSize = (title: string): number =>
  Math.max(
    10,
    Math.min(15, 135 / Math.max(...title.split(/[\s-]/).map(word => word.length)), 85 / Math.sqrt(title.length)),
  );

interface Props {
  title: string;
  platformId: PlatformId;
  width: number;
}

function placed({ left, top, width, height, isRound, degrees = 0 }: Shape, unit: number): ViewStyle {
  return {
    position: 'absolute',
    left: left * unit,
    top: top * unit,
    width: width * unit,
    height: height * unit,
    borderRadius: isRound ? RADIUS.full : 0,
    transform: [{ rotate: `${degrees}deg` }],
  };
}

/** Stands in for a cover. It is a picture, so its lettering scales with its width and not with the system's text size. */
export function GameCase({ title, platformId, width }: Props): ReactNode {
  const t = useT();
  const { ground, shape, ink, shapes, initial } = caseArt(title);
  const unit = width / 100;
  const fontSize = titleSize(title) * unit;
  const tab = {
    height: 14 * unit,
    minWidth: 36 * unit,
    paddingHorizontal: 6 * unit,
    borderBottomRightRadius: 5 * unit,
  };
  return (
    <View aria-hidden style={[styles.case, { paddingTop: 6 * unit, backgroundColor: ground }]}>
      {shapes.map((each, index) => (
        <View key={index} style={[placed(each, unit), { backgroundColor: shape }]} />
      ))}
      {width >= MIN_LETTERED_WIDTH ? (
        <Lettering
          style={[styles.lettering, { fontSize, lineHeight: 1.15 * fontSize, paddingHorizontal: 6 * unit, color: ink }]}
        >
          {title}
        </Lettering>
      ) : (
        <Lettering style={[styles.lettering, { fontSize: 46 * unit, color: ink }]}>{initial}</Lettering>
      )}
      <View style={[styles.tab, tab, { backgroundColor: PLATFORM_COLORS[platformId] }]}>
        {width >= MIN_LETTERED_WIDTH && (
          <Lettering style={[styles.lettering, { fontSize: 6.5 * unit, letterSpacing: unit / 2 }]}>
            {platformName(t, platformId).toUpperCase()}
          </Lettering>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  case: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tab: { position: 'absolute', top: 0, left: 0, alignItems: 'center', justifyContent: 'center' },
  lettering: { color: ON_PICTURE.text, fontWeight: '600', textAlign: 'center' },
});
