import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { scaleCorners } from '../../../domain/capture/cropCorners';
import type { CropCorners, DraftPage } from '../../../domain/capture/types';
import type { Size } from '../../../domain/geometry/types';
import { RADIUS } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { RotatedPhoto } from './RotatedPhoto';

const LENS_RADIUS = 56;
const MAGNIFICATION = 2.5;
/** From the corner to the centre of the lens: far enough to clear a fingertip. */
const LENS_OFFSET = 116;

interface CornerMagnifierProps {
  page: DraftPage;
  photoSize: Size;
  liveCorners: SharedValue<CropCorners>;
  draggedCornerIndex: SharedValue<number | null>;
}

/** Shows the photo around the dragged corner: above it, or beside it near the top edge. */
export function CornerMagnifier({
  page,
  photoSize,
  liveCorners,
  draggedCornerIndex,
}: CornerMagnifierProps): ReactElement {
  const palette = usePalette();
  const corner = useDerivedValue(
    () => scaleCorners(liveCorners.get(), photoSize)[draggedCornerIndex.get() ?? 0],
  );

  const lensStyle = useAnimatedStyle(() => {
    const [x, y] = corner.get();
    const fitsAbove = y >= LENS_OFFSET + LENS_RADIUS;
    const inwardDirection = x < photoSize.width / 2 ? 1 : -1;
    return {
      opacity: draggedCornerIndex.get() === null ? 0 : 1,
      transform: [
        { translateX: x + inwardDirection * (fitsAbove ? LENS_RADIUS : LENS_OFFSET) },
        { translateY: Math.max(LENS_RADIUS, y - LENS_OFFSET) },
      ],
    };
  });

  const photoStyle = useAnimatedStyle(() => {
    const [x, y] = corner.get();
    return { transform: [{ translateX: -x * MAGNIFICATION }, { translateY: -y * MAGNIFICATION }] };
  });

  return (
    <Animated.View
      testID="corner-magnifier"
      aria-hidden
      style={[styles.lens, { backgroundColor: palette.screenBackground }, lensStyle]}
    >
      <Animated.View style={[styles.photo, photoStyle]}>
        <RotatedPhoto
          page={page}
          size={{ width: photoSize.width * MAGNIFICATION, height: photoSize.height * MAGNIFICATION }}
        />
      </Animated.View>
      <View style={[styles.rim, { borderColor: palette.tint }]}>
        <Plus size={40} strokeWidth={1.25} color={palette.tint} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    left: -LENS_RADIUS,
    top: -LENS_RADIUS,
    width: 2 * LENS_RADIUS,
    height: 2 * LENS_RADIUS,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  photo: { position: 'absolute', left: LENS_RADIUS, top: LENS_RADIUS },
  rim: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 3, borderRadius: RADIUS.pill },
});
