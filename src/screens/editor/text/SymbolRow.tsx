import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET } from '../../../theme/metrics';
import { useTextEditing } from './useTextEditing';

/** Each symbol with the name that a screen reader speaks. */
const SYMBOLS = [
  ['×', 'Times'],
  ['÷', 'Divided by'],
  ['−', 'Minus'],
  ['±', 'Plus or minus'],
  ['²', 'Squared'],
  ['³', 'Cubed'],
  ['√', 'Square root'],
  ['π', 'Pi'],
  ['°', 'Degrees'],
  ['½', 'One half'],
  ['≤', 'Less than or equal to'],
  ['≥', 'Greater than or equal to'],
  ['✓', 'Tick'],
];

export function SymbolRow(): ReactElement {
  const insertText = useTextEditing((state) => state.insertText);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {SYMBOLS.map(([symbol, name]) => (
        <PressableOpacity
          key={symbol}
          aria-label={name}
          onPress={() => insertText(symbol)}
          style={styles.key}
        >
          <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE} style={styles.symbol}>
            {symbol}
          </AppText>
        </PressableOpacity>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  key: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  symbol: { fontSize: 21, lineHeight: 28 },
});
