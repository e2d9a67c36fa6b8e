import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { PressableOpacity } from './PressableOpacity';

interface ColorSwatchesProps<Key extends string> {
  /** Colour values by name, such as INK_COLORS. A screen reader reads the name. */
  colors: Record<Key, string>;
  selectedKey: Key | null;
  onSelect: (key: Key) => void;
  style?: StyleProp<ViewStyle>;
}

export function ColorSwatches<Key extends string>({
  colors,
  selectedKey,
  onSelect,
  style,
}: ColorSwatchesProps<Key>): ReactElement {
  const palette = usePalette();
  const keys = Object.keys(colors) as Key[];
  return (
    <View role="radiogroup" aria-label="Colour" style={[styles.row, style]}>
      {keys.map((key) => (
        <PressableOpacity
          key={key}
          role="radio"
          aria-label={key.charAt(0).toUpperCase() + key.slice(1)}
          aria-checked={key === selectedKey}
          onPress={() => onSelect(key)}
          style={styles.target}
        >
          <View style={[styles.ring, key === selectedKey && { borderColor: palette.tint }]}>
            <View
              style={[styles.swatch, { backgroundColor: colors[key], borderColor: palette.controlOutline }]}
            />
          </View>
        </PressableOpacity>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  swatch: { width: 28, height: 28, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.pill },
});
