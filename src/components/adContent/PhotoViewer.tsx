import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { Icon, type IconName } from '#src/components/ui/Icon';
import { Row } from '#src/components/ui/Layout';
import { Touchable, type TouchableProps } from '#src/components/ui/Touchable';
import { useKeys } from '#src/utils/device/keys';
import { useT } from '#src/utils/hooks/useT';
import { useStepBack } from '#src/utils/navigation/useStepBack';
import { DARK, ON_PICTURE, RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { Caption } from './Caption';
import { Pager, type Size } from './Pager';
import type { Slide } from './slides';
import { MAX_SCALE, useZoom } from './useZoom';

interface Props {
  slides: Slide[];
  index: number;
  onTurn: (index: number) => void;
  onClose: () => void;
}

/** The gallery's pictures on the whole screen, open for as long as it is rendered. */
export function PhotoViewer(props: Props): ReactNode {
  const t = useT();
  useStepBack(props.onClose);
  // A screen that opens on top, such as sign-in, would otherwise lie under the picture.
  if (!useIsFocused()) return null;

  // The Modal turns Escape and Android's Back into `onRequestClose`.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('gallery.label')}
      onRequestClose={props.onClose}
    >
      <StatusBar barStyle="light-content" />
      <Stage {...props} />
    </Modal>
  );
}

function Stage({ slides, index, onTurn, onClose }: Props): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState<Size | null>(null);
  const { ref, onUpdate, isZoomed, zoomIn, zoomOut, pan } = useZoom();

  function turn(by: number): void {
    zoomOut();
    onTurn((index + by + slides.length) % slides.length);
  }
  useKeys({
    ArrowLeft: () => (isZoomed ? pan(-1, 0) : turn(-1)),
    ArrowRight: () => (isZoomed ? pan(1, 0) : turn(1)),
    ArrowUp: () => pan(0, -1),
    ArrowDown: () => pan(0, 1),
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
  });

  // On Android, gestures in a Modal need a root of their own.
  return (
    <GestureHandlerRootView
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      style={styles.stage}
    >
      {size && (
        <ResumableZoom
          // A zoom could lie out of bounds at another size.
          key={`${size.width} ${size.height}`}
          ref={ref}
          maxScale={MAX_SCALE}
          panEnabled={isZoomed}
          onUpdate={onUpdate}
          style={styles.zoom}
        >
          <Pager slides={slides} index={index} size={size} isLocked={isZoomed} onTurn={onTurn} />
        </ResumableZoom>
      )}
      <View style={[styles.controls, insets]}>
        <Row style={styles.top}>
          <Control label={t('ui.close')} icon="x" onPress={onClose} />
          {isZoomed ? (
            <Control label={t('gallery.zoomOut')} icon="zoom-out" onPress={zoomOut} />
          ) : (
            <Control label={t('gallery.zoomIn')} icon="zoom-in" onPress={zoomIn} />
          )}
        </Row>
        <Row gap="l" style={styles.bottom}>
          {slides.length > 1 && (
            <Control label={t('gallery.previous')} icon="chevron-left" repeats onPress={() => turn(-1)} />
          )}
          <Caption>{slides[index].caption}</Caption>
          {slides.length > 1 && (
            <Control label={t('gallery.next')} icon="chevron-right" repeats onPress={() => turn(1)} />
          )}
        </Row>
      </View>
    </GestureHandlerRootView>
  );
}

function Control({ label, icon, ...props }: TouchableProps & { label: string; icon: IconName }): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={styles.control}>
      <Icon name={icon} size={22} color={ON_PICTURE.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: DARK.background },
  zoom: { position: 'absolute', inset: 0 },
  controls: { position: 'absolute', padding: SPACE.s, justifyContent: 'space-between', pointerEvents: 'box-none' },
  top: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'center', pointerEvents: 'box-none' },
  control: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: ON_PICTURE.scrim,
  },
});
