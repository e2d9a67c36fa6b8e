import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { InlineNotice } from '../../../components/InlineNotice';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../domain/formatting/formatCount';
import { useStores } from '../../../hooks/useDependencies';
import { BackupProgressRow } from './BackupProgressRow';

export function BackupSection({ itemCount }: { itemCount: number }): ReactElement {
  const { backupStore } = useStores();
  const { activeOperation, progress, result, createBackup, restoreBackup, cancelOperation } =
    useStore(backupStore);
  return (
    <>
      <ListGroup
        heading="Backup"
        footer="A backup is one zip file that you keep. Anyone who has the file can read the worksheets in it."
      >
        <ListRow
          tone="action"
          icon={Archive}
          title={itemCount > 0 ? `Back up ${formatCount(itemCount, 'worksheet')}` : 'Back up'}
          subtitle={itemCount > 0 ? 'With folders, answers and drawings' : 'Add a worksheet first'}
          isBusy={activeOperation === 'backup'}
          isDisabled={itemCount === 0 || activeOperation === 'restore'}
          onPress={createBackup}
        />
        <ListRow
          tone="action"
          icon={ArchiveRestore}
          title="Restore from a backup"
          subtitle="Adds to your library and keeps newer work"
          isBusy={activeOperation === 'restore'}
          isDisabled={activeOperation === 'backup'}
          onPress={restoreBackup}
        />
        {progress && <BackupProgressRow progress={progress} onCancel={cancelOperation} />}
      </ListGroup>
      {result && (
        <InlineNotice
          tone={result.kind}
          icon={result.kind === 'success' || result.kind === 'info' ? CircleCheck : undefined}
          title={result.title}
          message={result.detail}
        />
      )}
    </>
  );
}
