import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createStores } from './src/stores/createStores';

void preventAutoHideAsync();

const { services, deviceViews } = createDeviceServices();
const dependencies = { services, deviceViews, stores: createStores(services) };

registerRootComponent(() => createElement(App, { dependencies }));
