import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { LicenseNotice } from '../src/screens/preferences/licenses/licenseNotices';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(
  PROJECT_DIRECTORY,
  'src/screens/preferences/licenses/packageLicenses.generated.json',
);

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Compilers, command-line tools and type declarations that production packages depend on but no app contains. */
const BUILD_TOOL_PATTERNS = [
  /^@types\//,
  /^@babel\/(?!runtime)/,
  /^@expo\/(?!dom-webview|metro-runtime)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)/,
  /^(babel-|metro-|hermes-|jest-|expo-modules-autolinking$|yargs$|commander$)/,
];

/** Fonts and decoders whose licence differs from that of the package that holds them. */
const BUNDLED_ASSETS = [
  {
    name: 'Inter typeface',
    license: 'OFL-1.1',
    directory: '@expo-google-fonts/inter',
    filePattern: /^LICENSE_FONT/,
  },
  {
    name: 'PDF standard fonts',
    license: 'Foxit and Liberation licences',
    directory: 'pdfjs-dist/standard_fonts',
  },
  { name: 'PDF character maps', license: 'BSD-3-Clause', directory: 'pdfjs-dist/cmaps' },
  { name: 'PDF image decoders', license: 'JBIG2, OpenJPEG and qcms licences', directory: 'pdfjs-dist/wasm' },
];

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(packageName: string, dependentDirectory: string): string {
  const searchPaths = createRequire(path.join(dependentDirectory, 'package.json')).resolve.paths(
    `${packageName}/`,
  );
  const directory = searchPaths?.map((searchPath) => path.join(searchPath, packageName)).find(existsSync);
  if (directory === undefined) {
    throw new Error(`${packageName}, a dependency of ${dependentDirectory}, is not installed`);
  }
  return directory;
}

function listProductionDirectories(): string[] {
  const directories = new Set([PROJECT_DIRECTORY]);
  // Iterating a Set also visits the entries added during the iteration.
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((packageName) => !BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(packageName)))
      .forEach((packageName) => directories.add(findPackageDirectory(packageName, directory)));
  }
  directories.delete(PROJECT_DIRECTORY);
  return [...directories];
}

/** Joins hard-wrapped lines, so that the text wraps to the screen and equal paragraphs compare equal. */
function readLicenseParagraphs(directory: string, filePattern = LICENSE_FILE_PATTERN): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && filePattern.test(entry.name))
    .flatMap((entry) => readFileSync(path.join(directory, entry.name), 'utf8').split(/\n\s*\n/))
    .map((paragraph) =>
      paragraph
        .replace(/^(\/\/|#+)|[-=]{4,}/gm, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter((paragraph) => paragraph !== '');
}

function readPackageNotice(directory: string): LicenseNotice {
  const { name, license = 'See the licence text', author } = readManifest(directory);
  const paragraphs = readLicenseParagraphs(directory);
  if (paragraphs.length === 0) {
    const authorName = typeof author === 'object' ? author.name : author;
    paragraphs.push(`Published by ${authorName || `the authors of ${name}`} under the ${license} licence.`);
  }
  return { name, license, paragraphs };
}

function listNotices(): LicenseNotice[] {
  const assetNotices = BUNDLED_ASSETS.map(({ name, license, directory, filePattern }) => ({
    name,
    license,
    paragraphs: readLicenseParagraphs(path.join(PROJECT_DIRECTORY, 'node_modules', directory), filePattern),
  }));
  const packageNotices = listProductionDirectories().map(readPackageNotice);
  const noticesByName = new Map(packageNotices.map((notice) => [notice.name, notice]));
  const sortedNotices = [...noticesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  return [...assetNotices, ...sortedNotices];
}

/** Most licences repeat the same paragraphs, so the output stores each once to keep the bundle small. */
function main(): void {
  const fullNotices = listNotices();
  const paragraphs = [...new Set(fullNotices.flatMap((notice) => notice.paragraphs))];
  const notices = fullNotices.map((notice) => ({
    name: notice.name,
    license: notice.license,
    paragraphIndexes: notice.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  writeFileSync(OUTPUT_PATH, JSON.stringify({ notices, paragraphs }));
}

main();
