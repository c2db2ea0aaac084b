import { createContext, type ReactNode, type RefObject, use } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from '#src/utils/hooks/doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that stays where it is, and is meant to be tapped in quick succession. */
  repeats?: boolean;
  children?: ReactNode;
}

/** For what can be dragged: whether the present touch has done so. A browser reports a click at the end of a drag too. */
export const HasDragged = createContext<RefObject<boolean>>({ current: false });

/** A Pressable that shows when it is pressed, hovered or disabled, and takes a double tap as one. */
export function Touchable({ style, role = 'button', repeats, onPress, ...props }: TouchableProps): ReactNode {
  const hasDragged = use(HasDragged);
  // A press by key or screen reader has no position.
  const endsDrag = ({ nativeEvent }: GestureResponderEvent): boolean =>
    hasDragged.current && Boolean(nativeEvent.pageX);
  return (
    <Pressable
      role={role}
      {...props}
      // Stopping the default keeps a browser from following a link.
      onPress={event =>
        endsDrag(event) || (!repeats && isSecondTap(event)) ? event.preventDefault() : onPress?.(event)
      }
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.94 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
