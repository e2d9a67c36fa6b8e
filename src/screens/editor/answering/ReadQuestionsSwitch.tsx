import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '../../../components/SwitchRow';
import { useStores } from '../../../hooks/useDependencies';
import { useTextEditing } from '../text/useTextEditing';

export function ReadQuestionsSwitch(): ReactElement {
  const isEnabled = useStore(useStores().settingsStore, (state) => state.settings.readQuestionsAloud);
  const setReadQuestionsAloud = useTextEditing((state) => state.setReadQuestionsAloud);
  return <SwitchRow title="Read questions aloud" value={isEnabled} onValueChange={setReadQuestionsAloud} />;
}
