import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '../../../components/SwitchRow';
import { useStores } from '../../../hooks/useDependencies';
import { SpeechRateSlider } from '../../SpeechRateSlider';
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
      <SpeechRateSlider onChangeEnd={restartSpeech} />
      {language && isAccepted !== undefined && (
        <SwitchRow title={`Read in ${language.name}`} value={isAccepted} onValueChange={setIsAccepted} />
      )}
    </FloatingCard>
  );
}
