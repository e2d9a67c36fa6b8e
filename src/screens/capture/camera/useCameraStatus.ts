import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../hooks/useDependencies';
import type { CameraPermission } from '../../../services/camera';

type PreviewStatus = 'starting' | 'ready' | 'unavailable';

interface CameraStatus {
  status: 'checking' | Exclude<CameraPermission, 'granted'> | PreviewStatus;
  requestPermission: () => Promise<void>;
  setPreviewStatus: (status: PreviewStatus) => void;
}

/** Checks again on each return to the foreground, since Settings or another app may have freed the camera. */
export function useCameraStatus(): CameraStatus {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | 'checking'>('checking');
  const [previewStatus, setPreviewStatus] = useState<PreviewStatus>('starting');

  useEffect(() => {
    function checkPermission(): void {
      camera.getPermission().then(setPermission, () => setPermission('denied'));
    }

    checkPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        checkPermission();
        setPreviewStatus((status) => (status === 'unavailable' ? 'starting' : status));
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    status: permission === 'granted' ? previewStatus : permission,
    setPreviewStatus,

    async requestPermission() {
      // Android would ask once more, but a refusal should explain itself instead of repeating the request.
      const result = await camera.requestPermission().catch(() => 'denied');
      setPermission(result === 'granted' ? 'granted' : 'denied');
    },
  };
}
