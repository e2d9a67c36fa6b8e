import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { formatSpeechRate } from '../../../domain/speech/formatSpeechRate';
import { useStores } from '../../../hooks/useDependencies';
import { MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';

interface SpeechRateButtonProps {
  isExpanded: boolean;
  onPress: () => void;
}

export function SpeechRateButton({ isExpanded, onPress }: SpeechRateButtonProps): ReactElement {
  const palette = usePalette();
  const { settingsStore } = useStores();
  const rateText = useStore(settingsStore, ({ settings }) => formatSpeechRate(settings.speechRate));
  return (
    <PressableOpacity
      aria-label={`Speed ${rateText}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, isExpanded && { backgroundColor: palette.surfaceTinted }]}
    >
      <AppText variant="label" color="tint" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
        {rateText}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 52,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
