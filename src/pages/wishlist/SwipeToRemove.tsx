import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '#src/components/ui/Icon';
import { HasDragged } from '#src/components/ui/Touchable';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

const REMOVES_FROM = 100;

export function SwipeToRemove({ onRemove, children }: { onRemove: () => void; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const hasDragged = useRef(false);
  function noteFingerDown(): boolean {
    hasDragged.current = false;
    return false;
  }
  return (
    <Swipeable
      rightThreshold={REMOVES_FROM}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (hasDragged.current = true)}
      onSwipeableWillOpen={onRemove}
      containerStyle={styles.frame}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon name="trash-2" size={22} tone="onAccent" />
        </View>
      )}
    >
      <View onStartShouldSetResponderCapture={noteFingerDown}>
        <HasDragged value={hasDragged}>{children}</HasDragged>
      </View>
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
    // Otherwise its colour shows at the card's round corners.
    margin: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.danger,
  },
}));
