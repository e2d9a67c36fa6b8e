import { createContext, use } from 'react';

import type { Capabilities, DeviceViews, Services } from '../services/services';
import type { Stores } from '../stores/createStores';

/** What an entry point hands to App. */
export interface Dependencies extends Capabilities {
  stores: Stores;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) {
    throw new Error('DependenciesContext has no provider; render the component inside App');
  }
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useDeviceViews(): DeviceViews {
  return useDependencies().deviceViews;
}

export function useStores(): Stores {
  return useDependencies().stores;
}
