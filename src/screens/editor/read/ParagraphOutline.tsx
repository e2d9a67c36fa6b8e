import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ReadTarget } from '../../../domain/speech/readTargets';
import { usePalette } from '../../../theme/paletteContext';

/** In screen points, so that they stay thin at any zoom. */
export const PLAYING_STROKE_WIDTH = 1.5;
const IDLE_STROKE_WIDTH = 1;
const CORNER_RADIUS = 5;

/** The button is drawn in a square of this size and scaled to its rectangle. */
const BUTTON_GRID_SIZE = 36;
const SPEAKER_PATH = 'M17 11l-4.5 4H9v6h3.5l4.5 4z M21.5 15a5 5 0 0 1 0 6 M25 12a9.5 9.5 0 0 1 0 12';

interface ParagraphOutlineProps {
  target: ReadTarget;
  zoom: number;
  isPlaying?: boolean;
}

/** A paragraph's outline and margin button, as SVG elements in image pixels. */
export function ParagraphOutline({
  target: { outline, button },
  zoom,
  isPlaying = false,
}: ParagraphOutlineProps): ReactElement {
  const palette = usePalette();
  const buttonRadius = BUTTON_GRID_SIZE / 2;
  return (
    <>
      <Rect
        testID={isPlaying ? 'paragraph-highlight' : 'paragraph-outline'}
        x={outline.x}
        y={outline.y}
        width={outline.w}
        height={outline.h}
        rx={Math.min(CORNER_RADIUS / zoom, outline.h / 4)}
        fill={isPlaying ? palette.tint : 'none'}
        fillOpacity={0.08}
        stroke={palette.tint}
        strokeOpacity={isPlaying ? 1 : 0.25}
        strokeWidth={(isPlaying ? PLAYING_STROKE_WIDTH : IDLE_STROKE_WIDTH) / zoom}
      />
      {button && (
        <G transform={`translate(${button.x} ${button.y}) scale(${button.w / BUTTON_GRID_SIZE})`}>
          <Circle
            cx={buttonRadius}
            cy={buttonRadius}
            r={buttonRadius}
            fill={isPlaying ? palette.tint : palette.surfaceTinted}
          />
          <Path
            d={SPEAKER_PATH}
            fill="none"
            stroke={isPlaying ? palette.filledButtonLabel : palette.tint}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      )}
    </>
  );
}
