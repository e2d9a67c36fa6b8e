import File from 'lucide-react-native/icons/file';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { type ReactElement, useState } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { LibraryItem } from '../../../domain/library/types';
import { useServices, useStores } from '../../../hooks/useDependencies';
import { useSaveAction } from '../../../hooks/useSaveAction';

interface DuplicateItemSheetProps {
  item: LibraryItem;
  onClose: () => void;
}

export function DuplicateItemSheet({ item, onClose }: DuplicateItemSheetProps): ReactElement {
  const { notifier } = useServices();
  const { libraryStore } = useStores();
  const [isCopyingAnswers, setIsCopyingAnswers] = useState(false);

  const { runAction: duplicateItem, isRunning } = useSaveAction(async (includeAnswers: boolean) => {
    setIsCopyingAnswers(includeAnswers);
    const copy = await libraryStore.getState().duplicateItem(item.id, { includeAnswers });
    notifier.displayToast({ kind: 'success', title: 'Copy made', detail: copy.title });
    onClose();
  });

  return (
    <Sheet title="Duplicate" onClose={onClose}>
      <ListGroup>
        <ListRow
          title="With answers"
          subtitle="Keeps typed answers, ticks and drawings"
          icon={FilePenLine}
          isBusy={isRunning && isCopyingAnswers}
          onPress={() => duplicateItem(true)}
        />
        <ListRow
          title="Without answers"
          subtitle="A clean sheet to fill in again"
          icon={File}
          isBusy={isRunning && !isCopyingAnswers}
          onPress={() => duplicateItem(false)}
        />
      </ListGroup>
    </Sheet>
  );
}
