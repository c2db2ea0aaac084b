import { type ReactNode, type TouchEvent, useRef, useState } from 'react';
import { type RefreshControlProps, View } from 'react-native';
import { Spinner } from '#src/components/ui/Spinner';

const TRIGGER_PX = 56;
const DRAG_RESISTANCE = 2;

/** react-native-web's RefreshControl does nothing, so this one follows the finger itself. Its child is the list. */
export function PullToRefresh({ refreshing, onRefresh, children }: RefreshControlProps): ReactNode {
  const startY = useRef<number | null>(null);
  const [pulled, setPulled] = useState(0);

  function start({ currentTarget, touches }: TouchEvent): void {
    startY.current = currentTarget.lastElementChild?.scrollTop === 0 ? touches[0].clientY : null;
  }
  function move({ touches }: TouchEvent): void {
    if (startY.current !== null)
      setPulled(Math.max(0, Math.min(TRIGGER_PX, (touches[0].clientY - startY.current) / DRAG_RESISTANCE)));
  }
  function end(): void {
    if (pulled === TRIGGER_PX) onRefresh?.();
    setPulled(0);
  }

  const height = refreshing ? TRIGGER_PX : pulled;
  return (
    <div
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={end}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
    >
      {height > 0 && (
        <View style={{ height, opacity: height / TRIGGER_PX, justifyContent: 'center', overflow: 'hidden' }}>
          <Spinner />
        </View>
      )}
      {children}
    </div>
  );
}
