import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { FONT_FAMILY } from '../theme/typography';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const borderColor = errorMessage === undefined ? palette.tint : palette.errorLabel;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" color="secondaryLabel">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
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
