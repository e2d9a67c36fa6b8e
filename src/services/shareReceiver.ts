import type { PickedFile } from './filePicker';

export interface ShareReceiver {
  /** Returns, once, temporary copies of the files that another app has shared. */
  takeSharedFiles(): Promise<PickedFile[]>;
  /** Calls `listener` when a share may have arrived. Returns the function that removes the listener. */
  addListener(listener: () => void): () => void;
}
