// Writes the measurements of the bundled Inter Regular that text layout needs. Run it after updating the font.
import { readFileSync, writeFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';
import { format, resolveConfig } from 'prettier';

const FONT_PATH = 'generated/inter-regular.ttf';
const OUTPUT_PATH = 'src/domain/text/fontMetrics.json';

/** Kerning is recorded for printable ASCII only, which keeps the table small. */
const KERNED_CHARACTERS = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));

/** Returns one row for each run of consecutive code points: the first code point, then each width. */
function buildAdvanceWidthRows(font: Font): number[][] {
  const rows: number[][] = [];
  const codePoints = font.characterSet
    .filter((codePoint) => font.hasGlyphForCodePoint(codePoint))
    .sort((first, second) => first - second);
  codePoints.forEach((codePoint, index) => {
    if (codePoint !== codePoints[index - 1] + 1) {
      rows.push([codePoint]);
    }
    rows[rows.length - 1].push(font.glyphForCodePoint(codePoint).advanceWidth);
  });
  return rows;
}

function measureKerning(font: Font, pair: string): number {
  const kernedRun = font.layout(pair);
  const plainRun = font.layout(pair, { kern: false });
  return kernedRun.advanceWidth - plainRun.advanceWidth;
}

/** Returns, for each left character, the right characters it kerns with and the adjustment for each. */
function buildKerningRows(font: Font): { left: string; right: string; adjustments: number[] }[] {
  return KERNED_CHARACTERS.map((left) => {
    const rightCharacters = KERNED_CHARACTERS.filter((right) => measureKerning(font, left + right) !== 0);
    const adjustments = rightCharacters.map((right) => measureKerning(font, left + right));
    return { left, right: rightCharacters.join(''), adjustments };
  }).filter((row) => row.adjustments.length > 0);
}

async function main(): Promise<void> {
  const font = createFont(readFileSync(FONT_PATH)) as Font;
  const metrics = {
    unitsPerEm: font.unitsPerEm,
    ascent: font.ascent,
    descent: -font.descent,
    advanceWidthRows: buildAdvanceWidthRows(font),
    kerningRows: buildKerningRows(font),
  };
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(metrics), formatOptions));
}

void main();
