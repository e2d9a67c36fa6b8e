import type { PickedFile } from '../../services/filePicker';
import { readFileFormat } from '../../services/readFileFormat';
import type { Services } from '../../services/services';

/** Each becomes one item. */
export type IncomingFiles = { file: PickedFile } | { photoUris: string[] };

/** Returns, once, the files that other apps have shared and the photos that Android's picker left pending. */
export async function takeIncomingFiles({
  fileStorage,
  photoPicker,
  shareReceiver,
}: Pick<Services, 'fileStorage' | 'photoPicker' | 'shareReceiver'>): Promise<IncomingFiles[]> {
  const pdfImports: IncomingFiles[] = [];
  const photoUris = await photoPicker.takePendingPhotos();
  for (const file of await shareReceiver.takeSharedFiles()) {
    const fileFormat = await readFileFormat(fileStorage, file.uri);
    // The name decides only for unknown content, so that an empty download gets the message for a PDF.
    if (fileFormat === 'pdf' || (fileFormat === 'other' && /\.pdf$/i.test(file.fileName))) {
      pdfImports.push({ file });
    } else {
      photoUris.push(file.uri);
    }
  }
  return photoUris.length > 0 ? [{ photoUris }, ...pdfImports] : pdfImports;
}
