import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS } from '../theme/metrics';
import { getElevatedPalette } from '../theme/palette';
import { PaletteContext, usePalette } from '../theme/paletteContext';
import { useKeyboardHeight } from './keyboardHeightContext';
import { ToastHost } from './ToastHost';

interface ModalLayerProps {
  /** Called for a tap on the scrim, Android's Back and a screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Shows a Dialog or Sheet above the screen and the keyboard for as long as it is mounted.
 * iOS cannot present one modal while it dismisses another, so a flow of several steps keeps one
 * ModalLayer mounted and replaces its child.
 */
export function ModalLayer({ onClose, children }: ModalLayerProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const visibleArea = { top: insets.top, left: insets.left, right: insets.right, bottom: keyboardHeight };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Dialog"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.fill}>
          <Pressable
            testID="modal-scrim"
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[styles.fill, { backgroundColor: palette.scrim }]}
          />
          <View onAccessibilityEscape={onClose} style={[styles.content, visibleArea]}>
            <PaletteContext value={getElevatedPalette(palette)}>{children}</PaletteContext>
          </View>
        </Animated.View>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
