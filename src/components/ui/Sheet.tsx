import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { Easing, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import ModalBox from 'react-native-modalbox';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '#src/utils/device/keyboard';
import { isSecondTap } from '#src/utils/hooks/doubleTap';
import { useT } from '#src/utils/hooks/useT';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed, useIsWide } from '#src/utils/theme/useTheme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Heading } from './Text';

// Spread in, because the package's types lack this prop.
const EASING = { easing: Easing.out(Easing.cubic) };

interface Props {
  title: string;
  onClose: () => void;
  /** Keeps one height while the content changes, as search results do. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a desktop, open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const box = useRef<ModalBox>(null);
  const isWide = useIsWide();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const close = (): void => box.current?.close();
  // A screen that opens on top, such as sign-in, would otherwise lie under the sheet.
  if (!useIsFocused()) return null;

  // The core Modal handles Android's back button, which modalbox's own option cannot on this React Native.
  // The box fills the screen and only slides, because it does not follow changes in its content's height.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <ModalBox
        ref={box}
        isOpen
        position="top"
        swipeToClose={false}
        keyboardTopOffset={0}
        animationDuration={200}
        {...EASING}
        useNativeDriver={Platform.OS !== 'web'}
        onClosed={onClose}
        style={styles.box}
      >
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the navigation bar, so it may cover the room that is kept for it.
          keyboardVerticalOffset={-bottom}
          style={[
            styles.stage,
            { paddingTop: top + SPACE.xl, paddingLeft: left, paddingRight: right },
            isWide && styles.wideStage,
          ]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={event => isSecondTap(event) || close()}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.sheet, { paddingBottom: bottom }, isWide && styles.dialog, tall && styles.tall]}>
            <Row style={styles.header}>
              <Stack fill>
                <Heading>{title}</Heading>
              </Stack>
              <IconButton label={t('ui.close')} icon="x" onPress={close} />
            </Row>
            {children}
          </View>
        </KeyboardAvoidingView>
      </ModalBox>
    </Modal>
  );
}

const useStyles = themed(colors => ({
  box: { backgroundColor: 'transparent' },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  wideStage: { justifyContent: 'center', paddingBottom: SPACE.xl },
  sheet: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { maxWidth: 560, borderRadius: RADIUS.sheet },
  tall: { height: 760 },
  header: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingTop: SPACE.s },
}));
