import fc from 'fast-check';

import { FAULT_KINDS } from '../../support/storage/faultInjector';
import { COMMAND_NAMES, prepareArchive } from './commands';
import { createSimulation, type Step } from './simulation';

declare global {
  /** Set by `npm run test:faults`. */
  var FAULT_SEQUENCE_COUNT: number | undefined;
}

const SEQUENCE_COUNT = globalThis.FAULT_SEQUENCE_COUNT ?? 300;
const TIMEOUT_PER_SEQUENCE_MS = 400;

/** Most commands have fewer than 12 operations, and a restore has up to 70. */
const operationIndexArbitrary = fc.oneof(fc.nat(3), fc.nat(12), fc.nat(70));

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  commandName: fc.constantFrom(...COMMAND_NAMES),
  itemIndex: fc.nat(20),
  pageIndex: fc.nat(5),
  folderIndex: fc.nat(5),
  fault: fc.option(
    fc.record({ kind: fc.constantFrom(...FAULT_KINDS), operationIndex: operationIndexArbitrary }),
  ),
  shouldRelaunch: fc.constantFrom(false, false, true),
  launchKillIndex: fc.option(fc.nat(8), { freq: 2 }),
});

test(
  `the library agrees with its model through ${SEQUENCE_COUNT} random sequences of commands and faults`,
  async () => {
    jest.useFakeTimers();
    await prepareArchive();

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
        const simulation = await createSimulation();
        for (const step of steps) {
          await simulation.runStep(step);
        }
      }),
      { numRuns: SEQUENCE_COUNT },
    );
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
