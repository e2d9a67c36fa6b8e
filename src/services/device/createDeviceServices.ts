import type { Capabilities } from '../services';
import { createDeviceCamera } from './camera';
import { DeviceCameraPreview } from './DeviceCameraPreview';
import { createDeviceFilePicker } from './filePicker';
import { createDeviceFileSharer } from './fileSharer';
import { createDeviceFileStorage } from './fileStorage';
import { createDeviceHapticFeedback } from './hapticFeedback';
import { createDeviceIdGenerator } from './idGenerator';
import { createDeviceImageManipulator } from './imageManipulator';
import { createImageProcessorHost } from './imageProcessing/createImageProcessorHost';
import { createProcessorBridge } from './imageProcessing/createProcessorBridge';
import { createDeviceImageProcessor } from './imageProcessor';
import { createDeviceKeyboardObserver } from './keyboardObserver';
import { createDeviceKeyValueStorage } from './keyValueStorage';
import { createDeviceLocaleProvider } from './localeProvider';
import { createDeviceNativeAppearance } from './nativeAppearance';
import { NativePullDownMenu } from './NativePullDownMenu';
import { createDeviceNotifier } from './notifier';
import { createDevicePdfGenerator } from './pdfGenerator';
import { createDevicePhotoPicker } from './photoPicker';
import { createDeviceShareReceiver } from './shareReceiver';
import { createDeviceSpeechSynthesizer } from './speechSynthesizer';
import { createDeviceTextRecognizer } from './textRecognizer';

export function createDeviceServices(): Capabilities {
  const fileStorage = createDeviceFileStorage();
  const idGenerator = createDeviceIdGenerator();
  const bridge = createProcessorBridge();
  return {
    services: {
      camera: createDeviceCamera(),
      filePicker: createDeviceFilePicker(),
      fileSharer: createDeviceFileSharer(),
      fileStorage,
      hapticFeedback: createDeviceHapticFeedback(),
      idGenerator,
      imageManipulator: createDeviceImageManipulator(),
      imageProcessor: createDeviceImageProcessor({ bridge, fileStorage, idGenerator }),
      keyboardObserver: createDeviceKeyboardObserver(),
      keyValueStorage: createDeviceKeyValueStorage(),
      localeProvider: createDeviceLocaleProvider(),
      nativeAppearance: createDeviceNativeAppearance(),
      notifier: createDeviceNotifier(),
      pdfGenerator: createDevicePdfGenerator(),
      photoPicker: createDevicePhotoPicker(),
      shareReceiver: createDeviceShareReceiver({ fileStorage, idGenerator }),
      speechSynthesizer: createDeviceSpeechSynthesizer(),
      textRecognizer: createDeviceTextRecognizer(),
    },
    deviceViews: {
      CameraPreview: DeviceCameraPreview,
      ImageProcessorHost: createImageProcessorHost(bridge),
      PullDownMenu: NativePullDownMenu,
    },
  };
}
