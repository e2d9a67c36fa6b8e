export interface PickedFile {
  uri: string;
  fileName: string;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickFile(mimeType: 'application/pdf' | 'application/zip'): Promise<PickedFile | null>;
}
