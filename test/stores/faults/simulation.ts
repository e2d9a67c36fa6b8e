import { createFaultInjector, type Fault } from '../../support/storage/faultInjector';
import {
  findInconsistencies,
  readSnapshot,
  sortSnapshot,
  type LibrarySnapshot,
} from '../../support/storage/librarySnapshot';
import { createSession, createTestDevice } from '../../support/storage/testDevice';
import { getCommand, type CommandName, type Target } from './commands';

export interface Step {
  commandName: CommandName;
  /** Each index wraps around. A `folderIndex` equal to the number of folders selects Unfiled. */
  itemIndex?: number;
  pageIndex?: number;
  folderIndex?: number;
  fault?: Fault | null;
  /** Relaunches also when the command was not killed. */
  shouldRelaunch?: boolean;
  /** Kills the next launch at this operation, while it repairs the interrupted command. */
  launchKillIndex?: number | null;
}

/** Runs commands on the stores and on a plain model of the library, and checks that the two agree. */
export async function createSimulation(device = createTestDevice(), labelPrefix = 'step') {
  let injector = createFaultInjector(device);
  let session = createSession(injector.device);
  await session.getLibrary().loadLibrary();
  let model = await readSnapshot(session);
  let stepCount = 0;

  async function relaunchApp(fault: Fault | null) {
    jest.clearAllTimers();
    injector = createFaultInjector(device);
    session = createSession(injector.device);
    await injector.runWithFault(fault, session.getLibrary().loadLibrary);
  }

  /** Resolves with whether the step's fault was triggered. */
  async function runStep(step: Step) {
    const {
      commandName,
      itemIndex = 0,
      pageIndex = 0,
      folderIndex = 0,
      fault = null,
      launchKillIndex = null,
    } = step;
    const command = getCommand(commandName);
    const nextModel: LibrarySnapshot = JSON.parse(JSON.stringify(model));
    const item = nextModel.items[itemIndex % model.items.length];
    if (command.needsItem && !item) {
      return false;
    }
    stepCount += 1;
    const target: Target = {
      title: item?.title,
      pageIndex: pageIndex % item?.pages.length,
      folderName: model.folderNames[folderIndex % (model.folderNames.length + 1)] ?? null,
      label: `${labelPrefix} ${stepCount}`,
    };
    command.applyToModel(nextModel, target, item);
    const oldState = model;
    const newState = sortSnapshot(nextModel);

    const { outcome, isTriggered } = await injector.runWithFault(fault, () =>
      command.runInApp(session, target),
    );
    if (!isTriggered) {
      expect(outcome).toBe('resolved');
    }
    if (outcome !== 'killed') {
      await session.getContents().closeContents();
    }

    // After these two, only a launch shows which state was stored.
    const isOutcomeUnknown =
      outcome === 'killed' || (outcome === 'rejected' && fault?.kind === 'errorAfterApplying');
    if (isOutcomeUnknown || step.shouldRelaunch) {
      if (launchKillIndex !== null) {
        await relaunchApp({ kind: 'killAfter', operationIndex: launchKillIndex });
      }
      await relaunchApp(null);
      expect(findInconsistencies(session)).toEqual([]);
    }

    model = await readSnapshot(session);
    if (outcome === 'resolved') {
      expect(model).toEqual(newState);
    } else if (isOutcomeUnknown || commandName === 'recognize') {
      // Recognition can fail to save its status after it has saved its text.
      expect([oldState, newState]).toContainEqual(model);
    } else {
      expect(model).toEqual(oldState);
    }
    return isTriggered;
  }

  return { runStep };
}
