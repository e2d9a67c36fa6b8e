import { buildItem } from '../../src/domain/library/items';
import type { Worksheet } from '../../src/domain/library/types';

/** Returns an item, without storing it, that has one page for each of `pageOverrides`. */
export function buildLibraryItem(...pageOverrides: [Partial<Worksheet>, ...Partial<Worksheet>[]]) {
  const pages = pageOverrides.map((overrides, index): Worksheet => ({
    id: `worksheet-${index}`,
    folderId: null,
    title: 'Homework',
    imageUri: 'file:///pages/page.jpg',
    thumbnailUri: 'file:///thumbnails/page.jpg',
    imageWidth: 1530,
    imageHeight: 1980,
    ocrStatus: 'done',
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  }));
  return buildItem(pages[0], pages);
}
