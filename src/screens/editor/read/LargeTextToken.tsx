import { type ReactElement, useEffect, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { isCheckboxToken } from '../../../domain/questions/formatTokens';
import { BLANK_TEXT, type TextToken } from '../../../domain/speech/types';
import { useStores } from '../../../hooks/useDependencies';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { useIsWideWindow } from '../../../theme/useIsWideWindow';

/** The text is already twice the body size; beyond this factor a long word no longer fits a phone's width. */
const MAX_FONT_SCALE = 1.4;

interface LargeTextTokenProps {
  token: TextToken;
  isCorrecting: boolean;
  onPress: (wordIds: string[]) => void;
  /** Called with the word's position when the voice reaches it. */
  onSpoken: (layout: LayoutRectangle) => void;
}

/** A word or blank of the large-text view. Each word subscribes alone, so a new word renders only two. */
export function LargeTextToken({
  token,
  isCorrecting,
  onPress,
  onSpoken,
}: LargeTextTokenProps): ReactElement {
  const palette = usePalette();
  const isWideWindow = useIsWideWindow();
  const { speechStore } = useStores();
  const isSpoken = useStore(speechStore, ({ spokenWordIds }) => spokenWordIds.includes(token.wordIds[0]));
  const [layout, setLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (isSpoken && layout) {
      onSpoken(layout);
    }
  }, [isSpoken, layout, onSpoken]);

  if (token.text === BLANK_TEXT) {
    const shapeStyle = isCheckboxToken(token) ? styles.checkbox : styles.blank;
    return (
      <View
        accessible
        role="img"
        aria-label="blank"
        style={[shapeStyle, { borderColor: palette.controlOutline }]}
      />
    );
  }
  return (
    <PressableOpacity
      testID={isSpoken ? 'large-word-highlight' : undefined}
      accessibilityHint={isCorrecting ? 'Fixes this word' : 'Reads this word aloud'}
      onPress={() => onPress(token.wordIds)}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[
        styles.word,
        isCorrecting && { backgroundColor: palette.surfaceSelected },
        isSpoken && { backgroundColor: palette.tint },
      ]}
    >
      <AppText
        color={isSpoken ? 'filledButtonLabel' : 'primaryLabel'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isWideWindow ? styles.wideText : styles.narrowText}
      >
        {token.text}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  word: { maxWidth: '100%', minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 6, borderRadius: RADIUS.field },
  narrowText: { fontSize: 30, lineHeight: 46, letterSpacing: 1.5 },
  wideText: { fontSize: 44, lineHeight: 68, letterSpacing: 2.5, paddingHorizontal: SPACING.xs },
  blank: { width: 104, height: 36, marginHorizontal: SPACING.sm, borderBottomWidth: 3 },
  checkbox: { width: 26, height: 26, marginLeft: SPACING.sm, borderWidth: 2.5, borderRadius: RADIUS.badge },
});
