import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { FULL_FRAME_CORNERS, moveCorner, scaleCorners } from '../../../domain/capture/cropCorners';
import type { CropCorners, DraftPage } from '../../../domain/capture/types';
import type { Size } from '../../../domain/geometry/types';
import { usePalette } from '../../../theme/paletteContext';
import { CornerHandle } from './CornerHandle';
import { CornerMagnifier } from './CornerMagnifier';
import { RotatedPhoto } from './RotatedPhoto';
import { CROP_MARGIN, useCropGesture } from './useCropGesture';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CropEditorProps {
  page: DraftPage;
  /** The rotated photo's size on screen. */
  photoSize: Size;
  onCornersChange: (corners: CropCorners) => void;
}

function buildOutlinePath(corners: CropCorners, photoSize: Size): string {
  'worklet';
  return `M${scaleCorners(corners, photoSize).join('L')}Z`;
}

export function CropEditor({ page, photoSize, onCornersChange }: CropEditorProps): ReactElement {
  const palette = usePalette();
  const { corners } = page.adjustments;
  const { gesture, liveCorners, draggedCornerIndex } = useCropGesture(corners, photoSize, onCornersChange);
  const framePath = buildOutlinePath(FULL_FRAME_CORNERS, photoSize);
  const outlineProps = useAnimatedProps(() => ({ d: buildOutlinePath(liveCorners.get(), photoSize) }));
  const scrimProps = useAnimatedProps(() => ({
    d: framePath + buildOutlinePath(liveCorners.get(), photoSize),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View testID="crop-photo">
          <RotatedPhoto page={page} size={photoSize} />
          <Svg {...photoSize} aria-hidden style={styles.outline}>
            <AnimatedPath
              animatedProps={scrimProps}
              fill={palette.scrim}
              fillOpacity={0.7}
              fillRule="evenodd"
            />
            <AnimatedPath
              animatedProps={outlineProps}
              fill="none"
              stroke={palette.tint}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          </Svg>
          {corners.map(([x, y], cornerIndex) => (
            <CornerHandle
              key={cornerIndex}
              cornerIndex={cornerIndex}
              liveCorners={liveCorners}
              photoSize={photoSize}
              onStep={([stepX, stepY]) =>
                onCornersChange(moveCorner(corners, cornerIndex, [x + stepX, y + stepY]))
              }
            />
          ))}
          <CornerMagnifier
            page={page}
            photoSize={photoSize}
            liveCorners={liveCorners}
            draggedCornerIndex={draggedCornerIndex}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { padding: CROP_MARGIN },
  outline: { position: 'absolute', pointerEvents: 'none' },
});
