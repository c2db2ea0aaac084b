import type { ReactNode } from 'react';
import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '#src/components/ui/Text';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed, useIsWide } from '#src/utils/theme/useTheme';

export function Toasts(): ReactNode {
  // With its animation, the library loses a toast that arrives while the last one slides away.
  return (
    <FlashMessage
      animated={false}
      position="top"
      statusBarHeight={useSafeAreaInsets().top}
      duration={2_500}
      MessageComponent={Toast}
    />
  );
}

function Toast({ message }: MessageComponentProps): ReactNode {
  const styles = useStyles();
  // On a desktop the navigation is at the top, and must stay within reach.
  const clearance = useIsWide() ? TOUCH_TARGET + SPACE.xl : SPACE.s;
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        message.type === 'danger' && styles.error,
        { marginTop: useSafeAreaInsets().top + clearance },
      ]}
    >
      <Text size="small" strong tone="background">
        {message.message}
      </Text>
    </View>
  );
}

const useStyles = themed(colors => ({
  toast: {
    alignSelf: 'center',
    marginHorizontal: SPACE.l,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
}));
