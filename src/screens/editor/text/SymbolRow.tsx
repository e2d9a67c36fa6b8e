import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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

/** A `columnCount` below the number of symbols wraps them into several rows. */
export function SymbolRow({ columnCount = SYMBOLS.length }: { columnCount?: number }): ReactElement {
  const insertText = useTextEditing((state) => state.insertText);
  const keyStyle = { width: `${Math.floor(100 / columnCount)}%` } as const;
  return (
    <View style={styles.row}>
      {SYMBOLS.map(([symbol, name]) => (
        <PressableOpacity
          key={symbol}
          aria-label={name}
          onPress={() => insertText(symbol)}
          style={[styles.key, keyStyle]}
        >
          <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE} style={styles.symbol}>
            {symbol}
          </AppText>
        </PressableOpacity>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  key: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  symbol: { fontSize: 21, lineHeight: 28 },
});
