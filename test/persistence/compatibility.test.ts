import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8 } from 'fflate';

import { readSnapshot } from '../support/storage/librarySnapshot';
import { createTestDevice, launchSession } from '../support/storage/testDevice';
import storedData from './fixtures/version-1.json';

// The fixtures hold what schema version 1 wrote. Every later version must open them, so they never change.
// version-1-zip64.zip is version-1.zip, unzipped and zipped again with Info-ZIP's `zip -r -fz`.

function launchOnStoredData() {
  const device = createTestDevice();
  Object.entries(storedData.values).forEach(([key, value]) => device.keyValueStorage.values.set(key, value));
  Object.entries(storedData.files).forEach(([path, text]) =>
    device.fileStorage.files.set(`file:///documents/${path}`, strToU8(text)),
  );
  return launchSession(device);
}

async function restoreFixture(fileName: string) {
  const session = await launchSession();
  await session.restoreArchive(new Uint8Array(readFileSync(join(__dirname, 'fixtures', fileName))));
  return session;
}

test('opens the settings of version 1', async () => {
  const { settingsStore } = await launchOnStoredData();

  expect(settingsStore.getState().settings).toMatchObject({ speechRate: 0.8, appearance: 'dark' });
});

describe.each([
  ['stored data', launchOnStoredData],
  ['backup', () => restoreFixture('version-1.zip')],
  ['Zip64 backup', () => restoreFixture('version-1-zip64.zip')],
])('the %s of version 1', (_name, openFixture) => {
  test('has its folders, worksheets and page order', async () => {
    expect(await readSnapshot(await openFixture())).toMatchObject({
      folderNames: ['Science'],
      items: [
        { title: 'The Water Cycle', folderName: 'Science', pages: [{ imageLabel: 'water cycle image' }] },
        {
          title: 'Weekly Homework',
          folderName: null,
          pages: [{ imageLabel: 'page 2 image' }, { imageLabel: 'page 1 image' }],
        },
      ],
    });
  });

  test('has its recognised text, answers and strokes', async () => {
    const { getLibrary, getContents } = await openFixture();
    const item = getLibrary().items.find(({ title }) => title === 'The Water Cycle')!;

    expect(await getContents().readContent(item.id)).toMatchObject({
      textBlocks: ['paragraph', 'line', 'word'].map((kind) => ({
        kind,
        text: 'Évaporation',
        x: 100,
        y: 200,
        w: 300,
        h: 40,
      })),
      answerFields: [{ id: 'field-0', kind: 'line' }, { isChecked: true }, { isDismissed: true }],
      textBoxes: [
        {
          x: 420.5,
          y: 196,
          width: 500,
          text: 'vapour ☁️\n水',
          fontSize: 15,
          lineHeight: 56,
          fieldId: 'field-0',
        },
      ],
      strokes: [
        {
          tool: 'highlighter',
          color: 'yellow',
          width: 16,
          points: [
            [100, 220],
            [400.5, 219],
            [90, 1900],
          ],
        },
      ],
    });
  });
});
