import { createFakeCamera } from './fakeCamera';
import { createFakeImageManipulator } from './fakeImageManipulator';
import { createFakeImageProcessor } from './fakeImageProcessor';
import { createFakePdfGenerator } from './fakePdfGenerator';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakeShareReceiver } from './fakeShareReceiver';
import { createFakeSpeechSynthesizer } from './fakeSpeechSynthesizer';
import {
  createFakeFilePicker,
  createFakeFileSharer,
  createFakeIdGenerator,
  createFakeKeyboardObserver,
  createFakeLocaleProvider,
  createFakeNotifier,
} from './fakeSystemServices';
import { createFakeTextRecognizer } from './fakeTextRecognizer';
import { createInMemoryFileStorage } from './inMemoryFileStorage';
import { createInMemoryStorage } from './inMemoryStorage';

function createFakeServices(fileStorage = createInMemoryFileStorage()) {
  return {
    camera: createFakeCamera(),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    fileStorage,
    hapticFeedback: { playLightImpact() {} },
    idGenerator: createFakeIdGenerator(),
    imageManipulator: createFakeImageManipulator(fileStorage),
    imageProcessor: createFakeImageProcessor(fileStorage),
    keyboardObserver: createFakeKeyboardObserver(),
    keyValueStorage: createInMemoryStorage(),
    localeProvider: createFakeLocaleProvider(),
    nativeAppearance: { applyPreference() {} },
    notifier: createFakeNotifier(),
    pdfGenerator: createFakePdfGenerator(fileStorage),
    photoPicker: createFakePhotoPicker(),
    shareReceiver: createFakeShareReceiver(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    textRecognizer: createFakeTextRecognizer(),
  };
}

export type TestServices = ReturnType<typeof createFakeServices>;

export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  return { ...createFakeServices(overrides.fileStorage), ...overrides };
}
