export interface ShareRequest {
  uri: string;
  fileName: string;
  mimeType: 'application/pdf' | 'application/zip';
}

export interface FileSharer {
  /**
   * Opens the share sheet and resolves when it closes, whether the user shared or cancelled.
   * On Android the receiving app can read `uri` after that, so the caller must not delete the file at once.
   */
  shareFile(request: ShareRequest): Promise<void>;
}
