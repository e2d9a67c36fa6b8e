import { type ReactElement, useEffect, useState } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ModalLayer } from '../../components/ModalLayer';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { getPaperFormat, type PageSizeOption } from '../../domain/export/paperSize';
import type { Worksheet } from '../../domain/library/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices, useStores } from '../../hooks/useDependencies';
import { ExportFooter } from './ExportFooter';
import { ExportSummary } from './ExportSummary';

interface ExportSheetProps {
  title: string;
  /** In print order, never empty. */
  pages: Worksheet[];
  onClose: () => void;
  onShowEmptyField?: () => void;
}

/** The sheet alone, for a flow that already has a ModalLayer. */
export function ExportSheetContent({
  title,
  pages,
  onClose,
  onShowEmptyField,
}: ExportSheetProps): ReactElement {
  const { contentStore, exportStore, settingsStore } = useStores();
  const paperFormat = getPaperFormat(useServices().localeProvider.getLocale().regionCode);
  const [pageSize, setPageSize] = useState<PageSizeOption>(paperFormat);
  const [includeDrawings, setIncludeDrawings] = useState(
    settingsStore.getState().settings.includeDrawingsDefault,
  );

  useEffect(() => {
    void contentStore.getState().flushEdits();
    return exportStore.getState().cancelExport;
  }, [contentStore, exportStore]);

  // iOS can hang when it presents the share sheet while a modal closes, so this sheet closes afterwards.
  const { runAction: handleCreate, isRunning } = useAsyncAction(async () => {
    const wasShared = await exportStore.getState().exportPdf({ title, pages, pageSize, includeDrawings });
    if (wasShared) {
      onClose();
    }
  });

  return (
    <Sheet title="Export" onClose={onClose} footer={<ExportFooter pages={pages} onCreate={handleCreate} />}>
      <ExportSummary
        title={title}
        pages={pages}
        includeDrawings={includeDrawings}
        onShowEmptyField={onShowEmptyField}
      />
      <ListGroup>
        <SwitchRow
          title="Include drawings"
          value={includeDrawings}
          onValueChange={setIncludeDrawings}
          isDisabled={isRunning}
        />
      </ListGroup>
      <ListGroup heading="Page size">
        <ListRow
          title="Fit to image"
          isChecked={pageSize === 'fit'}
          isDisabled={isRunning}
          onPress={() => setPageSize('fit')}
        />
        <ListRow
          title={paperFormat}
          isChecked={pageSize !== 'fit'}
          isDisabled={isRunning}
          onPress={() => setPageSize(paperFormat)}
        />
      </ListGroup>
    </Sheet>
  );
}

export function ExportSheet(props: ExportSheetProps): ReactElement {
  return (
    <ModalLayer onClose={props.onClose}>
      <ExportSheetContent {...props} />
    </ModalLayer>
  );
}
