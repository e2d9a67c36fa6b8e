import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

import { runExpo } from './runExpo';

const MAX_BUNDLE_BYTE_COUNT = 5_000_000;

const outputDirectory = mkdtempSync(join(tmpdir(), 'sheetlark-export-'));

function getBundlePath(platform: string): string {
  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  return join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

function listSourcePaths(platform: string): string[] {
  return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

before(() =>
  runExpo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory], '.'),
);
after(() => rmSync(outputDirectory, { recursive: true, force: true }));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} Hermes bundle is at most 5 MB`, (context) => {
    const { size } = statSync(getBundlePath(platform));
    context.diagnostic(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB`);
    assert.ok(
      size <= MAX_BUNDLE_BYTE_COUNT,
      `size must be at most ${MAX_BUNDLE_BYTE_COUNT} bytes, received ${size}`,
    );
  });

  test(`the ${platform} bundle contains the device adapters`, () => {
    assert.ok(listSourcePaths(platform).includes('/src/services/device/createDeviceServices.ts'));
  });

  test(`the ${platform} bundle contains no stand-in or test code`, () => {
    const unexpectedPaths = listSourcePaths(platform).filter((path) =>
      /^\/(dev|test|e2e|benchmarks)\/|tesseract/.test(path),
    );
    assert.deepEqual(unexpectedPaths, []);
  });

  test(`the ${platform} Hermes bundle leaves the PDF libraries to the WebView`, () => {
    const unexpectedPaths = listSourcePaths(platform).filter((path) => /pdfjs-dist|pdf-lib/.test(path));
    assert.deepEqual(unexpectedPaths, []);
  });
}
