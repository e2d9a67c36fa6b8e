import { Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';

import type { Camera, CameraPermission } from '../camera';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) {
    return 'granted';
  }
  // Android reports "denied" with `canAskAgain` after a first refusal or an expired "Only this time".
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createDeviceCamera(): Camera {
  return {
    getPermission: async () => convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
    requestPermission: async () => convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
    openSettings,
  };
}
