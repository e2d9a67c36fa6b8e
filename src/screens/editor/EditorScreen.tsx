import { useFocusEffect } from '@react-navigation/native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '../../components/ActionButton';
import { MessagePanel } from '../../components/MessagePanel';
import { useStores } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes';
import { EditorLayout } from './EditorLayout';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactElement {
  const { itemId, worksheetId } = route.params;
  const { editorStore, libraryStore, speechStore } = useStores();
  const item = useStore(libraryStore, (state) => state.items.find(({ id }) => id === itemId));

  useEffect(() => {
    void editorStore.getState().openItem(itemId, worksheetId);
  }, [editorStore, itemId, worksheetId]);

  useEffect(() => () => void editorStore.getState().closeItem(), [editorStore, itemId]);

  // The Editor stays mounted under the screens that add a page.
  useFocusEffect(useCallback(() => speechStore.getState().stopSpeech, [speechStore]));

  if (!item) {
    return (
      <MessagePanel
        icon={FileQuestionMark}
        tone="neutral"
        title="Worksheet not found"
        message="It may have been deleted."
      >
        <ActionButton label="Back to Library" onPress={navigation.popToTop} />
      </MessagePanel>
    );
  }
  return <EditorLayout item={item} />;
}
