import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { interpolate } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { LabeledSlider } from '../../../components/LabeledSlider';
import { getStrokeStyle, MAX_STROKE_WIDTH, MIN_STROKE_WIDTH } from '../../../domain/drawing/getStrokeStyle';
import { MAX_TOOLBAR_FONT_SCALE, RADIUS } from '../../../theme/metrics';
import { FIXED_WHITE, LIGHT_PALETTE } from '../../../theme/palette';
import { useToolSettings } from './useToolSettings';

const SAMPLE_FRAME_SIZE = 34;

/** The thinnest tip is enlarged so that its colour shows. */
const TIP_SIZE_RANGE = [4, 30];

/** The thickness slider with its value and a sample of the tip on white paper. */
export function ThicknessControl({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { tool, color, width, setWidth } = useToolSettings();
  const ink = getStrokeStyle({ tool: tool === 'highlighter' ? tool : 'pen', color, width }, 1);
  const tipStyle =
    tool === 'eraser' ? styles.eraserTip : { backgroundColor: ink.color, opacity: ink.opacity };
  const tipSize = interpolate(width, [MIN_STROKE_WIDTH, MAX_STROKE_WIDTH], TIP_SIZE_RANGE);
  return (
    <View style={[styles.row, style]}>
      <View style={styles.sampleFrame}>
        <View style={[styles.tip, tipStyle, { width: tipSize, height: tipSize }]} />
      </View>
      <LabeledSlider
        label="Thickness"
        value={width}
        minimumValue={MIN_STROKE_WIDTH}
        maximumValue={MAX_STROKE_WIDTH}
        decrementLabel="Thinner"
        incrementLabel="Thicker"
        onValueChange={setWidth}
        style={styles.slider}
      />
      <AppText
        aria-hidden
        variant="label"
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        style={styles.value}
      >
        {width}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  sampleFrame: {
    width: SAMPLE_FRAME_SIZE,
    height: SAMPLE_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.field,
    borderColor: LIGHT_PALETTE.rowSeparator,
    backgroundColor: FIXED_WHITE,
  },
  tip: { borderRadius: RADIUS.pill },
  eraserTip: { borderWidth: 1, borderColor: LIGHT_PALETTE.secondaryLabel },
  slider: { flex: 1 },
  value: { minWidth: 28, fontVariant: ['tabular-nums'] },
});
