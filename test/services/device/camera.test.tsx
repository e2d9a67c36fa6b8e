import { act, render } from '@testing-library/react-native';
import { Camera, type CameraViewProps, type PermissionResponse } from 'expo-camera';
import { createRef, type RefObject } from 'react';
import { Platform } from 'react-native';

import type { CameraHandle } from '../../../src/services/camera';
import { createDeviceCamera } from '../../../src/services/device/camera';
import { DeviceCameraPreview } from '../../../src/services/device/DeviceCameraPreview';

const mockCameraView = {
  props: {} as CameraViewProps,
  takePictureAsync: jest.fn(),
  getAvailableLensesAsync: jest.fn(),
};

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView({ ref, ...props }: CameraViewProps & { ref: RefObject<unknown> }) {
    ref.current = Object.assign(mockCameraView, { props });
    return null;
  },
}));

function renderPreview() {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onUnavailable: jest.fn() };
  render(<DeviceCameraPreview {...props} />);
  return props;
}

test.each([
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['no answer yet', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['a first refusal on Android', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission after %s', async (_description, response, expectedPermission) => {
  jest
    .mocked(Camera.getCameraPermissionsAsync)
    .mockResolvedValue({ ...response, expires: 'never' } as PermissionResponse);

  expect(await createDeviceCamera().getPermission()).toBe(expectedPermission);
});

test('reports ready when the camera starts', async () => {
  mockCameraView.getAvailableLensesAsync.mockResolvedValue(
    Platform.select({ ios: ['Back Camera'], android: [] }),
  );
  const { onReady } = renderPreview();

  await act(async () => mockCameraView.props.onCameraReady?.());

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('reports unavailable on a device without a camera', async () => {
  mockCameraView.getAvailableLensesAsync.mockResolvedValue([]);
  const { onReady, onUnavailable } = renderPreview();
  const { onCameraReady, onMountError } = mockCameraView.props;

  await act(async () =>
    Platform.OS === 'ios' ? onCameraReady?.() : onMountError?.({ message: 'Camera could not be started' }),
  );

  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(onReady).not.toHaveBeenCalled();
});

test('returns the URI of the photo', async () => {
  const uri = 'file:///cache/Camera/photo.jpg';
  mockCameraView.takePictureAsync.mockResolvedValue({ uri, width: 3024, height: 4032, format: 'jpg' });

  expect(await renderPreview().ref.current?.takePhoto()).toBe(uri);
});

test('rejects when the native view returns no picture', async () => {
  mockCameraView.takePictureAsync.mockResolvedValue(undefined);

  await expect(renderPreview().ref.current?.takePhoto()).rejects.toThrow('returned no picture');
});
