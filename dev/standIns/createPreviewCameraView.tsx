import { Asset } from 'expo-asset';
import { type ComponentType, useEffect, useImperativeHandle } from 'react';

import type { CameraPreviewProps } from '../../src/services/camera';
import timesTablesPhoto from '../samples/times-tables-photo.jpg';
import waterCyclePhoto from '../samples/water-cycle-photo.jpg';

const SIDE_FADE_GRADIENT = 'linear-gradient(to right, transparent, black 6%, black 94%, transparent)';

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
    // In landscape the desk at the top of the photo is stretched to fill both sides.
    return (
      <div
        style={{
          display: 'flex',
          justifyContent: 'center',
          height: '100%',
          background: `url("${uri}") top / 100% 1000%`,
        }}
      >
        <img src={uri} alt="" onLoad={onReady} style={{ height: '100%', maskImage: SIDE_FADE_GRADIENT }} />
      </div>
    );
  };
}
