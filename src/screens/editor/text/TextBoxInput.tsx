import { memo, type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextStyle } from 'react-native';

import { useKeyboardHeight } from '../../../components/keyboardHeightContext';
import { holdsSingleLine } from '../../../domain/answers/fieldGroups';
import { INK_COLORS } from '../../../domain/content/inkColors';
import type { TextBox } from '../../../domain/content/types';
import { isRightToLeftText } from '../../../domain/text/layoutTextBox';
import { ASCENT_EMS, DESCENT_EMS } from '../../../domain/text/measureText';
import { getTextBoxMetrics } from '../../../domain/text/textBoxMetrics';
import { FONT_FAMILY } from '../../../theme/typography';
import { useViewport } from '../viewport/viewportContext';
import { useTextEditing } from './useTextEditing';

/** Gives the input the font, width and baselines of the finished box. */
function getInputStyle(textBox: TextBox, height: number, pixelsPerPoint: number, scale: number): TextStyle {
  const { fontSizePixels, lineHeight, padding } = getTextBoxMetrics(textBox, pixelsPerPoint);
  // A text input on iOS puts all the leading above a line, where Android and Text split it evenly.
  const halfLeading = (lineHeight - (ASCENT_EMS + DESCENT_EMS) * fontSizePixels) / 2;
  return {
    top: Platform.OS === 'ios' ? -halfLeading * scale : 0,
    height: height * scale,
    paddingTop: padding * scale,
    paddingHorizontal: padding * scale,
    // Android would round a floating-point error up to the next pixel.
    fontSize: Math.round(fontSizePixels * scale),
    lineHeight: lineHeight * scale,
    color: INK_COLORS[textBox.color],
    textAlign: isRightToLeftText(textBox.text) ? 'right' : 'left',
  };
}

/**
 * The one native input of Text mode. It stays mounted and focused while the selection changes, which keeps
 * the keyboard open, and is invisible while checkboxes are selected.
 */
export const TextBoxInput = memo(function TextBoxInput(): ReactElement {
  const { page, layoutScale } = useViewport();
  const state = useTextEditing((currentState) => currentState);
  const { textBox, group, selectionRect, isTyping, setIsTyping } = state;
  const inputRef = useRef<TextInput>(null);
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const wasKeyboardVisibleRef = useRef(false);

  useEffect(() => {
    if (isTyping) {
      inputRef.current?.focus();
    } else {
      inputRef.current?.blur();
    }
  }, [isTyping, textBox?.id]);

  // Android's Back hides the keyboard and leaves the input focused, after which `focus` has no effect.
  useEffect(() => {
    if (Platform.OS === 'android' && wasKeyboardVisibleRef.current && !isKeyboardVisible) {
      setIsTyping(false);
    }
    wasKeyboardVisibleRef.current = isKeyboardVisible;
  }, [isKeyboardVisible, setIsTyping]);

  function handleChangeText(text: string): void {
    const isSingleLineField =
      group && textBox && holdsSingleLine(group, getTextBoxMetrics(textBox, page.pixelsPerPoint).lineHeight);
    const isReturnKey = text === `${textBox?.text ?? ''}\n`;
    if (isReturnKey && (isSingleLineField || !textBox)) {
      void state.selectNextAnswer();
    } else {
      state.setText(text);
    }
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label="Answer"
      multiline
      value={textBox?.text ?? ''}
      selection={state.requestedCaret ?? undefined}
      onChangeText={handleChangeText}
      onSelectionChange={(event) => state.setCaretRange(event.nativeEvent.selection)}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      // The keyboard must not suggest or correct an answer.
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      allowFontScaling={false}
      disableFullscreenUI
      scrollEnabled={false}
      textBreakStrategy="simple"
      underlineColorAndroid="transparent"
      style={[
        styles.input,
        textBox && selectionRect
          ? getInputStyle(textBox, selectionRect.h, page.pixelsPerPoint, layoutScale)
          : styles.invisible,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  input: {
    paddingBottom: 0,
    fontFamily: FONT_FAMILY.regular,
    includeFontPadding: false,
    textAlignVertical: 'top',
    overflow: 'hidden',
    // SelectionFrame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Android takes the focus from a view without a size.
  invisible: { width: 1, height: 1, opacity: 0 },
});
