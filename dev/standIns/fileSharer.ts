import type { FileSharer } from '../../src/services/fileSharer';

/** Downloads the file instead of opening a share sheet. */
export function createPreviewFileSharer(): FileSharer {
  return {
    async shareFile({ uri, fileName }) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileName;
      link.click();
    },
  };
}
