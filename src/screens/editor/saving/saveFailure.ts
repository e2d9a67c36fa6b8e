import type { ContentState } from '../../../stores/contentStore';

export const SAVE_FAILURE_TEXTS = {
  storageFull: {
    title: 'Not enough space',
    message: 'Your changes are still here. Free up some space and they will save by themselves.',
  },
  failed: {
    title: "Couldn't save",
    message: 'Your changes are still here. Sheetlark keeps trying, and you can export a copy.',
  },
};

export function hasSaveFailed(
  saveStatus: ContentState['saveStatus'],
): saveStatus is keyof typeof SAVE_FAILURE_TEXTS {
  return saveStatus in SAVE_FAILURE_TEXTS;
}
