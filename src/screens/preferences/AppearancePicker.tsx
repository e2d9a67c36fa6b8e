import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableOpacity } from '../../components/PressableOpacity';
import { APPEARANCE_PREFERENCES, type AppearancePreference } from '../../domain/preferences/settings';
import { MAX_TOOLBAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/metrics';
import { type ColorPalette, DARK_PALETTE, LIGHT_PALETTE } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';

const OPTIONS: Record<AppearancePreference, { label: string; palettes: ColorPalette[] }> = {
  system: { label: 'System', palettes: [LIGHT_PALETTE, DARK_PALETTE] },
  light: { label: 'Light', palettes: [LIGHT_PALETTE] },
  dark: { label: 'Dark', palettes: [DARK_PALETTE] },
};

interface AppearancePickerProps {
  value: AppearancePreference;
  onValueChange: (value: AppearancePreference) => void;
}

function PalettePreview({ palette }: { palette: ColorPalette }): ReactElement {
  return (
    <View style={[styles.previewScreen, { backgroundColor: palette.screenBackground }]}>
      <View style={[styles.previewCard, { backgroundColor: palette.surface }]}>
        <View style={[styles.previewLine, styles.previewHeading, { backgroundColor: palette.tint }]} />
        <View style={[styles.previewLine, { backgroundColor: palette.rowSeparator }]} />
        <View style={[styles.previewLine, { backgroundColor: palette.rowSeparator }]} />
      </View>
    </View>
  );
}

export function AppearancePicker({ value, onValueChange }: AppearancePickerProps): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Appearance" style={styles.options}>
      {APPEARANCE_PREFERENCES.map((preference) => {
        const { label, palettes } = OPTIONS[preference];
        const isChecked = preference === value;
        return (
          <PressableOpacity
            key={preference}
            role="radio"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() => onValueChange(preference)}
            style={styles.option}
          >
            <View style={[styles.ring, isChecked && { borderColor: palette.tint }]}>
              <View style={[styles.preview, { borderColor: palette.rowSeparator }]}>
                {palettes.map((previewPalette, index) => (
                  <PalettePreview key={index} palette={previewPalette} />
                ))}
              </View>
            </View>
            <AppText
              variant={isChecked ? 'label' : 'body'}
              color={isChecked ? 'tint' : 'primaryLabel'}
              maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.sm, padding: 12 },
  option: { flex: 1, gap: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.toast },
  preview: {
    height: 68,
    flexDirection: 'row',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  previewScreen: { flex: 1, padding: SPACING.sm },
  previewCard: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: 7, borderRadius: RADIUS.badge },
  previewLine: { height: 5, borderRadius: RADIUS.pill },
  previewHeading: { width: '55%' },
  label: { textAlign: 'center', lineHeight: 20 },
});
