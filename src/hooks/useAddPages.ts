import type { PageDestination } from '../domain/capture/types';
import { useAppNavigation } from './useAppNavigation';
import { useAsyncAction } from './useAsyncAction';
import { usePagePickers } from './usePagePickers';

interface AddPagesActions {
  takePhoto: () => void;
  choosePhotos: () => void;
  importPdf: () => void;
}

/** The ways to add pages, for a plus menu. Each ends in the Editor, on the first new page. */
export function useAddPages(destination: PageDestination): AddPagesActions {
  const navigation = useAppNavigation();
  const { pickPhotos, pickPdf } = usePagePickers();

  const { runAction: choosePhotos } = useAsyncAction(async () => {
    const photoUris = await pickPhotos();
    if (photoUris.length > 0) {
      navigation.navigate('Capture', { destination, photoUris });
    }
  });

  const { runAction: importPdf } = useAsyncAction(async () => {
    const file = await pickPdf();
    if (file) {
      navigation.navigate('PdfImport', { destination, file });
    }
  });

  return { takePhoto: () => navigation.navigate('Capture', { destination }), choosePhotos, importPdf };
}
