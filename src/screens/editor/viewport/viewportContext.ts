import { createContext, use } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { PageMetrics } from '../../../domain/geometry/pageMetrics';
import type { ImageRect } from '../../../domain/geometry/types';
import type { ViewportLayout } from '../../../domain/viewport/viewportLimits';
import type { ViewportTransform } from '../../../domain/viewport/viewportTransform';
import type { TransformValues } from './transformValues';

export interface Viewport {
  page: PageMetrics;
  layout: ViewportLayout;
  /** Layout units of a PageLayer in one image pixel. It is independent of the zoom and the device. */
  layoutScale: number;
  /** Follows every frame of a gesture, for animated styles. */
  transform: DerivedValue<ViewportTransform>;
  /** The inputs of `transform`, for the gestures that change it. */
  transformValues: TransformValues;
  /** Changes only when a gesture ends or the app moves the page. */
  settledTransform: ViewportTransform;
  /** Call it when a gesture ends. Returns the page to its limits and updates `settledTransform`. */
  settleTransform: () => void;
  setZoom: (zoom: number) => void;
  /**
   * Moves `rect` clear of the keyboard and the bars. The function changes with `layout`, so an effect that
   * depends on it keeps `rect` in view.
   */
  revealRect: (rect: ImageRect, minZoom?: number) => void;
}

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const viewport = use(ViewportContext);
  if (viewport === null) {
    throw new Error('ViewportContext has no provider; render the component inside ViewportProvider');
  }
  return viewport;
}
