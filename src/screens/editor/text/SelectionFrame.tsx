import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { ImageRect } from '../../../domain/geometry/types';
import { convertToScreenPoint } from '../../../domain/viewport/viewportTransform';
import { FIXED_WHITE, LIGHT_PALETTE } from '../../../theme/palette';
import { useViewport } from '../viewport/viewportContext';

// In screen points.
const HANDLE_RADIUS = 6;
const BORDER_WIDTH = 1.5;
/** The handles lie above and below the box, so that they cover neither it nor the words beside it. */
const VERTICAL_OUTSET = HANDLE_RADIUS;

const HANDLE_POSITIONS = [
  { left: -HANDLE_RADIUS, top: -HANDLE_RADIUS },
  { right: -HANDLE_RADIUS, top: -HANDLE_RADIUS },
  { left: -HANDLE_RADIUS, bottom: -HANDLE_RADIUS },
  { right: -HANDLE_RADIUS, bottom: -HANDLE_RADIUS },
];

/** Outlines the selected box in screen space, so that the handles keep their size at any zoom. */
export function SelectionFrame({ liveRect }: { liveRect: DerivedValue<ImageRect> }): ReactElement {
  const { transform } = useViewport();
  const frameStyle = useAnimatedStyle(() => {
    const rect = liveRect.get();
    const { zoom } = transform.get();
    const { x, y } = convertToScreenPoint([rect.x, rect.y], transform.get());
    return {
      width: rect.w * zoom,
      height: rect.h * zoom + 2 * VERTICAL_OUTSET,
      transform: [{ translateX: x }, { translateY: y - VERTICAL_OUTSET }],
    };
  });
  return (
    <Animated.View testID="selection-frame" pointerEvents="none" style={[styles.frame, frameStyle]}>
      <View style={styles.outline} />
      {HANDLE_POSITIONS.map((position, index) => (
        <View key={index} testID="resize-handle" style={[styles.handle, position]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0 },
  outline: {
    flex: 1,
    marginVertical: VERTICAL_OUTSET - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: LIGHT_PALETTE.tint,
  },
  handle: {
    position: 'absolute',
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    borderRadius: HANDLE_RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: LIGHT_PALETTE.tint,
    backgroundColor: FIXED_WHITE,
  },
});
