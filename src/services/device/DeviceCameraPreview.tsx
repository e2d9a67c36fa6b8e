import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../camera';

/** Above the page's quality, because the photo is encoded again after review. */
const PHOTO_JPEG_QUALITY = 0.95;

export function DeviceCameraPreview({ ref, onReady, onUnavailable }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: PHOTO_JPEG_QUALITY });
      if (!picture) {
        throw new Error('takePictureAsync returned no picture');
      }
      return picture.uri;
    },
  }));

  async function handleCameraReady(): Promise<void> {
    // iOS reports ready without a camera. Android fires `onMountError` and has no list of lenses.
    if (Platform.OS === 'ios' && (await cameraRef.current?.getAvailableLensesAsync())?.length === 0) {
      onUnavailable();
    } else {
      onReady();
    }
  }

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      ratio="4:3"
      onCameraReady={handleCameraReady}
      onMountError={() => onUnavailable()}
      style={StyleSheet.absoluteFill}
    />
  );
}
