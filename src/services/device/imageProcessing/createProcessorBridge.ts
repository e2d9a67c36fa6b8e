import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ImportError } from '../../../domain/capture/importError';
import { createWebViewSession, type WebViewSession } from './createWebViewSession';
import type {
  OperationInput,
  OperationName,
  OperationOutput,
  ProcessorRequest,
  ProcessorResponse,
} from './protocol';

/** Covers the start of the WebView and a full-size page on a slow tablet. */
export const PROCESSOR_TIMEOUT_MS = 30_000;

export interface ProcessorBridge {
  /** ImageProcessorHost mounts a new WebView for each session. */
  sessionStore: StoreApi<{ session: WebViewSession | null }>;
  /** Returns the running session if there is one. */
  startSession(): WebViewSession;
  /** Queues a call to the WebView. Rejects with ImportError. */
  callOperation<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ): Promise<OperationOutput<Name>>;
}

export function createProcessorBridge(): ProcessorBridge {
  const sessionStore = createStore<{ session: WebViewSession | null }>(() => ({ session: null }));
  const runExclusively = pLimit(1);
  let sessionCount = 0;

  function endSession(): void {
    sessionStore.setState({ session: null });
  }

  function startSession(): WebViewSession {
    const session = sessionStore.getState().session ?? createWebViewSession(++sessionCount, endSession);
    sessionStore.setState({ session });
    return session;
  }

  async function sendRequest(request: ProcessorRequest): Promise<ProcessorResponse> {
    try {
      const response = startSession().sendRequest(JSON.stringify(request));
      return JSON.parse(await pTimeout(response, { milliseconds: PROCESSOR_TIMEOUT_MS }));
    } catch (error) {
      // Android cannot reuse a WebView whose process has ended, so the next call starts a new one.
      endSession();
      throw new ImportError('processorFailed', `${request.operation} received no response: ${error}`);
    }
  }

  async function callOperation<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ): Promise<OperationOutput<Name>> {
    const { output, error } = await runExclusively(() => sendRequest({ operation, input }));
    if (error) {
      throw new ImportError(error.code, error.message);
    }
    return output as OperationOutput<Name>;
  }

  return { sessionStore, startSession, callOperation };
}
