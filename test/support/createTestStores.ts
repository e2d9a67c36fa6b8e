import { createStores } from '../../src/stores/createStores';
import { createTestServices, type TestServices } from './createTestServices';

/** Wires the app's stores to fakes. Passing the `services` of an earlier call relaunches on its storage. */
export function createTestStores(overrides: Partial<TestServices> = {}) {
  const services = createTestServices(overrides);
  return { services, ...createStores(services) };
}
