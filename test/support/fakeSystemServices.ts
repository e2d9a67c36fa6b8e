import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import type { PickedFile } from '../../src/services/filePicker';
import type { ShareRequest } from '../../src/services/fileSharer';
import type { ToastMessage } from '../../src/services/notifier';

export function createFakeNotifier() {
  const toasts: ToastMessage[] = [];
  const announcements: string[] = [];
  return {
    toasts,
    announcements,
    displayToast: (message: ToastMessage) => void toasts.push(message),
    announceText: (text: string) => void announcements.push(text),
  };
}

export function createFakeFileSharer() {
  const shareRequests: ShareRequest[] = [];
  return { shareRequests, shareFile: async (request: ShareRequest) => void shareRequests.push(request) };
}

/** Returns `pickedFile`, which a test can reassign. Null stands for a cancelled picker. */
export function createFakeFilePicker(pickedFile: PickedFile | null = null) {
  const filePicker = { pickedFile, pickFile: async () => filePicker.pickedFile };
  return filePicker;
}

export function createFakeKeyboardObserver() {
  const heightStore = createStore(() => 0);
  return {
    getHeight: heightStore.getState,
    addListener: heightStore.subscribe,
    setHeight: heightStore.setState,
  };
}

export function createFakeLocaleProvider(languageTag = 'en-US') {
  return { getLocale: () => ({ languageTag, regionCode: languageTag.split('-')[1] ?? null }) };
}

export function createFakeIdGenerator() {
  return { generateId: (): string => randomUUID() };
}
