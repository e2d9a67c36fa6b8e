import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { INK_COLORS } from '../../domain/content/inkColors';
import type { TextBox } from '../../domain/content/types';
import type { ImageRect } from '../../domain/geometry/types';
import { isRightToLeftText, layoutTextBox, type TextLine } from '../../domain/text/layoutTextBox';
import { getLineBaselineOffset } from '../../domain/text/textBoxMetrics';
import { FONT_FAMILY } from '../../theme/typography';

/** A native Text clips glyphs at its bounds, so each line gets room for stacked accents and emoji. */
const LINE_FRAME_HEIGHT_EMS = 1.8;
/** Spare width, so that the platform never wraps a line again. */
const LINE_FRAME_WIDTH_FACTOR = 1.1;
const LINE_FRAME_MARGIN_EMS = 2;

const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';

interface TextBoxLinesProps {
  textBox: TextBox;
  pixelsPerPoint: number;
  /** Layout points in one image pixel. */
  scale: number;
  /** Lines above or below this part of the page are not drawn. */
  region?: ImageRect;
}

/** Android takes the direction from a line's first letter, which can differ from its paragraph's. */
function addDirectionMark({ text, isRightToLeft }: TextLine): string {
  if (isRightToLeftText(text) === isRightToLeft) {
    return text;
  }
  return (isRightToLeft ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK) + text;
}

function getLineStyle(line: TextLine, fontSize: number, scale: number): TextStyle {
  const lineHeight = fontSize * LINE_FRAME_HEIGHT_EMS;
  const widthEms = ((line.width * scale) / fontSize) * LINE_FRAME_WIDTH_FACTOR + LINE_FRAME_MARGIN_EMS;
  // Android rounds a font size up to whole pixels, which widens the small text of a thumbnail.
  const width = widthEms * (fontSize + 1);
  const left = line.isRightToLeft ? (line.x + line.width) * scale - width : line.x * scale;
  const top = line.baselineY * scale - getLineBaselineOffset(fontSize, lineHeight);
  return { left, top, width, height: lineHeight, fontSize, lineHeight };
}

/**
 * Draws each laid-out line as a native Text, positioned from the page's top left corner. The Text of
 * react-native-svg draws one character at a time on Android, without Arabic shaping or bidirectional order.
 */
export const TextBoxLines = memo(function TextBoxLines({
  textBox,
  pixelsPerPoint,
  scale,
  region,
}: TextBoxLinesProps): ReactElement[] {
  const { lines, fontSizePixels } = layoutTextBox(textBox, pixelsPerPoint);
  return lines
    .filter((line) => line.text !== '')
    .filter(({ baselineY }) => !region || (baselineY >= region.y && baselineY <= region.y + region.h))
    .map((line, index) => (
      <Text
        key={index}
        testID="answer-line"
        allowFontScaling={false}
        textBreakStrategy="simple"
        style={[
          styles.line,
          line.isRightToLeft ? styles.rightToLeft : styles.leftToRight,
          getLineStyle(line, fontSizePixels * scale, scale),
          { color: INK_COLORS[textBox.color] },
        ]}
      >
        {addDirectionMark(line)}
      </Text>
    ));
});

const styles = StyleSheet.create({
  line: { position: 'absolute', fontFamily: FONT_FAMILY.regular, includeFontPadding: false },
  leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
