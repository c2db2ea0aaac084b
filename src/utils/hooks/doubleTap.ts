import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP = { ms: 450, points: 24 };

let lastTap = { time: -Infinity, x: 0, y: 0 };

/**
 * Whether a press is the second half of a double tap. It goes by the finger and not by the control, since the first
 * half may have put another control there. A press by key or screen reader has no position, and always counts.
 */
export function isSecondTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = nativeEvent;
  if (!x && !y) return false;
  // The event's own time, since the first tap's work can keep the second waiting.
  const time = nativeEvent.timestamp ?? timeStamp;
  if (Math.abs(time - lastTap.time) < DOUBLE_TAP.ms && Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.points)
    return true;
  lastTap = { time, x, y };
  return false;
}
