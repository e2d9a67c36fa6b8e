import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { basename, dirname, join } from 'node:path';
import { json } from 'node:stream/consumers';

import type { Size } from '../../src/domain/geometry/types';

export interface PrintRequest {
  html: string;
  paperSize: Size;
}

interface SupportServerOptions {
  previewOrigin: string;
  printPdf: (request: PrintRequest) => Promise<Uint8Array>;
}

/** Maps URL paths to the installed files that tesseract.js would otherwise download. */
function listTesseractFiles(): Map<string | undefined, string> {
  const coreDirectory = dirname(require.resolve('tesseract.js-core/package.json'));
  const filePaths = [
    require.resolve('tesseract.js/dist/worker.min.js'),
    require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
    ...readdirSync(coreDirectory)
      .filter((fileName) => fileName.endsWith('.wasm.js'))
      .map((fileName) => join(coreDirectory, fileName)),
  ];
  return new Map(filePaths.map((filePath) => [`/tesseract/${basename(filePath)}`, filePath]));
}

/** Creates the server that prints PDFs for `previewOrigin` alone, and serves the recogniser's files. */
export function createSupportServer({ previewOrigin, printPdf }: SupportServerOptions): Server {
  const tesseractFiles = listTesseractFiles();

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeader('Access-Control-Allow-Origin', previewOrigin);
    const filePath = tesseractFiles.get(request.url);
    if (filePath !== undefined) {
      response.setHeader('Content-Type', filePath.endsWith('.js') ? 'text/javascript' : 'application/gzip');
      response.end(await readFile(filePath));
    } else if (request.method !== 'POST' || request.url !== '/print') {
      response.writeHead(404).end();
    } else if (request.headers.origin !== previewOrigin) {
      response.writeHead(403).end();
    } else {
      const pdfBytes = await printPdf((await json(request)) as PrintRequest);
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes);
    }
  }

  return createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      console.error(error);
      response.writeHead(500).end();
    });
  });
}
