import FileDown from 'lucide-react-native/icons/file-down';
import Images from 'lucide-react-native/icons/images';

import type { MenuAction } from '../services/pullDownMenu';

/** The entries of a plus menu that add existing files. */
export function buildImportActions(handlers: {
  choosePhotos: () => void;
  importPdf: () => void;
}): MenuAction[] {
  return [
    {
      title: 'Choose photos',
      icon: Images,
      systemImageName: 'photo.on.rectangle',
      onSelect: handlers.choosePhotos,
    },
    { title: 'Import PDF', icon: FileDown, systemImageName: 'arrow.down.doc', onSelect: handlers.importPdf },
  ];
}
