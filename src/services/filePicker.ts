export interface PickedFile {
  uri: string;
  fileName: string;
}

export interface FilePicker {
  /** Resolves with a copy in the cache directory, or null when the user cancels. Rejects when the copy fails. */
  pickFile(mimeType: 'application/pdf' | 'application/zip'): Promise<PickedFile | null>;
}
