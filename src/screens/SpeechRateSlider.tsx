import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';

import { LabeledSlider } from '../components/LabeledSlider';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../domain/preferences/settings';
import { useStores } from '../hooks/useDependencies';

const SPEECH_RATE_STEP = 0.1;

type SpeechRateSliderProps = Pick<ComponentProps<typeof LabeledSlider>, 'onChangeEnd' | 'style'>;

/** Shows and changes the `speechRate` setting. */
export function SpeechRateSlider(props: SpeechRateSliderProps): ReactElement {
  const { settingsStore } = useStores();
  const speechRate = useStore(settingsStore, ({ settings }) => settings.speechRate);

  return (
    <LabeledSlider
      {...props}
      label="Reading speed"
      value={speechRate}
      minimumValue={MIN_SPEECH_RATE}
      maximumValue={MAX_SPEECH_RATE}
      step={SPEECH_RATE_STEP}
      decrementLabel="Slower"
      incrementLabel="Faster"
      onValueChange={(value) => settingsStore.getState().updateSettings({ speechRate: value })}
    />
  );
}
