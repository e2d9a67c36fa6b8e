import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createStores } from '../src/stores/createStores';
import { createPreviewServices } from './createPreviewServices';
import { seedLibrary } from './sampleLibrary/seedLibrary';
import { emulateNativeGestureInput } from './standIns/emulateNativeGestureInput';
import { emulateNativePresses } from './standIns/emulateNativePresses';
import { preventBrowserFling } from './standIns/preventBrowserFling';
import { enableStorageFault } from './standIns/storageFault';
import { stubBackHandler } from './standIns/stubBackHandler';

async function main(): Promise<void> {
  emulateNativeGestureInput();
  emulateNativePresses();
  preventBrowserFling();
  stubBackHandler();
  const parameters = new URLSearchParams(window.location.search);
  const { services, deviceViews } = await createPreviewServices(parameters);
  await seedLibrary(parameters.get('library'), services);
  enableStorageFault(parameters);
  const dependencies = { services, deviceViews, stores: createStores(services) };
  registerRootComponent(() => <App dependencies={dependencies} />);
}

void main();
