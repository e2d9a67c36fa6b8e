import { useFocusEffect } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { formatSpeechRate } from '../../domain/speech/formatSpeechRate';
import { useStores } from '../../hooks/useDependencies';
import { SPACING } from '../../theme/metrics';
import { SpeechRateSlider } from '../SpeechRateSlider';

const SAMPLE_TEXT = 'This is how fast your worksheets are read aloud.';

export function SpeechRateControl(): ReactElement {
  const { settingsStore, speechStore } = useStores();
  const speechRate = useStore(settingsStore, (state) => state.settings.speechRate);

  useFocusEffect(useCallback(() => () => speechStore.getState().stopSpeech(), [speechStore]));

  function speakSample(): void {
    speechStore.getState().speakText(SAMPLE_TEXT);
  }

  return (
    <View>
      <ListRow title="Reading speed" icon={Gauge} value={formatSpeechRate(speechRate)} />
      <SpeechRateSlider style={styles.slider} />
      <ActionButton
        label="Hear a sample"
        icon={Volume2}
        variant="tinted"
        onPress={speakSample}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: SPACING.xs },
  button: { margin: SPACING.md, marginTop: SPACING.sm },
});
