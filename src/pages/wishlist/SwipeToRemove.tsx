import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { RADIUS, SPACE } from '../../utils/theme/tokens';
import { themed } from '../../utils/theme/useTheme';

const REMOVES_FROM = 100;

export function SwipeToRemove({ onRemove, children }: { onRemove: () => void; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [isSwiping, setSwiping] = useState(false);
  return (
    <Swipeable
      rightThreshold={REMOVES_FROM}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillClose={() => setSwiping(false)}
      onSwipeableWillOpen={onRemove}
      containerStyle={styles.frame}
      renderRightActions={() => (
        <View style={[styles.behind, !isSwiping && styles.unseen]}>
          <Icon name="trash-2" size={22} tone="onAccent" />
        </View>
      )}
    >
      {/* A browser would take the end of a mouse's drag for a click on what is under it. */}
      <View style={isSwiping && styles.untouchable}>{children}</View>
    </Swipeable>
  );
}

const useStyles = themed(colors => ({
  frame: { borderRadius: RADIUS.sheet },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    backgroundColor: colors.danger,
  },
  // At rest, its colour would show at the card's round corners.
  unseen: { opacity: 0 },
  untouchable: { pointerEvents: 'none' },
}));
