import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '../../components/ActionButton';
import { InlineNotice } from '../../components/InlineNotice';
import { ProgressBar } from '../../components/ProgressBar';
import type { Worksheet } from '../../domain/library/types';
import { useStores } from '../../hooks/useDependencies';
import { type ExportFailure, MAX_EXPORT_PAGE_COUNT } from '../../stores/exportStore';

interface ExportFooterProps {
  pages: Worksheet[];
  onCreate: () => void;
}

function describeFailure(failure: ExportFailure, pages: Worksheet[], pageIndex: number): string {
  switch (failure) {
    case 'failed':
      return 'Your work is still here. Try again.';
    case 'storageFull':
      return 'There is not enough space on this device. Free some space, then try again.';
    case 'unreadablePage':
      return `A page of “${pages[pageIndex].title}” can't be opened. Update the app, restore a backup or delete that page.`;
  }
}

/** The Create PDF button, with the progress or failure of the export. */
export function ExportFooter({ pages, onCreate }: ExportFooterProps): ReactElement {
  const { status, printedPageCount } = useStore(useStores().exportStore);
  const pageCount = pages.length;

  if (pageCount > MAX_EXPORT_PAGE_COUNT) {
    return (
      <InlineNotice
        tone="warning"
        title="Too many pages"
        message={`One PDF holds up to ${MAX_EXPORT_PAGE_COUNT} pages. Export fewer pages at a time.`}
      />
    );
  }
  if (status === 'idle') {
    return <ActionButton label="Create PDF" icon={Share} shape="large" onPress={onCreate} />;
  }
  if (status === 'running') {
    const pageNumber = Math.min(printedPageCount + 1, pageCount);
    const label = pageCount === 1 ? 'Creating PDF…' : `Creating page ${pageNumber} of ${pageCount}…`;
    return (
      <>
        {pageCount > 1 && <ProgressBar label="Pages created" fraction={printedPageCount / pageCount} />}
        <ActionButton label={label} shape="large" isBusy onPress={onCreate} />
      </>
    );
  }
  return (
    <>
      <InlineNotice
        tone="error"
        title="Couldn't create PDF"
        message={describeFailure(status, pages, printedPageCount)}
      />
      <ActionButton label="Retry" icon={RotateCw} shape="large" onPress={onCreate} />
    </>
  );
}
