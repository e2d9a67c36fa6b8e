import { fromByteArray, toByteArray } from 'base64-js';

import type * as AssemblerModule from '../../../../domain/export/createPdfAssembler';
import type { AssemblySignatures, Operations } from '../protocol';

function requireAssemblerModule(): typeof AssemblerModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Defers the evaluation of pdf-lib without a separate bundle.
  return require('../../../../domain/export/createPdfAssembler');
}

/** A restarted WebView has no assembly, so each later step fails instead of giving a shorter PDF. */
export function createAssemblyOperations(): Operations<keyof AssemblySignatures> {
  let assembler: AssemblerModule.PdfAssembler | null = null;
  let unreadBytes: Uint8Array | null = null;

  function getAssembler(): AssemblerModule.PdfAssembler {
    if (!assembler) {
      throw new Error('startAssembly has not been called in this WebView');
    }
    return assembler;
  }

  return {
    async startAssembly({ title }) {
      unreadBytes = null;
      assembler = await requireAssemblerModule().createPdfAssembler(title);
    },

    appendFirstPage: async ({ pdfBase64 }) => getAssembler().appendFirstPage(toByteArray(pdfBase64)),

    async readAssembledChunk({ maxByteCount }) {
      const bytes = unreadBytes ?? (await getAssembler().buildBytes());
      const isLast = bytes.length <= maxByteCount;
      assembler = null;
      unreadBytes = isLast ? null : bytes.subarray(maxByteCount);
      return { base64: fromByteArray(bytes.subarray(0, maxByteCount)), isLast };
    },
  };
}
