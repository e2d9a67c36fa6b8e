import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { scaleCorners } from '../../../domain/capture/cropCorners';
import type { CropCorners, NormalizedPoint } from '../../../domain/capture/types';
import type { Size } from '../../../domain/geometry/types';
import { RADIUS } from '../../../theme/metrics';
import { FIXED_WHITE } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';

const HANDLE_DIAMETER = 26;
const CORNER_LABELS = ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'];

/** A screen reader moves a corner in steps of this fraction of the photo. */
const STEP_LENGTH = 0.02;
const STEP_BY_ACTION_NAME: Record<string, NormalizedPoint> = {
  'Move left': [-STEP_LENGTH, 0],
  'Move right': [STEP_LENGTH, 0],
  'Move up': [0, -STEP_LENGTH],
  'Move down': [0, STEP_LENGTH],
};
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_BY_ACTION_NAME).map((name) => ({ name, label: name }));

interface CornerHandleProps {
  cornerIndex: number;
  liveCorners: SharedValue<CropCorners>;
  photoSize: Size;
  onStep: (offset: NormalizedPoint) => void;
}

export function CornerHandle({
  cornerIndex,
  liveCorners,
  photoSize,
  onStep,
}: CornerHandleProps): ReactElement {
  const palette = usePalette();
  const positionStyle = useAnimatedStyle(() => {
    const [x, y] = scaleCorners(liveCorners.get(), photoSize)[cornerIndex];
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      accessible
      role="group"
      aria-label={CORNER_LABELS[cornerIndex]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) => onStep(STEP_BY_ACTION_NAME[event.nativeEvent.actionName])}
      style={[styles.handle, { borderColor: palette.tint }, positionStyle]}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: -HANDLE_DIAMETER / 2,
    top: -HANDLE_DIAMETER / 2,
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_WHITE,
  },
});
