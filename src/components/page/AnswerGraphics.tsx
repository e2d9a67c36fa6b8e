import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildTickPath } from '../../domain/answers/buildTickPath';
import type { AnswerField, TextBox } from '../../domain/content/types';
import { expandRect } from '../../domain/geometry/rects';
import type { ImageRect } from '../../domain/geometry/types';
import { getRectStyle } from './getRectStyle';
import { TextBoxLines } from './TextBoxLines';

interface AnswerGraphicsProps {
  textBoxes: readonly TextBox[];
  answerFields: readonly AnswerField[];
  pixelsPerPoint: number;
  /** Layout points in one image pixel. */
  scale: number;
  /** Limits the text to the lines in this part of the page. */
  region?: ImageRect;
}

const Tick = memo(function Tick({ field, scale }: { field: AnswerField; scale: number }): ReactElement {
  const { path, width, color } = buildTickPath(field);
  const bounds = expandRect(field, width);
  return (
    <View testID="answer-tick" style={getRectStyle(bounds, scale)}>
      <Svg width="100%" height="100%" viewBox={`${bounds.x} ${bounds.y} ${bounds.w} ${bounds.h}`}>
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

/** Draws typed answers and ticks over a parent view whose top left corner is the page's. */
export function AnswerGraphics({
  textBoxes,
  answerFields,
  pixelsPerPoint,
  scale,
  region,
}: AnswerGraphicsProps): ReactElement {
  return (
    <View style={styles.layer}>
      {textBoxes.map((textBox) => (
        <TextBoxLines
          key={textBox.id}
          textBox={textBox}
          pixelsPerPoint={pixelsPerPoint}
          scale={scale}
          region={region}
        />
      ))}
      {answerFields
        .filter((field) => field.isChecked)
        .map((field) => (
          <Tick key={field.id} field={field} scale={scale} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
