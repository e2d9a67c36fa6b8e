export const AUTOSAVE_DELAY_MS = 1000;

/** Leaves 500 ms for the write, so that a kill during continuous editing loses at most 3 s. */
const MAX_AUTOSAVE_DELAY_MS = 2500;

export const AUTOSAVE_RETRY_DELAY_MS = MAX_AUTOSAVE_DELAY_MS;

export interface AutosaveTimer {
  /** Call after each change. */
  scheduleSave(): void;
  /** Call after a failed save. */
  scheduleRetry(): void;
  /** Call when a save starts. */
  cancelSave(): void;
}

export function createAutosaveTimer(onSaveDue: () => void): AutosaveTimer {
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;
  let deadlineTimeout: ReturnType<typeof setTimeout> | undefined;

  function cancelSave(): void {
    clearTimeout(debounceTimeout);
    clearTimeout(deadlineTimeout);
    deadlineTimeout = undefined;
  }

  function handleTimeout(): void {
    cancelSave();
    onSaveDue();
  }

  return {
    cancelSave,
    scheduleSave() {
      clearTimeout(debounceTimeout);
      debounceTimeout = setTimeout(handleTimeout, AUTOSAVE_DELAY_MS);
      deadlineTimeout ??= setTimeout(handleTimeout, MAX_AUTOSAVE_DELAY_MS);
    },
    scheduleRetry() {
      deadlineTimeout ??= setTimeout(handleTimeout, AUTOSAVE_RETRY_DELAY_MS);
    },
  };
}
