import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { clampValue } from '../../../domain/geometry/clampValue';
import { getLines, type ParagraphLine } from '../../../domain/recognition/paragraphs';
import { measureText } from '../../../domain/text/measureText';
import { LINE_HEIGHT_EMS } from '../../../domain/text/textBoxMetrics';
import { useCurrentContent } from '../../../hooks/useCurrentPage';
import { LIGHT_PALETTE } from '../../../theme/palette';
import { FONT_FAMILY } from '../../../theme/typography';
import { useViewport } from './viewportContext';

/** A line of lowercase letters is about half as tall as its font size. */
const MAX_FONT_SIZE_TO_LINE_RATIO = 2;

/** The printed font has other proportions than Inter, so words at their full width could touch. */
const WIDTH_FRACTION = 0.94;

/** Returns the font size, in image pixels, at which the words of `line` fit their printed width. */
function estimateFontSize(line: ParagraphLine): number {
  const printedWidth = line.words.reduce((width, word) => width + word.w, 0);
  const widthInEms = measureText(line.words.map((word) => word.text).join(''));
  return clampValue((printedWidth * WIDTH_FRACTION) / widthInEms, 1, line.h * MAX_FONT_SIZE_TO_LINE_RATIO);
}

/** Shows the questions in their printed positions when the picture of the page is missing. */
export function RecognizedWords(): ReactElement {
  const { layoutScale } = useViewport();
  const lines = getLines(useCurrentContent((content) => content.textBlocks));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {lines.flatMap((line) => {
        const fontSize = estimateFontSize(line) * layoutScale;
        const lineHeight = fontSize * LINE_HEIGHT_EMS;
        const lineStyle = { fontSize, lineHeight, top: (line.y + line.h / 2) * layoutScale - lineHeight / 2 };
        return line.words.map((word) => (
          <Text
            key={word.id}
            allowFontScaling={false}
            style={[styles.word, lineStyle, { left: word.x * layoutScale }]}
          >
            {word.text}
          </Text>
        ));
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  word: {
    position: 'absolute',
    color: LIGHT_PALETTE.secondaryLabel,
    fontFamily: FONT_FAMILY.regular,
    includeFontPadding: false,
  },
});
