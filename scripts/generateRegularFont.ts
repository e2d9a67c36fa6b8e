// Writes Inter Regular without its contextual alternates, which draw "3x4" as 3×4 and "->" as an arrow.
// An answer must show what was typed, and React Native's renderer drops `fontVariant: ['no-contextual']`.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const INPUT_PATH = 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
const OUTPUT_DIRECTORY = 'generated';

/** OpenType requires this checksum of a whole font file. */
const FILE_CHECKSUM = 0xb1b0afba;

/** Returns views of the tagged records that start at `offset`, keeping those with `tag`. */
function findRecords(bytes: Buffer, offset: number, count: number, length: number, tag: string): Buffer[] {
  return Array.from({ length: count }, (_, index) => bytes.subarray(offset + index * length)).filter(
    (record) => record.toString('ascii', 0, 4) === tag,
  );
}

/** Returns views of a table and of its directory record, which holds the tag, checksum, offset and length. */
function findTable(font: Buffer, tag: string): { record: Buffer; table: Buffer } {
  const [record] = findRecords(font, 12, font.readUInt16BE(4), 16, tag);
  const offset = record.readUInt32BE(8);
  return { record, table: font.subarray(offset, offset + record.readUInt32BE(12)) };
}

/** Sums `bytes` as big-endian 32-bit words. */
function computeChecksum(bytes: Buffer): number {
  return bytes.reduce((sum, byte, index) => (sum + byte * 256 ** (3 - (index % 4))) >>> 0, 0);
}

/** Sets the lookup count of each substitution feature with `tag` to 0. */
function disableFeature(font: Buffer, tag: string): void {
  const { record, table } = findTable(font, 'GSUB');
  const featureList = table.subarray(table.readUInt16BE(6));
  for (const featureRecord of findRecords(featureList, 2, featureList.readUInt16BE(0), 6, tag)) {
    const featureOffset = featureRecord.readUInt16BE(4);
    featureList.writeUInt16BE(0, featureOffset + 2);
  }
  record.writeUInt32BE(computeChecksum(table), 4);
}

function updateFileChecksum(font: Buffer): void {
  const checksumAdjustment = findTable(font, 'head').table.subarray(8);
  checksumAdjustment.writeUInt32BE(0);
  checksumAdjustment.writeUInt32BE((FILE_CHECKSUM - computeChecksum(font)) >>> 0);
}

const font = readFileSync(INPUT_PATH);
disableFeature(font, 'calt');
updateFileChecksum(font);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/inter-regular.ttf`, font);
