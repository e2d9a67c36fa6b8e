import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { type ComponentType, useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../../src/services/camera';
import timesTablesPhoto from '../samples/times-tables-photo.jpg';
import waterCyclePhoto from '../samples/water-cycle-photo.jpg';

function MissingCameraPreview({ onUnavailable }: CameraPreviewProps): null {
  useEffect(() => onUnavailable(), [onUnavailable]);
  return null;
}

function FailingCameraPreview(): never {
  throw new Error('camera=render-error fails to render');
}

/**
 * Shows and returns the photo of a sample, which `sample=times-tables` changes. `camera=missing` has no
 * camera, and `camera=render-error` leads to the unexpected error screen.
 */
export function createPreviewCameraView(parameters: URLSearchParams): ComponentType<CameraPreviewProps> {
  if (parameters.get('camera') === 'missing') {
    return MissingCameraPreview;
  }
  if (parameters.get('camera') === 'render-error') {
    return FailingCameraPreview;
  }
  const { uri } = Asset.fromModule(
    parameters.get('sample') === 'times-tables' ? timesTablesPhoto : waterCyclePhoto,
  );

  async function takePhoto(): Promise<string> {
    const response = await fetch(uri);
    return URL.createObjectURL(await response.blob());
  }

  return function SampleCameraPreview({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    return <Image source={{ uri }} accessibilityLabel="" onLoad={onReady} style={StyleSheet.absoluteFill} />;
  };
}
