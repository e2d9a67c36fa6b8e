// Packs the data files of pdf.js into one module of the WebView's bundle, so that no URL is loaded.
// It runs after every install, in plain Node because a production install has no TypeScript runner.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
const PDFJS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/pdfjs-dist');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'generated/pdfResources.json');

const FILE_NAME_PATTERN_BY_DIRECTORY = {
  cmaps: /\.bcmap$/,
  standard_fonts: /\.(pfb|ttf)$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

const entries = Object.entries(FILE_NAME_PATTERN_BY_DIRECTORY).flatMap(([directory, pattern]) =>
  readdirSync(path.join(PDFJS_DIRECTORY, directory))
    .filter((fileName) => pattern.test(fileName))
    .map((fileName) => [fileName, readFileSync(path.join(PDFJS_DIRECTORY, directory, fileName), 'base64')]),
);

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(Object.fromEntries(entries)));
