import { useStore } from 'zustand';

import type { TextBox } from '../../../domain/content/types';
import { isBlankTextBox } from '../../../domain/text/textBoxEdits';
import { useCurrentContent } from '../../../hooks/useCurrentPage';
import { useStores } from '../../../hooks/useDependencies';
import type { TextEditingState } from '../../../stores/textEditing/textEditingState';

/** `textBox` changes with every keystroke, so a component that draws anything else selects only parts of it. */
export function useTextEditing<Selection>(selector: (state: TextEditingState) => Selection): Selection {
  return useStore(useStores().textEditingStore, selector);
}

export function useHasTypedText(): boolean {
  return useTextEditing(({ textBox }) => textBox !== null && !isBlankTextBox(textBox));
}

/** Returns the same array while only the selected box changes. */
export function useUnselectedTextBoxes(): TextBox[] {
  const otherTextBoxes = useTextEditing((state) => state.otherTextBoxes);
  return useCurrentContent((content) => otherTextBoxes ?? content.textBoxes);
}
