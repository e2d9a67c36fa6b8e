import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '../../../components/ActionButton';
import { isRecognitionUnfinished } from '../../../domain/library/items';
import { useCurrentWorksheet } from '../../../hooks/useCurrentPage';
import { useServices, useStores } from '../../../hooks/useDependencies';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { FloatingCard } from './FloatingCard';

const RUNNING_TITLE = 'Finding the text…';

function RunningCard(): ReactElement {
  const { notifier } = useServices();
  useEffect(() => notifier.announceText(RUNNING_TITLE), [notifier]);
  return <FloatingCard title={RUNNING_TITLE} message="You can type or draw while you wait." />;
}

function FailureCard({ worksheetId }: { worksheetId: string }): ReactElement {
  const { recognitionStore } = useStores();
  const { runAction: retryRecognition, isRunning } = useSaveAction(() =>
    recognitionStore.getState().retryRecognition(worksheetId),
  );
  return (
    <FloatingCard
      icon={CircleAlert}
      tone="error"
      title="Couldn't read this page"
      message="You can still type and draw on it."
    >
      <ActionButton label="Retry recognition" icon={RotateCw} isBusy={isRunning} onPress={retryRecognition} />
    </FloatingCard>
  );
}

/** Says why the current page has no text to read aloud. */
export function RecognitionStatus(): ReactElement {
  const { recognitionStore } = useStores();
  const worksheet = useCurrentWorksheet();
  const hasUnsavedFailure = useStore(recognitionStore, (state) =>
    state.unsavedFailureIds.includes(worksheet.id),
  );
  if (worksheet.ocrStatus === 'failed' || hasUnsavedFailure) {
    return <FailureCard worksheetId={worksheet.id} />;
  }
  if (isRecognitionUnfinished(worksheet)) {
    return <RunningCard />;
  }
  return (
    <FloatingCard
      icon={ScanText}
      title="No text found"
      message="You can still type and draw. To listen, take a closer photo in good light."
    />
  );
}
