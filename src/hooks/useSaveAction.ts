import { describeSaveError } from '../stores/describeSaveError';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useDependencies';

/** `useAsyncAction` for an action that writes to the library. A rejection is shown as a toast. */
export function useSaveAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): ReturnType<typeof useAsyncAction<Arguments>> {
  const { notifier } = useServices();
  return useAsyncAction((...actionArguments: Arguments) =>
    action(...actionArguments).catch((error: unknown) => notifier.displayToast(describeSaveError(error))),
  );
}
