import { getNextFolderColor, sortFolders } from '../../domain/library/folders';
import { buildUniqueName, MAX_FOLDER_NAME_LENGTH, parseName } from '../../domain/library/names';
import type { Folder } from '../../domain/library/types';
import type { DataContext } from './dataContext';

export type FolderChanges = Partial<Pick<Folder, 'name' | 'color'>>;

export function findFolder(context: DataContext, folderId: string | null): Folder | undefined {
  return context.getLibrary().folders.find((folder) => folder.id === folderId);
}

async function saveFolder(context: DataContext, draft: Folder): Promise<Folder> {
  const otherFolders = context.getLibrary().folders.filter(({ id }) => id !== draft.id);
  const name = buildUniqueName(
    parseName(draft.name, MAX_FOLDER_NAME_LENGTH),
    otherFolders.map((folder) => folder.name),
    MAX_FOLDER_NAME_LENGTH,
  );
  const folder = { ...draft, name };
  await context.libraryRepository.writeFolder(folder);
  context.setLibrary({ folders: sortFolders([...otherFolders, folder]) });
  return folder;
}

export function createFolder(
  context: DataContext,
  name: string,
  color = getNextFolderColor(context.getLibrary().folders),
): Promise<Folder> {
  const now = Date.now();
  const id = context.idGenerator.generateId();
  return saveFolder(context, { id, name, color, createdAt: now, updatedAt: now });
}

export async function updateFolder(
  context: DataContext,
  folderId: string,
  changes: FolderChanges,
): Promise<void> {
  const folder = findFolder(context, folderId);
  if (!folder) {
    throw new Error(`folderId ${folderId} is not in the library`);
  }
  await saveFolder(context, { ...folder, ...changes, updatedAt: Date.now() });
}

export async function deleteFolder(context: DataContext, folderId: string): Promise<void> {
  const folder = findFolder(context, folderId);
  if (!folder) {
    return;
  }
  const { folders, items } = context.getLibrary();
  const folderItems = items.filter((item) => item.folderId === folderId);
  await context.libraryRepository.deleteItems(folderItems, [folder]);
  context.setLibrary({
    folders: folders.filter(({ id }) => id !== folderId),
    items: items.filter((item) => item.folderId !== folderId),
  });
}
