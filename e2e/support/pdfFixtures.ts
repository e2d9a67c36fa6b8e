import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import {
  beginText,
  concatTransformationMatrix,
  degrees,
  drawObject,
  endText,
  moveText,
  PDFDocument,
  PDFHexString,
  type PDFPage,
  PDFString,
  popGraphicsState,
  pushGraphicsState,
  setFontAndSize,
  showText,
  StandardFonts,
} from '@cantoo/pdf-lib';

import type { TestFile } from './importFiles';

const SAMPLE_NAMES = ['water-cycle', 'times-tables', 'lighthouse', 'spanish-nouns', 'plant-quiz'];

/** A page information segment for 8 by 8 pixels whose default value is black. */
const BLACK_JBIG2_HEX = '00000000 30 00 01 00000013 00000008 00000008 00000000 00000000 04 0000';

/** A codestream for 8 by 8 pixels with no coefficients, which decodes to the value 128. */
const GRAY_JPEG_2000_HEX = [
  'FF4F',
  'FF51 0029 0000 00000008 00000008 00000000 00000000 00000008 00000008 00000000 00000000 0001 070101',
  'FF52 000C 00 00 0001 00 00 04 04 00 01',
  'FF5C 0004 40 40',
  'FF90 000A 0000 0000000F 00 01',
  'FF93 00',
  'FFD9',
].join('');

async function buildPdf(
  name: string,
  addContent: (document: PDFDocument) => void | Promise<void>,
): Promise<TestFile> {
  const document = await PDFDocument.create();
  await addContent(document);
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await document.save()) };
}

/** Each page reads "This is page <number>." in a font that is not embedded. */
export function buildTextPdf(name: string, pageCount: number) {
  return buildPdf(name, (document) => {
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      document.addPage([600, 800]).drawText(`This is page ${pageNumber}.`, { x: 60, y: 720, size: 30 });
    }
  });
}

/** Each page is the image of a sample worksheet, with no text. */
export function buildScannedPdf(name: string, pageCount: number) {
  return buildPdf(name, async (document) => {
    const images = await Promise.all(
      SAMPLE_NAMES.slice(0, pageCount).map(async (sampleName) =>
        document.embedJpg(await readFile(resolve(__dirname, `../../dev/samples/${sampleName}.jpg`))),
      ),
    );
    for (let index = 0; index < pageCount; index++) {
      document.addPage([612, 792]).drawImage(images[index % images.length], { width: 612, height: 792 });
    }
  });
}

/** Shown 600 by 300, with "Turned and trimmed" on a baseline that starts at 60, 60. */
export function buildRotatedPdf() {
  return buildPdf('Rotated.pdf', (document) => {
    const page = document.addPage([600, 800]);
    page.setRotation(degrees(90));
    page.setCropBox(100, 100, 300, 600);
    page.drawText('Turned and trimmed', { x: 160, y: 160, size: 30, rotate: degrees(90) });
    page.drawText('Outside the crop box', { x: 500, y: 160, size: 30, rotate: degrees(90) });
  });
}

export function buildPasswordProtectedPdf() {
  return buildPdf('Locked.pdf', (document) => {
    document.addPage();
    document.encrypt({ userPassword: 'student', ownerPassword: 'teacher' });
  });
}

function drawEncodedSquare(page: PDFPage, x: number, filter: string, bitsPerComponent: number, hex: string) {
  const { context } = page.doc;
  const stream = context.stream(Buffer.from(hex.replaceAll(' ', ''), 'hex'), {
    Subtype: 'Image',
    Width: 8,
    Height: 8,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: bitsPerComponent,
    Filter: filter,
  });
  const imageName = page.node.newXObject('Image', context.register(stream));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(100, 0, 0, 100, x, 50),
    drawObject(imageName),
    popGraphicsState(),
  );
}

function drawShiftJisText(page: PDFPage, hex: string) {
  const BaseFont = 'HeiseiMin-W3';
  const font = page.doc.context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont,
    Encoding: '90ms-RKSJ-H',
    DescendantFonts: [
      {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont,
        CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1'), Supplement: 2 },
        FontDescriptor: { Type: 'FontDescriptor', FontName: BaseFont, Flags: 4 },
      },
    ],
  });
  const fontName = page.node.newFontDictionary('Font', page.doc.context.register(font));
  page.pushOperators(
    beginText(),
    setFontAndSize(fontName, 20),
    moveText(50, 170),
    showText(PDFHexString.of(hex)),
    endText(),
  );
}

/** Has a square in each third of the page: black JBIG2, gray JPEG 2000 and a black standard-font glyph. */
export function buildSquaresPdf() {
  return buildPdf('Squares.pdf', async (document) => {
    const page = document.addPage([600, 200]);
    drawEncodedSquare(page, 50, 'JBIG2Decode', 1, BLACK_JBIG2_HEX);
    drawEncodedSquare(page, 250, 'JPXDecode', 8, GRAY_JPEG_2000_HEX);
    page.drawText('■', {
      x: 460,
      y: 65,
      size: 100,
      font: await document.embedFont(StandardFonts.ZapfDingbats),
    });
  });
}

/** Reads "あいうえおかきくけこ" in an encoding that pdf.js can only read with a CMap file. */
export function buildJapanesePdf() {
  return buildPdf('Japanese.pdf', (document) =>
    drawShiftJisText(document.addPage([600, 200]), '82A082A282A482A682A882A982AB82AD82AF82B1'),
  );
}
