import { memo, type ReactElement } from 'react';

import {
  areStrokePropsEqual,
  StrokePaths,
  type StrokePathsProps,
} from '../../../components/page/StrokePaths';
import { splitRecentStrokes } from '../../../domain/drawing/strokeBatches';
import { useCurrentContent } from '../../../hooks/useCurrentPage';
import { PageSvg } from '../viewport/PageSvg';
import { useViewport } from '../viewport/viewportContext';

const StrokeLayer = memo(function StrokeLayer(props: StrokePathsProps): ReactElement | null {
  if (props.strokes.length === 0) {
    return null;
  }
  return (
    <PageSvg>
      <StrokePaths {...props} />
    </PageSvg>
  );
}, areStrokePropsEqual);

/** A change to one path redraws its whole Svg, so the newest strokes have an Svg of their own. */
export function StrokeLayers(): ReactElement {
  const { pixelsPerPoint } = useViewport().page;
  const { olderStrokes, recentStrokes } = splitRecentStrokes(useCurrentContent((content) => content.strokes));
  return (
    <>
      <StrokeLayer strokes={olderStrokes} pixelsPerPoint={pixelsPerPoint} />
      <StrokeLayer strokes={recentStrokes} pixelsPerPoint={pixelsPerPoint} />
    </>
  );
}
