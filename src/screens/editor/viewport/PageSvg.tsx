import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { getHorizontalOverlap, getVerticalOverlap } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import { getRenderRegion } from '../../../domain/viewport/renderRegion';
import { PageLayer } from './PageLayer';
import { useViewport } from './viewportContext';

interface PageSvgProps {
  /** The part of the page that `children` occupy. A smaller part needs a smaller bitmap. */
  bounds?: ImageRect;
  /** react-native-svg elements in image pixels. */
  children: ReactNode;
}

/**
 * Draws vector graphics on the page. The Svg is laid out at its size on screen for the settled zoom, so a
 * pinch only stretches its bitmap, and it is redrawn sharp when the pinch ends.
 */
export function PageSvg({ bounds, children }: PageSvgProps): ReactElement | null {
  const { layout, layoutScale, settledTransform } = useViewport();
  const { zoom } = settledTransform;
  const region = getRenderRegion(settledTransform, layout);
  const contentRect = bounds ?? region;
  const x = Math.max(region.x, contentRect.x);
  const y = Math.max(region.y, contentRect.y);
  const width = Math.round(getHorizontalOverlap(region, contentRect) * zoom);
  const height = Math.round(getVerticalOverlap(region, contentRect) * zoom);
  if (width <= 0 || height <= 0) {
    return null;
  }
  // Layout positions are rounded to device pixels, which the zoom would magnify; translations are not.
  const transform = [
    { translateX: x * layoutScale },
    { translateY: y * layoutScale },
    { scale: layoutScale / zoom },
  ];
  return (
    <PageLayer>
      <View style={[styles.frame, { width, height, transform }]}>
        <Svg width={width} height={height} viewBox={`${x} ${y} ${width / zoom} ${height / zoom}`}>
          {children}
        </Svg>
      </View>
    </PageLayer>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
