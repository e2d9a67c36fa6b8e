import { type ComponentType, useEffect, useImperativeHandle } from 'react';

import type { Camera, CameraPermission, CameraPreviewProps } from '../../src/services/camera';
import type { FileStorage } from '../../src/services/fileStorage';
import { writeTemporaryFile } from './temporaryFiles';

export interface FakeCamera extends Camera {
  permission: CameraPermission;
  /** What the user answers to the system's prompt. */
  promptResult: CameraPermission;
  isPresent: boolean;
  openSettingsCount: number;
}

export function createFakeCamera(permission: CameraPermission = 'granted'): FakeCamera {
  const camera: FakeCamera = {
    permission,
    promptResult: 'granted',
    isPresent: true,
    openSettingsCount: 0,
    getPermission: async () => camera.permission,
    async requestPermission() {
      camera.permission = camera.promptResult;
      return camera.permission;
    },
    async openSettings() {
      camera.openSettingsCount++;
    },
  };
  return camera;
}

export function createFakeCameraPreview(services: {
  camera: Pick<FakeCamera, 'isPresent'>;
  fileStorage: FileStorage;
}): ComponentType<CameraPreviewProps> {
  return function FakeCameraPreview({ ref, onReady, onUnavailable }) {
    useImperativeHandle(ref, () => ({ takePhoto: () => writeTemporaryFile(services.fileStorage) }));
    useEffect(() => (services.camera.isPresent ? onReady() : onUnavailable()), [onReady, onUnavailable]);
    return null;
  };
}
