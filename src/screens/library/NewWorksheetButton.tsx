import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import type { Collection } from '../../domain/browsing/collections';
import { useAddPages } from '../../hooks/useAddPages';

interface NewWorksheetButtonProps {
  collection: Collection;
  shape: 'regular' | 'large';
}

export function NewWorksheetButton({ collection, shape }: NewWorksheetButtonProps): ReactElement {
  const { takePhoto } = useAddPages({ folderId: collection.folder?.id ?? null });
  return <ActionButton label="New worksheet" icon={Camera} shape={shape} onPress={takePhoto} />;
}
