import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { ColorSwatches } from '../../../components/ColorSwatches';
import { LabeledSlider } from '../../../components/LabeledSlider';
import { type ColorKey, INK_COLORS } from '../../../domain/content/inkColors';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../../domain/text/textBoxMetrics';
import { useStores } from '../../../hooks/useDependencies';
import { MAX_TOOLBAR_FONT_SCALE } from '../../../theme/metrics';
import { useTextEditing } from './useTextEditing';

/** Returns the style of the selected box, or else of the next new one. */
function useTextStyle(): { fontSize: number; color: ColorKey } {
  const { lastFontSize, lastTextColor } = useStore(useStores().settingsStore, (state) => state.settings);
  return {
    fontSize: useTextEditing((state) => state.textBox?.fontSize) ?? lastFontSize,
    color: useTextEditing((state) => state.textBox?.color) ?? lastTextColor,
  };
}

export function FontSizeSample(): ReactElement {
  const { fontSize } = useTextStyle();
  return (
    <AppText
      aria-hidden
      numberOfLines={1}
      ellipsizeMode="clip"
      allowFontScaling={false}
      style={[styles.sample, { fontSize }]}
    >
      Abc 123
    </AppText>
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
  // A constant height keeps the slider still while the size changes.
  sample: { flex: 1, lineHeight: MAX_FONT_SIZE },
  value: { fontVariant: ['tabular-nums'] },
});
