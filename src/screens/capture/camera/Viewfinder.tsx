import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { FULL_FRAME_CORNERS } from '../../../domain/capture/cropCorners';
import { rotateSize } from '../../../domain/capture/imageSizes';
import type { Size } from '../../../domain/geometry/types';
import { SPACING } from '../../../theme/metrics';
import { FIXED_WHITE } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';
import { useIsLandscape } from '../../../theme/useIsLandscape';
import { FittedFrame } from '../FittedFrame';

const PORTRAIT_PHOTO_SHAPE: Size = { width: 3, height: 4 };
const GUIDE_INSET = 14;
const GUIDE_LENGTH = 32;

/** Returns a bracket inside each corner of the frame. */
function buildGuidePath({ width, height }: Size): string {
  return FULL_FRAME_CORNERS.map(([cornerX, cornerY]) => {
    const directionX = cornerX === 0 ? 1 : -1;
    const directionY = cornerY === 0 ? 1 : -1;
    const x = cornerX * width + directionX * GUIDE_INSET;
    const y = cornerY * height + directionY * GUIDE_INSET;
    return `M${x + directionX * GUIDE_LENGTH} ${y}H${x}v${directionY * GUIDE_LENGTH}`;
  }).join('');
}

/** Gives the camera preview the sensor's shape, with guides and a hint for framing the page. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const isLandscape = useIsLandscape();
  return (
    <>
      <FittedFrame
        contentSize={rotateSize(PORTRAIT_PHOTO_SHAPE, isLandscape ? 1 : 0)}
        margin={0}
        renderContent={(size) => (
          <View style={[size, { backgroundColor: palette.surface }]}>
            {children}
            <Svg {...size} aria-hidden style={styles.guides}>
              <Path
                d={buildGuidePath(size)}
                fill="none"
                stroke={FIXED_WHITE}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        )}
      />
      <AppText color="secondaryLabel" style={styles.hint}>
        Fit the whole page in the frame
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  guides: { position: 'absolute' },
  hint: { textAlign: 'center', paddingHorizontal: SPACING.md, paddingVertical: 12 },
});
