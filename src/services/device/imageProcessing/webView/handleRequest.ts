import { ImportError } from '../../../../domain/capture/importError';
import type { OperationName, Operations, ProcessorRequest, ProcessorResponse } from '../protocol';
import { createAssemblyOperations } from './createAssemblyOperations';
import { createPdfOperations } from './createPdfOperations';
import { PHOTO_OPERATIONS } from './photoOperations';

const operations: Operations = {
  ...PHOTO_OPERATIONS,
  ...createPdfOperations(),
  ...createAssemblyOperations(),
};

async function runOperation<Name extends OperationName>({
  operation,
  input,
}: ProcessorRequest<Name>): Promise<ProcessorResponse> {
  try {
    return { output: await operations[operation](input) };
  } catch (error) {
    const code = error instanceof ImportError ? error.code : 'processorFailed';
    return { error: { code, message: `${operation} failed: ${error}` } };
  }
}

/** Takes the JSON of a ProcessorRequest and returns the JSON of its ProcessorResponse. */
export async function handleRequest(requestJson: string): Promise<string> {
  return JSON.stringify(await runOperation(JSON.parse(requestJson)));
}
