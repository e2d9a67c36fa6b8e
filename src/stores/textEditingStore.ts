import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAnswerActions } from './textEditing/createAnswerActions';
import { createEditingSession, type TextEditingDependencies } from './textEditing/createEditingSession';
import { createSelectionActions } from './textEditing/createSelectionActions';
import { createTextBoxActions } from './textEditing/createTextBoxActions';
import { EMPTY_SELECTION, type TextEditingState } from './textEditing/textEditingState';

export type TextEditingStore = StoreApi<TextEditingState>;

/** Holds the selection of Text mode. Its edits go through the editor store, which records the undo steps. */
export function createTextEditingStore(dependencies: TextEditingDependencies): TextEditingStore {
  return createStore<TextEditingState>((set, get) => {
    const session = createEditingSession(dependencies, get, set);
    return {
      ...EMPTY_SELECTION,
      ...createSelectionActions(session, dependencies),
      ...createTextBoxActions(session, dependencies),
      ...createAnswerActions(session, dependencies),
    };
  });
}
