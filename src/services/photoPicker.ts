/** The URIs are temporary copies, which the caller deletes. */
export interface PhotoPicker {
  /** Returns the URIs in the order of selection, or none when the user cancels. */
  pickPhotos(): Promise<string[]>;
  /** Returns, once, a selection that was made after Android destroyed the app's activity. */
  takePendingPhotos(): Promise<string[]>;
}
