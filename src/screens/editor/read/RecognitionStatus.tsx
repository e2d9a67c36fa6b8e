import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '../../../components/ActionButton';
import { IconCircle } from '../../../components/IconCircle';
import { Spinner } from '../../../components/Spinner';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentWorksheet } from '../../../hooks/useCurrentPage';
import { useServices, useStores } from '../../../hooks/useDependencies';
import { describeSaveError } from '../../../stores/describeSaveError';
import { MIN_TOUCH_TARGET } from '../../../theme/metrics';
import { FloatingCard } from './FloatingCard';

const RUNNING_TITLE = 'Finding the text…';

function RunningCard(): ReactElement {
  const { notifier } = useServices();
  useEffect(() => notifier.announceText(RUNNING_TITLE), [notifier]);
  return (
    <FloatingCard
      leading={
        <View style={styles.spinner}>
          <Spinner />
        </View>
      }
      title={RUNNING_TITLE}
      message="You can type or draw while you wait."
    />
  );
}

function FailureCard({ worksheetId }: { worksheetId: string }): ReactElement {
  const { notifier } = useServices();
  const { recognitionStore } = useStores();
  const { runAction: retryRecognition, isRunning } = useAsyncAction(() =>
    recognitionStore
      .getState()
      .retryRecognition(worksheetId)
      .catch((error: unknown) => notifier.displayToast(describeSaveError(error))),
  );
  return (
    <FloatingCard
      leading={<IconCircle icon={CircleAlert} variant="destructive" />}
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
  const { id, ocrStatus } = useCurrentWorksheet();
  const hasUnsavedFailure = useStore(recognitionStore, (state) => state.unsavedFailureIds.includes(id));
  if (ocrStatus === 'failed' || hasUnsavedFailure) {
    return <FailureCard worksheetId={id} />;
  }
  if (ocrStatus === 'pending' || ocrStatus === 'running') {
    return <RunningCard />;
  }
  return (
    <FloatingCard
      leading={<IconCircle icon={ScanText} variant="tinted" />}
      title="No text found"
      message="You can still type and draw. To listen, take a closer photo in good light."
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
