import FileDown from 'lucide-react-native/icons/file-down';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { MessagePanel } from '../../components/MessagePanel';
import { ALL_COLLECTION_ID, type Collection } from '../../domain/browsing/collections';
import { useAddPages } from '../../hooks/useAddPages';
import { getCollectionStyle } from './folders/CollectionIcon';
import { FolderIllustration } from './illustrations/FolderIllustration';
import { WelcomeIllustration } from './illustrations/WelcomeIllustration';
import { NewWorksheetButton } from './NewWorksheetButton';

function getPanelContent(collection: Collection): {
  illustration: ReactElement;
  title: string;
  message: string;
} {
  if (collection.id === ALL_COLLECTION_ID) {
    return {
      illustration: <WelcomeIllustration />,
      title: 'No worksheets yet',
      message: 'Take a photo of a page. Then listen to it, type your answers and hand it in as a PDF.',
    };
  }
  return {
    illustration: <FolderIllustration color={getCollectionStyle(collection).color} />,
    title: collection.folder ? 'This folder is empty' : 'Nothing unfiled',
    message: collection.folder
      ? 'Take a photo to add the first worksheet.'
      : 'Worksheets that are not in a folder appear here.',
  };
}

export function EmptyCollectionView({ collection }: { collection: Collection }): ReactElement {
  const { choosePhotos, importPdf } = useAddPages({ folderId: collection.folder?.id ?? null });
  return (
    <MessagePanel {...getPanelContent(collection)}>
      <NewWorksheetButton collection={collection} shape="large" />
      <ActionButton label="Choose photos" icon={Images} variant="tinted" onPress={choosePhotos} />
      <ActionButton label="Import PDF" icon={FileDown} variant="tinted" onPress={importPdf} />
    </MessagePanel>
  );
}
