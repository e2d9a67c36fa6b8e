import { useRef, useState } from 'react';

interface AsyncAction<Arguments extends unknown[]> {
  runAction: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Wraps `action` so that a call made while it is running, such as a double tap, is ignored. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  // Two taps can arrive before React renders, so the guard cannot be the state value.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
