import type { Page } from '@playwright/test';

import { getBoundingRect } from '../../src/domain/geometry/rects';
import type { RecognizedBlock, RecognizedWord } from '../../src/domain/recognition/types';

const BLOCK_SELECTOR = 'h1, h2, p, th, td, label';

/** Runs in the browser. Returns the words of `element` line by line, each with the bounds of its glyphs. */
function measureWordsByLine(element: Element): RecognizedWord[][] {
  const context = document.createElement('canvas').getContext('2d')!;
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const wordsByBaseline = new Map<number, RecognizedWord[]>();
  for (let node = walker.nextNode(); node !== null; node = walker.nextNode()) {
    const { fontWeight, fontSize, fontFamily } = getComputedStyle(node.parentElement!);
    context.font = `${fontWeight} ${parseFloat(fontSize) * devicePixelRatio}px ${fontFamily}`;
    for (const { 0: text, index } of node.textContent!.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const rect = range.getBoundingClientRect();
      const metrics = context.measureText(text);
      const baselineY = Math.round(rect.y * devicePixelRatio + metrics.fontBoundingBoxAscent);
      const word = {
        text,
        x: Math.round(rect.x * devicePixelRatio - metrics.actualBoundingBoxLeft),
        y: Math.round(baselineY - metrics.actualBoundingBoxAscent),
        w: Math.round(metrics.actualBoundingBoxLeft + metrics.actualBoundingBoxRight),
        h: Math.round(metrics.actualBoundingBoxAscent + metrics.actualBoundingBoxDescent),
      };
      wordsByBaseline.set(baselineY, [...(wordsByBaseline.get(baselineY) ?? []), word]);
    }
  }
  return [...wordsByBaseline.values()];
}

function joinTextParts(parts: RecognizedWord[], separator: string): RecognizedWord {
  return { text: parts.map((part) => part.text).join(separator), ...getBoundingRect(parts) };
}

/** Returns the text of `page` as a recogniser would report it, in document order and device pixels. */
export async function measureTextBlocks(page: Page): Promise<RecognizedBlock[]> {
  const blocks: RecognizedBlock[] = [];
  for (const locator of await page.locator(BLOCK_SELECTOR).filter({ hasText: /\S/ }).all()) {
    const wordsByLine = await locator.evaluate(measureWordsByLine);
    const lines = wordsByLine.map((words) => ({ ...joinTextParts(words, ' '), words }));
    blocks.push({ ...joinTextParts(lines, '\n'), lines });
  }
  return blocks;
}
