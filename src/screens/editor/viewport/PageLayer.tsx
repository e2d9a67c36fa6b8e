import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { LIGHT_PALETTE } from '../../../theme/palette';
import { PaletteContext } from '../../../theme/paletteContext';
import { useViewport } from './viewportContext';

/** Covers the page and follows its zoom and pan. Position children at image pixels times `layoutScale`. */
export function PageLayer({ children }: { children: ReactNode }): ReactElement {
  const { page, layoutScale, transform } = useViewport();
  const transformStyle = useAnimatedStyle(() => {
    const { zoom, pan } = transform.get();
    return { transform: [{ translateX: pan.x }, { translateY: pan.y }, { scale: zoom / layoutScale }] };
  });
  const sizeStyle = { width: page.width * layoutScale, height: page.height * layoutScale };
  return (
    <Animated.View
      testID="page-layer"
      pointerEvents="box-none"
      style={[styles.layer, sizeStyle, transformStyle]}
    >
      <PaletteContext value={LIGHT_PALETTE}>{children}</PaletteContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
