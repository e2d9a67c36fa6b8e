import { type ReactElement, type ReactNode, useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getPageMetrics } from '../../../domain/geometry/pageMetrics';
import type { ImageRect, Size } from '../../../domain/geometry/types';
import type { Worksheet } from '../../../domain/library/types';
import { clampPan, type ViewportLayout } from '../../../domain/viewport/viewportLimits';
import {
  adaptTransform,
  areTransformsClose,
  changeZoom,
  getInitialTransform,
  getRevealingTransform,
} from '../../../domain/viewport/viewportNavigation';
import type { ViewportTransform } from '../../../domain/viewport/viewportTransform';
import { SPACING } from '../../../theme/metrics';
import { useIsWideWindow } from '../../../theme/useIsWideWindow';
import { readTransform, useTransformValues, writeTransform } from './transformValues';
import { type Viewport, ViewportContext } from './viewportContext';

/** Close to the fitted size on a tablet, so native text is rarely magnified, and font sizes stay integers. */
const LAYOUT_UNITS_PER_POINT = 2;

interface SettledState {
  worksheetId: string;
  layout: ViewportLayout;
  transform: ViewportTransform;
  /** How the live transform reaches `transform`; "none" when a gesture has already moved it there. */
  transition: 'none' | 'immediate' | 'animated';
}

function getInitialState(worksheetId: string, layout: ViewportLayout): SettledState {
  return { worksheetId, layout, transform: getInitialTransform(layout), transition: 'immediate' };
}

function adaptState(state: SettledState, worksheetId: string, layout: ViewportLayout): SettledState {
  if (state.worksheetId !== worksheetId) {
    return getInitialState(worksheetId, layout);
  }
  const transform = adaptTransform(state.transform, state.layout, layout);
  const transition = layout.size === state.layout.size ? 'animated' : 'immediate';
  return { worksheetId, layout, transform, transition };
}

function animateState(state: SettledState, transform: ViewportTransform): SettledState {
  return areTransformsClose(state.transform, transform)
    ? state
    : { ...state, transform, transition: 'animated' };
}

interface ViewportProviderProps {
  worksheet: Worksheet;
  size: Size;
  topInset: number;
  bottomInset: number;
  children: ReactNode;
}

/** Owns the zoom and pan of the current page. */
export function ViewportProvider({
  worksheet,
  size,
  topInset,
  bottomInset,
  children,
}: ViewportProviderProps): ReactElement {
  const { id: worksheetId, imageWidth, imageHeight } = worksheet;
  const margin = useIsWideWindow() ? SPACING.lg : SPACING.sm;
  const page = useMemo(() => getPageMetrics({ imageWidth, imageHeight }), [imageWidth, imageHeight]);
  const layout = useMemo(
    () => ({ page, size, margin, topInset, bottomInset }),
    [page, size, margin, topInset, bottomInset],
  );

  const [settledState, setSettledState] = useState(() => getInitialState(worksheetId, layout));
  if (settledState.worksheetId !== worksheetId || settledState.layout !== layout) {
    setSettledState(adaptState(settledState, worksheetId, layout));
  }

  const transformValues = useTransformValues(settledState.transform);
  const transform = useDerivedValue(() => readTransform(transformValues));

  useLayoutEffect(() => {
    if (settledState.transition !== 'none') {
      scheduleOnUI(
        writeTransform,
        transformValues,
        settledState.transform,
        settledState.transition === 'animated',
      );
    }
  }, [settledState, transformValues]);

  const settleTransform = useCallback(() => {
    const liveTransform = readTransform(transformValues);
    setSettledState((state) => {
      const clampedTransform = clampPan(liveTransform, state.layout);
      const transition = areTransformsClose(liveTransform, clampedTransform) ? 'none' : 'animated';
      return { ...state, transform: clampedTransform, transition };
    });
  }, [transformValues]);

  const setZoom = useCallback((zoom: number) => {
    setSettledState((state) => animateState(state, changeZoom(state.transform, zoom, state.layout)));
  }, []);

  const revealRect = useCallback(
    (rect: ImageRect, minZoom?: number) => {
      setSettledState((state) =>
        animateState(state, getRevealingTransform(state.transform, rect, layout, minZoom)),
      );
    },
    [layout],
  );

  const viewport = useMemo<Viewport>(
    () => ({
      page,
      layout,
      layoutScale: LAYOUT_UNITS_PER_POINT / page.pixelsPerPoint,
      transform,
      transformValues,
      settledTransform: settledState.transform,
      settleTransform,
      setZoom,
      revealRect,
    }),
    [page, layout, transform, transformValues, settledState.transform, settleTransform, setZoom, revealRect],
  );

  return <ViewportContext value={viewport}>{children}</ViewportContext>;
}
