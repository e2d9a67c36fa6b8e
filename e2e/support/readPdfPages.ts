import type { Browser } from '@playwright/test';

/** Playwright answers this origin's requests from node_modules; nothing listens on it. */
const READER_ORIGIN = 'http://pdf-reader.localhost';

/** Positions are in pixels of the page's image, as it lies on the printed page. */
export interface PrintedPage {
  width: number;
  height: number;
  imageCount: number;
  text: string;
  textRuns: { text: string; x: number; baselineY: number; right: number }[];
  strokes: { color: string; opacity: number; left: number; top: number; right: number; bottom: number }[];
}

/** Runs in the browser, because pdf.js needs a newer Node than the project does. */
async function parsePdfPages({ origin, pdfBase64 }): Promise<PrintedPage[]> {
  const { getDocument, GlobalWorkerOptions, OPS } = await globalThis.pdfjsPromise;
  GlobalWorkerOptions.workerSrc = `${origin}/pdf.worker.min.mjs`;
  const pdfDocument = await getDocument({ data: atob(pdfBase64) }).promise;

  function listPaintOperations({ fnArray, argsArray }) {
    const savedStates = [];
    let state = { matrix: new DOMMatrix(), color: '', opacity: 1 };
    return fnArray.map((operator, index) => {
      const operands = argsArray[index];
      if (operator === OPS.save) savedStates.push({ ...state });
      if (operator === OPS.restore) state = savedStates.pop();
      if (operator === OPS.transform) state.matrix = state.matrix.multiply(new DOMMatrix([...operands]));
      if (operator === OPS.setStrokeRGBColor) state.color = operands[0].toUpperCase();
      if (operator === OPS.setGState) state.opacity = Object.fromEntries(operands[0]).CA ?? state.opacity;
      return { ...state, operator, operands };
    });
  }

  async function parsePage(pageNumber: number) {
    const page = await pdfDocument.getPage(pageNumber);
    const operations = listPaintOperations(await page.getOperatorList());
    const images = operations.filter(({ operator }) => operator === OPS.paintImageXObject);
    // An image fills the unit square of its matrix, with the y axis pointing up.
    const [, imageWidth, imageHeight] = images[0].operands;
    const pageToImage = new DOMMatrix([imageWidth, 0, 0, -imageHeight, 0, imageHeight]).multiply(
      images[0].matrix.inverse(),
    );

    const strokes = operations
      .filter(({ operator, operands }) => operator === OPS.constructPath && operands[0] === OPS.stroke)
      .map(({ matrix, color, opacity, operands: [, , bounds] }) => {
        const start = pageToImage.multiply(matrix).transformPoint({ x: bounds[0], y: bounds[1] });
        const end = pageToImage.multiply(matrix).transformPoint({ x: bounds[2], y: bounds[3] });
        return { color, opacity, left: start.x, top: start.y, right: end.x, bottom: end.y };
      });
    const { items } = await page.getTextContent();
    const textRuns = items
      .filter((item) => item.str.trim() !== '')
      .map(({ str, width, transform: [, , , , x, y] }) => {
        const start = pageToImage.transformPoint({ x, y });
        return { text: str.trim(), x: start.x, baselineY: start.y, right: start.x + width * pageToImage.a };
      });
    const text = items
      .map((item) => item.str + (item.hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' ')
      .trim();
    return { width: page.view[2], height: page.view[3], imageCount: images.length, text, textRuns, strokes };
  }

  return Promise.all(Array.from({ length: pdfDocument.numPages }, (_, index) => parsePage(index + 1)));
}

/** Returns what a PDF reader finds on each page of `pdfBytes`. */
export async function readPdfPages(browser: Browser, pdfBytes: Uint8Array) {
  const page = await browser.newPage();
  await page.route(`${READER_ORIGIN}/`, (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: '<script>pdfjsPromise = import("/pdf.min.mjs")</script>',
    }),
  );
  await page.route(`${READER_ORIGIN}/*.mjs`, (route) =>
    route.fulfill({
      path: require.resolve(`pdfjs-dist/legacy/build${new URL(route.request().url()).pathname}`),
    }),
  );
  await page.goto(READER_ORIGIN);
  const pdfBase64 = Buffer.from(pdfBytes).toString('base64');
  const printedPages = await page.evaluate(parsePdfPages, { origin: READER_ORIGIN, pdfBase64 });
  await page.close();
  return printedPages;
}
