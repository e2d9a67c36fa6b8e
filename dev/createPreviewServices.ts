import { createDeviceFilePicker } from '../src/services/device/filePicker';
import { createDeviceHapticFeedback } from '../src/services/device/hapticFeedback';
import { createDeviceIdGenerator } from '../src/services/device/idGenerator';
import { createImageProcessorHost } from '../src/services/device/imageProcessing/createImageProcessorHost';
import { createDeviceImageProcessor } from '../src/services/device/imageProcessor';
import { createDeviceLocaleProvider } from '../src/services/device/localeProvider';
import { createDeviceNotifier } from '../src/services/device/notifier';
import type { Capabilities } from '../src/services/services';
import { REPEATED_ITEM_COUNTS } from './sampleLibrary/sampleItems';
import { createPreviewCamera } from './standIns/camera';
import { createPreviewCameraView } from './standIns/createPreviewCameraView';
import { createPreviewFileSharer } from './standIns/fileSharer';
import { createPreviewFileStorage } from './standIns/fileStorage';
import { createPreviewImageManipulator } from './standIns/imageManipulator';
import { createPreviewKeyboardObserver } from './standIns/keyboardObserver';
import { createPreviewKeyValueStorage } from './standIns/keyValueStorage';
import { createPreviewNativeAppearance } from './standIns/nativeAppearance';
import { createPreviewPdfGenerator } from './standIns/pdfGenerator';
import { createPreviewPhotoPicker } from './standIns/photoPicker';
import { PreviewPullDownMenu } from './standIns/PreviewPullDownMenu';
import { createPreviewProcessorBridge } from './standIns/processorBridge';
import { createPreviewShareReceiver } from './standIns/shareReceiver';
import { createPreviewSpeechSynthesizer } from './standIns/speechSynthesizer';
import { createPreviewTextRecognizer } from './standIns/textRecognizer';
import { createVolatileKeyValueStorage } from './standIns/volatileKeyValueStorage';

/** Uses the device adapters that run unchanged in a browser, and stand-ins for the rest. */
export async function createPreviewServices(parameters: URLSearchParams): Promise<Capabilities> {
  // Writing thousands of worksheets to IndexedDB takes minutes.
  const isPersistent = !REPEATED_ITEM_COUNTS.has(parameters.get('library'));
  const fileStorage = await createPreviewFileStorage({ isPersistent });
  const idGenerator = createDeviceIdGenerator();
  const bridge = createPreviewProcessorBridge();
  return {
    services: {
      camera: createPreviewCamera(parameters),
      filePicker: createDeviceFilePicker(),
      fileSharer: createPreviewFileSharer(),
      fileStorage,
      hapticFeedback: createDeviceHapticFeedback(),
      idGenerator,
      imageManipulator: createPreviewImageManipulator(),
      imageProcessor: createDeviceImageProcessor({ bridge, fileStorage, idGenerator }),
      keyboardObserver: createPreviewKeyboardObserver(parameters),
      keyValueStorage: isPersistent ? createPreviewKeyValueStorage() : createVolatileKeyValueStorage(),
      localeProvider: createDeviceLocaleProvider(),
      nativeAppearance: createPreviewNativeAppearance(),
      notifier: createDeviceNotifier(),
      pdfGenerator: createPreviewPdfGenerator(parameters),
      photoPicker: createPreviewPhotoPicker(),
      shareReceiver: createPreviewShareReceiver(),
      speechSynthesizer: createPreviewSpeechSynthesizer(parameters),
      textRecognizer: createPreviewTextRecognizer(parameters),
    },
    deviceViews: {
      CameraPreview: createPreviewCameraView(parameters),
      ImageProcessorHost: createImageProcessorHost(bridge),
      PullDownMenu: PreviewPullDownMenu,
    },
  };
}
