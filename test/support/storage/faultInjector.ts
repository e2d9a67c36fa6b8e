import type { TestDevice } from './testDevice';

export const FAULT_KINDS = [
  'killBefore',
  /** Leaves a truncated file. Key-value writes are atomic. */
  'killDuring',
  'killAfter',
  'error',
  /** AsyncStorage on iOS keeps a failed change in memory, and saves it with the next one. */
  'errorAfterApplying',
  /** The disk stays full for the rest of the action. */
  'diskFull',
] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** Counts the storage and file operations from the start of the action. */
  operationIndex: number;
}

export interface FaultResult {
  outcome: 'resolved' | 'rejected' | 'killed';
  /** False when the action finished before it reached `operationIndex`. */
  isTriggered: boolean;
}

const SYNCHRONOUS_METHOD_NAMES = ['getFileUri', 'setFault'];

/** Returns a view of `device` for one launch. After a kill, no operation through that view has any effect. */
export function createFaultInjector(device: TestDevice) {
  let pendingFault: Fault | null = null;
  let operationCount = 0;
  let isKilled = false;
  let reportKill = () => {};

  function killApp(): Promise<never> {
    isKilled = true;
    reportKill();
    return new Promise(() => {});
  }

  function setDiskFault(fault: 'full' | 'writeError' | null) {
    device.keyValueStorage.setFault(fault);
    device.fileStorage.setFault(fault);
  }

  async function interceptOperation(runOperation: () => Promise<unknown>) {
    if (isKilled) {
      return killApp();
    }
    operationCount += 1;
    if (pendingFault?.operationIndex !== operationCount - 1) {
      return runOperation();
    }
    switch (pendingFault.kind) {
      case 'killBefore':
        return killApp();
      case 'killDuring':
        setDiskFault('writeError');
        runOperation().catch(() => {});
        return killApp();
      case 'killAfter':
        runOperation().catch(() => {});
        return killApp();
      case 'error':
        throw new Error('injected I/O error');
      case 'errorAfterApplying':
        await runOperation();
        throw new Error('injected I/O error');
      case 'diskFull':
        setDiskFault('full');
        return runOperation();
    }
  }

  function wrapService<Service extends object>(service: Service): Service {
    const entries = Object.entries(service).map(([name, member]) =>
      typeof member === 'function' && !SYNCHRONOUS_METHOD_NAMES.includes(name)
        ? [name, (...parameters: unknown[]) => interceptOperation(() => member(...parameters))]
        : [name, member],
    );
    return Object.fromEntries(entries);
  }

  async function runWithFault(fault: Fault | null, action: () => Promise<unknown>): Promise<FaultResult> {
    pendingFault = fault;
    operationCount = 0;
    const outcome = await new Promise<FaultResult['outcome']>((resolve) => {
      reportKill = () => resolve('killed');
      action().then(
        () => resolve('resolved'),
        () => resolve('rejected'),
      );
    });
    pendingFault = null;
    setDiskFault(null);
    return { outcome, isTriggered: fault !== null && operationCount > fault.operationIndex };
  }

  return {
    device: {
      keyValueStorage: wrapService(device.keyValueStorage),
      fileStorage: wrapService(device.fileStorage),
    },
    runWithFault,
  };
}
