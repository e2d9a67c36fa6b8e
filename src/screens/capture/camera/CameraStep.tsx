import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useRef } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '../../../components/ActionButton';
import { MessagePanel } from '../../../components/MessagePanel';
import { formatCount } from '../../../domain/formatting/formatCount';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDeviceViews, useServices, useStores } from '../../../hooks/useDependencies';
import type { CameraHandle } from '../../../services/camera';
import { discardFiles } from '../../../stores/importing/discardFiles';
import { CaptureLayout } from '../CaptureLayout';
import { CameraControls } from './CameraControls';
import { useCameraStatus } from './useCameraStatus';
import { Viewfinder } from './Viewfinder';

const CAMERA_MESSAGES = {
  undetermined: {
    icon: CameraIcon,
    tone: 'info',
    title: 'Scan with the camera',
    message: 'Sheetlark needs the camera to take a photo of your worksheet. Photos stay on this device.',
  },
  denied: {
    icon: CameraOff,
    tone: 'warning',
    title: 'Camera access is off',
    message:
      'Sheetlark needs the camera to take a photo of your worksheet. Turn it on in Settings, or choose a photo you already have.',
  },
  unavailable: {
    icon: CameraOff,
    tone: 'neutral',
    title: 'No camera available',
    message: 'You can still add a photo or a PDF.',
  },
} as const;

interface CameraStepProps {
  title: string;
  onChoosePhotos: () => void;
  onImportPdf: () => void;
  onClose: () => void;
}

export function CameraStep({ title, onChoosePhotos, onImportPdf, onClose }: CameraStepProps): ReactElement {
  const { camera, fileStorage, hapticFeedback, notifier } = useServices();
  const { CameraPreview } = useDeviceViews();
  const { pages, selectedIndex, addPhotos, selectPage } = useStore(useStores().captureStore);
  const { status, requestPermission, setPreviewStatus } = useCameraStatus();
  const cameraRef = useRef<CameraHandle>(null);

  const { runAction: handleShutter, isRunning: isTakingPhoto } = useAsyncAction(async () => {
    hapticFeedback.playLightImpact();
    const photoUri = await cameraRef.current?.takePhoto().catch(() => undefined);
    if (cameraRef.current === null) {
      // The user left the camera during the exposure.
      await discardFiles(fileStorage, photoUri ? [photoUri] : []);
    } else if (photoUri) {
      await addPhotos([photoUri], 'camera');
    } else {
      notifier.displayToast({
        kind: 'error',
        title: "Couldn't take the photo",
        detail: 'Check that there is free space, then try again.',
      });
    }
  });

  const choosePhotoAction = { icon: Images, label: 'Choose photo', onPress: onChoosePhotos };
  // A PDF cannot join photos that are under review.
  const otherAction =
    pages.length > 0
      ? {
          icon: Files,
          label: `Check ${formatCount(pages.length, 'page')}`,
          onPress: () => selectPage(selectedIndex),
        }
      : { icon: FileText, label: 'Import PDF', onPress: onImportPdf };

  if (status === 'checking') {
    return <CaptureLayout title={title} onClose={onClose} />;
  }

  if (status === 'starting' || status === 'ready') {
    return (
      <CaptureLayout
        title={title}
        onClose={onClose}
        controls={
          <CameraControls
            leadingAction={choosePhotoAction}
            trailingAction={otherAction}
            isShutterDisabled={status === 'starting' || isTakingPhoto}
            onShutter={handleShutter}
          />
        }
      >
        <Viewfinder>
          <CameraPreview
            ref={cameraRef}
            onReady={() => setPreviewStatus('ready')}
            onUnavailable={() => setPreviewStatus('unavailable')}
          />
        </Viewfinder>
      </CaptureLayout>
    );
  }

  return (
    <CaptureLayout title={title} onClose={onClose}>
      <MessagePanel {...CAMERA_MESSAGES[status]}>
        {status === 'undetermined' && (
          <ActionButton label="Continue" icon={CameraIcon} shape="large" onPress={requestPermission} />
        )}
        {status === 'denied' && (
          <ActionButton label="Open Settings" icon={Settings} shape="large" onPress={camera.openSettings} />
        )}
        <ActionButton
          {...choosePhotoAction}
          shape="large"
          variant={status === 'unavailable' ? 'filled' : 'neutral'}
        />
        <ActionButton {...otherAction} shape="large" variant="neutral" />
      </MessagePanel>
    </CaptureLayout>
  );
}
