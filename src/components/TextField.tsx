import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { FONT_FAMILY } from '../theme/typography';
import { AppText } from './AppText';

/** Android shows no keyboard for an input that is focused before the window of its Modal has focus. */
const ANDROID_FOCUS_DELAY_MS = 250;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string;
}

export function TextField({
  label,
  errorMessage,
  autoFocus = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const borderColor = errorMessage === undefined ? palette.tint : palette.errorLabel;
  const inputRef = useRef<TextInput>(null);
  const isFocusDelayed = autoFocus && Platform.OS === 'android';

  useEffect(() => {
    if (!isFocusDelayed) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" color="secondaryLabel">
        {label}
      </AppText>
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoFocus={autoFocus && !isFocusDelayed}
        disableFullscreenUI
        placeholderTextColor={palette.secondaryLabel}
        cursorColor={palette.tint}
        {...inputProps}
        style={[styles.input, { color: palette.primaryLabel, backgroundColor: palette.surface, borderColor }]}
      />
      {errorMessage !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="errorLabel">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 17,
  },
});
