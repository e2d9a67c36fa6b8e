import { createDevicePdfGenerator } from '../../src/services/device/pdfGenerator';
import type { PdfGenerator } from '../../src/services/pdfGenerator';
import type { PrintRequest } from '../server/createSupportServer';
import { SUPPORT_SERVER_ORIGIN } from './supportServerOrigin';

/** Prints through headless Chromium. `pdfGenerator=error` rejects and `pdfGenerator=pending` never settles. */
export function createPreviewPdfGenerator(parameters: URLSearchParams): PdfGenerator {
  const variant = parameters.get('pdfGenerator');
  return {
    ...createDevicePdfGenerator(),
    async printHtml(html, paperSize) {
      if (variant === 'error') {
        throw new Error('printHtml failed because of pdfGenerator=error');
      }
      if (variant === 'pending') {
        return new Promise(() => undefined);
      }
      const body = JSON.stringify({ html, paperSize } satisfies PrintRequest);
      const response = await fetch(`${SUPPORT_SERVER_ORIGIN}/print`, { method: 'POST', body });
      if (!response.ok) {
        throw new Error(`POST /print returned status ${response.status}`);
      }
      const pdfBlob = await response.blob();
      // Chromium writes page objects uncompressed.
      const pageCount = (await pdfBlob.text()).split(/\/Type \/Page\b/).length - 1;
      return { uri: URL.createObjectURL(pdfBlob), pageCount };
    },
  };
}
