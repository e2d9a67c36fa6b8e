import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TextBox } from '../../../domain/content/types';
import { isBlankTextBox } from '../../../domain/text/textBoxEdits';
import { useCurrentContent } from '../../../hooks/useCurrentPage';
import { useStores } from '../../../hooks/useDependencies';
import type { TextEditingState } from '../../../stores/textEditing/textEditingState';

/** Only the text input may select `textBox` itself, which changes with every keystroke. */
export function useTextEditing<Selection>(selector: (state: TextEditingState) => Selection): Selection {
  return useStore(useStores().textEditingStore, selector);
}

export function useHasTypedText(): boolean {
  return useTextEditing(({ textBox }) => textBox !== null && !isBlankTextBox(textBox));
}

/** Returns the same array while only the selected box changes. */
export function useUnselectedTextBoxes(): TextBox[] {
  const selectedId = useTextEditing((state) => state.textBox?.id);
  return useCurrentContent(useShallow((content) => content.textBoxes.filter(({ id }) => id !== selectedId)));
}
