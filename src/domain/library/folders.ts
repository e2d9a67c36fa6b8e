import { FOLDER_COLOR_KEYS, type Folder, type FolderColorKey } from './types';

// Numeric collation puts "Unit 2" before "Unit 10".
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

export function sortFolders(folders: Folder[]): Folder[] {
  return [...folders].sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

/** Returns the first of the least used colours, so that new folders take the colours in turn. */
export function getNextFolderColor(folders: Folder[]): FolderColorKey {
  const usageCounts = FOLDER_COLOR_KEYS.map(
    (color) => folders.filter((folder) => folder.color === color).length,
  );
  return FOLDER_COLOR_KEYS[usageCounts.indexOf(Math.min(...usageCounts))];
}
