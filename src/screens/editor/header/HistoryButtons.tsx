import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '../../../components/IconButton';
import { useStores } from '../../../hooks/useDependencies';
import { getCurrentHistory } from '../../../stores/editorStore';

export function HistoryButtons(): ReactElement {
  const { editorStore } = useStores();
  const canUndo = useStore(editorStore, (state) => getCurrentHistory(state).undoStack.length > 0);
  const canRedo = useStore(editorStore, (state) => getCurrentHistory(state).redoStack.length > 0);
  const { undoEdit, redoEdit } = editorStore.getState();
  return (
    <>
      <IconButton icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton icon={Redo2} label="Redo" isDisabled={!canRedo} onPress={redoEdit} />
    </>
  );
}
