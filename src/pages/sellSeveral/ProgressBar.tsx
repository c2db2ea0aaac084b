import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Progress } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

export function ProgressBar({ done, total }: Progress): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={t('sellSeveralPage.publishing')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${(100 * done) / total}%` }]} />
    </View>
  );
}

const useStyles = themed(colors => ({
  track: { width: 200, height: SPACE.xs, borderRadius: RADIUS.full, overflow: 'hidden', backgroundColor: colors.fill },
  done: { height: '100%', backgroundColor: colors.accent },
}));
