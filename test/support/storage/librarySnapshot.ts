import type { Session } from './testDevice';

export interface PageSnapshot {
  imageLabel: string | null;
  answers: string[];
  recognizedText: string;
}

export interface ItemSnapshot {
  title: string;
  folderName: string | null;
  pages: PageSnapshot[];
}

/** Everything in a library that its user can see, without ids or dates. */
export interface LibrarySnapshot {
  folderNames: string[];
  items: ItemSnapshot[];
}

export function sortSnapshot({ folderNames, items }: LibrarySnapshot): LibrarySnapshot {
  return {
    folderNames: [...folderNames].sort(),
    items: [...items].sort((first, second) => (JSON.stringify(first) < JSON.stringify(second) ? -1 : 1)),
  };
}

export async function readSnapshot(session: Session): Promise<LibrarySnapshot> {
  const { folders, items } = session.getLibrary();
  const itemSnapshots = items.map(async (item) => ({
    title: item.title,
    folderName: folders.find((folder) => folder.id === item.folderId)?.name ?? null,
    pages: await Promise.all(
      item.pages.map(async (page) => {
        const content = await session.getContents().readContent(page.id);
        return {
          imageLabel: session.readImageLabel(page.imageUri),
          answers: content.textBoxes.map((textBox) => textBox.text),
          recognizedText: content.textBlocks[0]?.text ?? '',
        };
      }),
    ),
  }));
  return sortSnapshot({
    folderNames: folders.map((folder) => folder.name),
    items: await Promise.all(itemSnapshots),
  });
}

/** Returns the keys and files that belong to nothing in the library, and the files that a page lacks. */
export function findInconsistencies(session: Session): string[] {
  const { folders, items } = session.getLibrary();
  const pages = items.flatMap((item) => item.pages);
  const ids = new Set([...folders, ...items, ...pages].map(({ id }) => id));
  const pageUris = pages.flatMap((page) => [page.imageUri, page.thumbnailUri]);
  const storedUris = [...session.fileStorage.files.keys()].filter((uri) => !uri.startsWith('file:///cache/'));
  return [
    ...[...session.keyValueStorage.values.keys()].filter((key) => !ids.has(key.split(':')[1])),
    ...storedUris.filter((uri) => !pageUris.includes(uri)),
    ...pageUris.filter((uri) => !storedUris.includes(uri)),
  ];
}
