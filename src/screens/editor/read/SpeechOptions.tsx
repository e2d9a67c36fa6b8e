import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { LabeledSlider } from '../../../components/LabeledSlider';
import { SwitchRow } from '../../../components/SwitchRow';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../../../domain/preferences/settings';
import { useStores } from '../../../hooks/useDependencies';
import { FloatingCard } from './FloatingCard';
import { usePageLanguage } from './usePageLanguage';

/** The reading speed and, for a page in another language, the choice of voice. */
export function SpeechOptions(): ReactElement {
  const { settingsStore, speechStore } = useStores();
  const speechRate = useStore(settingsStore, ({ settings }) => settings.speechRate);
  const { language, isAccepted, setIsAccepted } = usePageLanguage();

  /** The rate of an utterance cannot change while it plays. */
  function restartSpeech(): void {
    const { isSpeaking, selection, speakSelection } = speechStore.getState();
    if (isSpeaking && selection) {
      speakSelection(selection);
    }
  }

  return (
    <FloatingCard
      icon={Gauge}
      title="Reading speed"
      message={speechRate === 1 ? 'Normal' : `${speechRate < 1 ? 'Slower' : 'Faster'} than normal`}
    >
      <LabeledSlider
        label="Reading speed"
        value={speechRate}
        minimumValue={MIN_SPEECH_RATE}
        maximumValue={MAX_SPEECH_RATE}
        step={0.1}
        decrementLabel="Slower"
        incrementLabel="Faster"
        onValueChange={(value) => settingsStore.getState().updateSettings({ speechRate: value })}
        onChangeEnd={restartSpeech}
      />
      {language && isAccepted !== undefined && (
        <SwitchRow title={`Read in ${language.name}`} value={isAccepted} onValueChange={setIsAccepted} />
      )}
    </FloatingCard>
  );
}
