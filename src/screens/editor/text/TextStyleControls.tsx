import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { ColorSwatches } from '../../../components/ColorSwatches';
import { LabeledSlider } from '../../../components/LabeledSlider';
import { type ColorKey, INK_COLORS } from '../../../domain/content/inkColors';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../../domain/text/textBoxMetrics';
import { useStores } from '../../../hooks/useDependencies';
import { MAX_TOOLBAR_FONT_SCALE, RADIUS, SPACING } from '../../../theme/metrics';
import { FIXED_WHITE } from '../../../theme/palette';
import { FONT_FAMILY } from '../../../theme/typography';
import { useTextEditing } from './useTextEditing';

/** Returns the style of the selected box, or else of the next new one. */
function useTextStyle(): { fontSize: number; color: ColorKey } {
  const { lastFontSize, lastTextColor } = useStore(useStores().settingsStore, (state) => state.settings);
  return {
    fontSize: useTextEditing((state) => state.textBox?.fontSize) ?? lastFontSize,
    color: useTextEditing((state) => state.textBox?.color) ?? lastTextColor,
  };
}

/** Shows the size and colour on white, like the page, so that black ink is visible in the dark appearance. */
export function TextStyleSample(): ReactElement {
  const { fontSize, color } = useTextStyle();
  return (
    <View aria-hidden style={styles.sample}>
      <Text allowFontScaling={false} style={[styles.sampleText, { fontSize, color: INK_COLORS[color] }]}>
        Abc
      </Text>
    </View>
  );
}

export function FontSizeValue(): ReactElement {
  return (
    <AppText variant="label" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE} style={styles.value}>
      {`${useTextStyle().fontSize} pt`}
    </AppText>
  );
}

export function FontSizeControl({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { setFontSize, finishEditStep } = useStores().textEditingStore.getState();
  return (
    <LabeledSlider
      label="Font size"
      value={useTextStyle().fontSize}
      minimumValue={MIN_FONT_SIZE}
      maximumValue={MAX_FONT_SIZE}
      decrementLabel="Smaller text"
      incrementLabel="Larger text"
      onValueChange={setFontSize}
      onChangeEnd={finishEditStep}
      style={style}
    />
  );
}

export function TextColorControl({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const setColor = useTextEditing((state) => state.setColor);
  return (
    <ColorSwatches colors={INK_COLORS} selectedKey={useTextStyle().color} onSelect={setColor} style={style} />
  );
}

const styles = StyleSheet.create({
  sample: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.badge,
    backgroundColor: FIXED_WHITE,
  },
  // A constant height keeps the slider still while the size changes.
  sampleText: { fontFamily: FONT_FAMILY.regular, lineHeight: MAX_FONT_SIZE, includeFontPadding: false },
  value: { fontVariant: ['tabular-nums'] },
});
