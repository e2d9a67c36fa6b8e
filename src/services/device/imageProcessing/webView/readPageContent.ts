import { OPS, type PageViewport, type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFOperatorList, TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';

import type { PdfPageContent, PdfTextRun } from '../../../../domain/pdfImport/types';

/** Text that slopes more than about 6 degrees has no useful axis-aligned box. */
const MAX_UPRIGHT_ANGLE_RADIANS = 0.1;
const IMAGE_OPERATORS: number[] = [OPS.paintImageXObject, OPS.paintImageMaskXObject];

type GlyphWidths = Map<string, number>;

/** `getTextContent` iterates the stream asynchronously, which Safari does not support. */
async function readTextItems(page: PDFPageProxy): Promise<TextItem[]> {
  const reader: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  const textItems: TextItem[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    textItems.push(...chunk.value.items.filter((item) => 'str' in item));
  }
  return textItems;
}

/** A text item has only its total width. The drawing operators have the width of each glyph. */
function collectGlyphWidths({ fnArray, argsArray }: PDFOperatorList): Map<string, GlyphWidths> {
  const widthsByFontName = new Map<string, GlyphWidths>();
  let currentWidths: GlyphWidths = new Map();
  fnArray.forEach((operator, index) => {
    if (operator === OPS.setFont) {
      const fontName: string = argsArray[index][0];
      currentWidths = widthsByFontName.get(fontName) ?? new Map();
      widthsByFontName.set(fontName, currentWidths);
    } else if (operator === OPS.showText) {
      const glyphsAndOffsets: ({ unicode: string; width: number } | number)[] = argsArray[index][0];
      for (const glyph of glyphsAndOffsets.filter((entry) => typeof entry !== 'number')) {
        currentWidths.set(glyph.unicode, glyph.width);
      }
    }
  });
  return widthsByFontName;
}

function convertTextItem(item: TextItem, viewport: PageViewport, glyphWidths: GlyphWidths): PdfTextRun {
  const [scaleX, skewY, skewX, scaleY, x, baselineY] = Util.transform(viewport.transform, item.transform);
  return {
    text: item.str,
    x,
    baselineY,
    width: item.width * viewport.scale * viewport.userUnit,
    fontSize: Math.hypot(skewX, scaleY),
    isUpright: item.dir !== 'ttb' && Math.abs(Math.atan2(skewY, scaleX)) <= MAX_UPRIGHT_ANGLE_RADIANS,
    isRightToLeft: item.dir === 'rtl',
    glyphWidths,
  };
}

/** Returns the page's text in the pixels of `viewport`. */
export async function readPageContent(page: PDFPageProxy, viewport: PageViewport): Promise<PdfPageContent> {
  const textItems = await readTextItems(page);
  if (textItems.length === 0) {
    // Listing the operators would decode the image of a scanned page a second time.
    return { textRuns: [], hasImages: true };
  }
  const operatorList = await page.getOperatorList();
  const widthsByFontName = collectGlyphWidths(operatorList);
  return {
    textRuns: textItems.map((item) =>
      convertTextItem(item, viewport, widthsByFontName.get(item.fontName) ?? new Map()),
    ),
    hasImages: operatorList.fnArray.some((operator) => IMAGE_OPERATORS.includes(operator)),
  };
}
