import type { WorksheetContent } from '../../src/domain/content/types';
import { getRectCenter } from '../../src/domain/geometry/rects';
import type { ImagePoint } from '../../src/domain/geometry/types';
import { getCurrentHistory } from '../../src/stores/editorStore';
import { createTestItem } from './createTestItem';
import { createTestStores } from './createTestStores';

const TAP_DISTANCE_PIXELS = 25;

/** Opens an item with one page for each of `contents` in Text mode, without rendering. */
export async function openTextEditing(...contents: Partial<WorksheetContent>[]) {
  const stores = createTestStores();
  const { editorStore, contentStore, textEditingStore } = stores;
  const item = await createTestItem(stores.services, { contents: contents.length > 0 ? contents : [{}] });
  await stores.libraryStore.getState().loadLibrary();
  await editorStore.getState().openItem(item.id);
  editorStore.getState().setMode('text');
  const actions = textEditingStore.getState();

  function getContent() {
    return contentStore.getState().openContents[editorStore.getState().worksheetId!]!;
  }

  function tapPoint(point: ImagePoint) {
    actions.selectAtPoint(point, TAP_DISTANCE_PIXELS);
  }

  return {
    ...stores,
    actions,
    editor: editorStore.getState(),
    getContent,
    getSelection: textEditingStore.getState,
    getPageIndex: () => item.pages.findIndex(({ id }) => id === editorStore.getState().worksheetId),
    getUndoStepCount: () => getCurrentHistory(editorStore.getState()).undoStack.length,
    tapPoint,
    tapField: (fieldIndex: number) => tapPoint(getRectCenter(getContent().answerFields[fieldIndex])),
  };
}
