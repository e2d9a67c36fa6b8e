import { memo, type ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import type { Stroke } from '../../domain/content/types';
import { areSameStrokes } from '../../domain/drawing/areSameStrokes';
import { buildStrokePath } from '../../domain/drawing/buildStrokePath';
import { type Brush, getStrokeStyle } from '../../domain/drawing/getStrokeStyle';
import { groupStrokesIntoBatches } from '../../domain/drawing/strokeBatches';

export interface StrokePathsProps {
  strokes: readonly Stroke[];
  pixelsPerPoint: number;
}

export function areStrokePropsEqual(previous: StrokePathsProps, next: StrokePathsProps): boolean {
  return previous.pixelsPerPoint === next.pixelsPerPoint && areSameStrokes(previous.strokes, next.strokes);
}

/** `strokeOpacity` applies once to a whole path, so a highlighter does not darken where it crosses itself. */
export function getBrushPathProps(brush: Brush, pixelsPerPoint: number): PathProps {
  const { color, width, opacity } = getStrokeStyle(brush, pixelsPerPoint);
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    strokeOpacity: opacity,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

const StrokeBatch = memo(function StrokeBatch({ strokes, pixelsPerPoint }: StrokePathsProps): ReactElement {
  const pathData = strokes.map((stroke) => buildStrokePath(stroke.points)).join('');
  return <Path testID="stroke-path" d={pathData} {...getBrushPathProps(strokes[0], pixelsPerPoint)} />;
}, areStrokePropsEqual);

/** Draws `strokes` inside an Svg whose units are image pixels. */
export function StrokePaths({ strokes, pixelsPerPoint }: StrokePathsProps): ReactElement {
  return (
    <>
      {groupStrokesIntoBatches(strokes).map((batch) => (
        <StrokeBatch key={batch[0].id} strokes={batch} pixelsPerPoint={pixelsPerPoint} />
      ))}
    </>
  );
}
