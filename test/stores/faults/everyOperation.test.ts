import { createFaultInjector, FAULT_KINDS } from '../../support/storage/faultInjector';
import { findInconsistencies, readSnapshot } from '../../support/storage/librarySnapshot';
import { cloneDevice, createTestDevice, launchSession } from '../../support/storage/testDevice';
import { COMMAND_NAMES, prepareArchive } from './commands';
import { createSimulation, type Step } from './simulation';

/** A folder that holds a single worksheet (item 0) and a group (item 1), each with an answer. */
const SETUP_STEPS: Step[] = [
  { commandName: 'createFolder' },
  { commandName: 'createWorksheet' },
  { commandName: 'createGroup' },
  { commandName: 'edit', itemIndex: 0 },
  { commandName: 'edit', itemIndex: 1 },
];

/** Calls `runAttempt` with 0, 1, 2 and so on until its fault is not triggered. Returns the number of faults. */
async function injectAtEveryOperation(runAttempt: (operationIndex: number) => Promise<boolean>) {
  let operationIndex = 0;
  while (await runAttempt(operationIndex)) {
    operationIndex += 1;
  }
  return operationIndex;
}

const preparedDevice = createTestDevice();

beforeAll(async () => {
  jest.useFakeTimers();
  await prepareArchive();
  const simulation = await createSimulation(preparedDevice, 'setup');
  for (const step of SETUP_STEPS) {
    await simulation.runStep(step);
  }
});

describe.each(FAULT_KINDS)('%s at every storage and file operation', (kind) => {
  test.each(COMMAND_NAMES)('%s leaves the library in its old or its new state', async (commandName) => {
    for (const itemIndex of [0, 1]) {
      const faultCount = await injectAtEveryOperation(async (operationIndex) => {
        const simulation = await createSimulation(cloneDevice(preparedDevice));
        return simulation.runStep({
          commandName,
          itemIndex,
          fault: { kind, operationIndex },
          shouldRelaunch: true,
        });
      });
      expect(faultCount).toBeGreaterThan(0);
    }
  });

  test('a restore that replaces an older version leaves exactly one version', async () => {
    const source = await launchSession();
    const item = await source.createItem('Fractions', ['page 1', 'page 2']);
    const oldArchive = await source.createArchive();
    const oldState = await readSnapshot(source);
    await source.saveAnswer(item.id, '3/4');
    const newArchive = await source.createArchive();
    const newState = await readSnapshot(source);

    const faultCount = await injectAtEveryOperation(async (operationIndex) => {
      const { device, restoreArchive } = await launchSession();
      await restoreArchive(oldArchive);
      const injector = createFaultInjector(device);
      const session = await launchSession(injector.device);

      const { isTriggered } = await injector.runWithFault({ kind, operationIndex }, () =>
        session.restoreArchive(newArchive),
      );

      const nextSession = await launchSession(device);
      expect([oldState, newState]).toContainEqual(await readSnapshot(nextSession));
      expect(findInconsistencies(nextSession)).toEqual([]);
      return isTriggered;
    });
    expect(faultCount).toBeGreaterThan(0);
  });
});
