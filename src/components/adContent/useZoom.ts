import { type RefObject, useCallback, useRef, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';

export const MAX_SCALE = 3;
const PAN_STEP_POINTS = 120;

interface Zoom {
  ref: RefObject<ResumableZoomRefType | null>;
  onUpdate: (state: { scale: number }) => void;
  isZoomed: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
  /** Moves the view by steps to the right and down. */
  pan: (right: number, down: number) => void;
}

/** Lets buttons and keys do to a ResumableZoom what fingers do. */
export function useZoom(): Zoom {
  const ref = useRef<ResumableZoomRefType>(null);
  const [isZoomed, setZoomed] = useState(false);
  const onUpdate = useCallback(({ scale }: { scale: number }): void => {
    'worklet';
    scheduleOnRN(setZoomed, scale > 1.01);
  }, []);

  function pan(right: number, down: number): void {
    if (!ref.current) return;
    const { scale, translateX, translateY } = ref.current.getState();
    ref.current.setTransformState(
      { scale, translateX: translateX - right * PAN_STEP_POINTS, translateY: translateY - down * PAN_STEP_POINTS },
      false,
    );
  }

  return {
    ref,
    onUpdate,
    isZoomed,
    zoomIn: () => ref.current?.zoom(MAX_SCALE),
    zoomOut: () => ref.current?.reset(),
    pan,
  };
}
