import type { ComponentType } from 'react';

import type { Camera, CameraPreviewProps } from './camera';
import type { FilePicker } from './filePicker';
import type { FileSharer } from './fileSharer';
import type { FileStorage } from './fileStorage';
import type { HapticFeedback } from './hapticFeedback';
import type { IdGenerator } from './idGenerator';
import type { ImageManipulator } from './imageManipulator';
import type { ImageProcessor } from './imageProcessor';
import type { KeyboardObserver } from './keyboardObserver';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocaleProvider } from './localeProvider';
import type { NativeAppearance } from './nativeAppearance';
import type { Notifier } from './notifier';
import type { PdfGenerator } from './pdfGenerator';
import type { PhotoPicker } from './photoPicker';
import type { PullDownMenuProps } from './pullDownMenu';
import type { ShareReceiver } from './shareReceiver';
import type { SpeechSynthesizer } from './speechSynthesizer';
import type { TextRecognizer } from './textRecognizer';

/** Every capability of the device. An entry point supplies real adapters or stand-ins. */
export interface Services {
  camera: Camera;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  fileStorage: FileStorage;
  hapticFeedback: HapticFeedback;
  idGenerator: IdGenerator;
  imageManipulator: ImageManipulator;
  imageProcessor: ImageProcessor;
  keyboardObserver: KeyboardObserver;
  keyValueStorage: KeyValueStorage;
  localeProvider: LocaleProvider;
  nativeAppearance: NativeAppearance;
  notifier: Notifier;
  pdfGenerator: PdfGenerator;
  photoPicker: PhotoPicker;
  shareReceiver: ShareReceiver;
  speechSynthesizer: SpeechSynthesizer;
  textRecognizer: TextRecognizer;
}

/** The views that exist only on a device. */
export interface DeviceViews {
  CameraPreview: ComponentType<CameraPreviewProps>;
  ImageProcessorHost: ComponentType;
  PullDownMenu: ComponentType<PullDownMenuProps>;
}

export interface Capabilities {
  services: Services;
  deviceViews: DeviceViews;
}
