import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { clampValue } from '../domain/geometry/clampValue';
import { MIN_TOUCH_TARGET } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { IconButton } from './IconButton';

/** Native sliders report 32-bit floats, such as 0.8999999761 for 0.9. */
const DECIMAL_DIGIT_COUNT = 2;

interface LabeledSliderProps {
  /** Read by a screen reader. */
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step?: number;
  /** Labels of the minus and plus buttons, which are the tap alternative to dragging. */
  decrementLabel: string;
  incrementLabel: string;
  onValueChange: (value: number) => void;
  /** Called after a drag ends and after each button press. */
  onChangeEnd?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function LabeledSlider({
  label,
  value,
  minimumValue,
  maximumValue,
  step = 1,
  decrementLabel,
  incrementLabel,
  onValueChange,
  onChangeEnd,
  style,
}: LabeledSliderProps): ReactElement {
  const palette = usePalette();

  function handleValueChange(nextValue: number): void {
    onValueChange(clampValue(Number(nextValue.toFixed(DECIMAL_DIGIT_COUNT)), minimumValue, maximumValue));
  }

  function handleStep(offset: number): void {
    handleValueChange(value + offset);
    onChangeEnd?.();
  }

  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon={Minus}
        label={decrementLabel}
        isDisabled={value <= minimumValue}
        onPress={() => handleStep(-step)}
      />
      <Slider
        accessibilityLabel={label}
        aria-valuemin={minimumValue}
        aria-valuemax={maximumValue}
        aria-valuenow={value}
        value={value}
        minimumValue={minimumValue}
        maximumValue={maximumValue}
        step={step}
        tapToSeek
        onValueChange={handleValueChange}
        onSlidingComplete={() => onChangeEnd?.()}
        minimumTrackTintColor={palette.tint}
        maximumTrackTintColor={palette.rowSeparator}
        thumbTintColor={palette.tint}
        style={styles.slider}
      />
      <IconButton
        icon={Plus}
        label={incrementLabel}
        isDisabled={value >= maximumValue}
        onPress={() => handleStep(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
});
