import {
  createProcessorBridge,
  type ProcessorBridge,
} from '../../src/services/device/imageProcessing/createProcessorBridge';

/**
 * In a browser the DOM component shares the app's thread. Each call therefore starts in a new task, as it
 * does on a device, so that progress is painted and Cancel is received between the pages of an import.
 */
export function createPreviewProcessorBridge(): ProcessorBridge {
  const bridge = createProcessorBridge();
  return {
    ...bridge,
    async callOperation(operation, input) {
      await new Promise((resolve) => setTimeout(resolve));
      return bridge.callOperation(operation, input);
    },
  };
}
