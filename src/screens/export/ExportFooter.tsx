import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '../../components/ActionButton';
import { InlineNotice } from '../../components/InlineNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { useStores } from '../../hooks/useDependencies';
import { MAX_EXPORT_PAGE_COUNT } from '../../stores/exportStore';

const FAILURE_MESSAGES = {
  failed: 'Your work is still here. Try again.',
  storageFull: 'There is not enough space on this device. Free some space, then try again.',
};

interface ExportFooterProps {
  pageCount: number;
  onCreate: () => void;
}

/** The Create PDF button, with the progress or failure of the export. */
export function ExportFooter({ pageCount, onCreate }: ExportFooterProps): ReactElement {
  const { status, printedPageCount } = useStore(useStores().exportStore);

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
      <InlineNotice tone="error" title="Couldn't create PDF" message={FAILURE_MESSAGES[status]} />
      <ActionButton label="Retry" icon={RotateCw} shape="large" onPress={onCreate} />
    </>
  );
}
