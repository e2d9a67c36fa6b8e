import { StorageFullError } from '../../src/services/storageFullError';

const STORAGE_FAULTS = [
  'full',
  'write-error',
  'write-pending',
  'library-loading',
  'library-error',
  'content-loading',
  'content-error',
  'missing-image',
  'damaged-record',
] as const;

export type StorageFault = (typeof STORAGE_FAULTS)[number];

declare global {
  /** The fault that the storage stand-ins simulate. A test or the browser console can set it at any time. */
  var storageFault: StorageFault | undefined;
}

/** Applies the `storage` URL parameter. Call it after the sample library has been written. */
export function enableStorageFault(parameters: URLSearchParams): void {
  globalThis.storageFault = STORAGE_FAULTS.find((fault) => fault === parameters.get('storage'));
}

export function isFaultActive(fault: StorageFault): boolean {
  return globalThis.storageFault === fault;
}

const POLL_INTERVAL_MS = 50;

export async function waitWhileFaultActive(fault: StorageFault): Promise<void> {
  while (isFaultActive(fault)) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

export function throwIfFaultActive(fault: StorageFault): void {
  if (isFaultActive(fault)) {
    const message = `storageFault is ${fault}`;
    throw fault === 'full' ? new StorageFullError(message) : new Error(message);
  }
}

export async function simulateWriteFaults(): Promise<void> {
  await waitWhileFaultActive('write-pending');
  throwIfFaultActive('full');
  throwIfFaultActive('write-error');
}
