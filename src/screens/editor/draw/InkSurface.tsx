import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { getBrushPathProps } from '../../../components/page/StrokePaths';
import { appendStroke } from '../../../domain/drawing/appendStroke';
import { buildLineCommand, buildMoveCommand } from '../../../domain/drawing/buildStrokePath';
import type { Brush } from '../../../domain/drawing/getStrokeStyle';
import { interpolateSegment } from '../../../domain/drawing/smoothSamples';
import type { ImagePoint } from '../../../domain/geometry/types';
import { getVisibleRect } from '../../../domain/viewport/renderRegion';
import { useCurrentWorksheet } from '../../../hooks/useCurrentPage';
import { useServices, useStores } from '../../../hooks/useDependencies';
import { PageSvg } from '../viewport/PageSvg';
import { useViewport } from '../viewport/viewportContext';
import { DrawSurface } from './DrawSurface';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Samples closer together than this many screen points are sensor noise. */
const MIN_SAMPLE_DISTANCE = 1;

/** Draws the active stroke on the UI thread, and adds it to the page when it ends. */
export function InkSurface({ brush }: { brush: Brush }): ReactElement {
  const { editorStore } = useStores();
  const { idGenerator } = useServices();
  const worksheetId = useCurrentWorksheet().id;
  const { page, layout, settledTransform } = useViewport();
  const minSampleDistance = MIN_SAMPLE_DISTANCE / settledTransform.zoom;

  const activePoints = useSharedValue<ImagePoint[]>([]);
  /** The commands up to the last sample but one, so that a move appends to the path instead of rebuilding it. */
  const activeCommands = useSharedValue('');
  /** Finished strokes stay visible here until React has drawn them. */
  const pendingPaths = useSharedValue<string[]>([]);

  const animatedProps = useAnimatedProps(() => {
    const lastPoint = activePoints.get().at(-1);
    const activePath = lastPoint ? activeCommands.get() + buildLineCommand(lastPoint) : '';
    return { d: pendingPaths.get().join('') + activePath };
  });

  function removePendingPath(): void {
    'worklet';
    pendingPaths.set(pendingPaths.get().slice(1));
  }

  function saveStroke(points: ImagePoint[]): void {
    const { applyEdit, isShapesEnabled } = editorStore.getState();
    const stroke = { ...brush, id: idGenerator.generateId(), worksheetId, points };
    applyEdit((content) =>
      appendStroke(content, stroke, { pixelsPerPoint: page.pixelsPerPoint, isShapesEnabled }),
    );
    requestAnimationFrame(() => scheduleOnUI(removePendingPath));
  }

  function handleStart(point: ImagePoint): void {
    'worklet';
    activeCommands.set(buildMoveCommand(point));
    activePoints.set([point]);
  }

  function handleMove(point: ImagePoint): void {
    'worklet';
    const points = activePoints.get();
    const lastPoint = points[points.length - 1];
    if (Math.hypot(point[0] - lastPoint[0], point[1] - lastPoint[1]) < minSampleDistance) {
      return;
    }
    const samples = [...points, point];
    if (samples.length > 2) {
      const curvePoints = interpolateSegment(samples, samples.length - 3);
      activeCommands.set(activeCommands.get() + curvePoints.map(buildLineCommand).join(''));
    }
    activePoints.set(samples);
  }

  function handleEnd(): void {
    'worklet';
    const points = activePoints.get();
    pendingPaths.set([
      ...pendingPaths.get(),
      activeCommands.get() + buildLineCommand(points[points.length - 1]),
    ]);
    activePoints.set([]);
    scheduleOnRN(saveStroke, points);
  }

  function handleCancel(): void {
    'worklet';
    activePoints.set([]);
  }

  return (
    <DrawSurface onStart={handleStart} onMove={handleMove} onEnd={handleEnd} onCancel={handleCancel}>
      <PageSvg bounds={getVisibleRect(settledTransform, layout)}>
        <AnimatedPath
          testID="active-stroke"
          animatedProps={animatedProps}
          {...getBrushPathProps(brush, page.pixelsPerPoint)}
        />
      </PageSvg>
    </DrawSurface>
  );
}
