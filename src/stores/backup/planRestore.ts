import type { WorksheetContent } from '../../domain/content/types';
import { containsAllAnswers } from '../../domain/library/containsAllAnswers';
import type { LibraryItem, Worksheet, WorksheetRecord } from '../../domain/library/types';
import type { ArchivedItem, ProgressListener } from '../../persistence/backup/archiveFormat';
import type { Archive } from '../../persistence/backup/openArchive';
import { ignoreError } from '../../persistence/ignoreError';
import { hasPageFile } from '../../persistence/pageFiles';
import type { DataContext } from '../library/dataContext';

interface RestorePlan {
  itemsToRestore: ArchivedItem[];
  /** Versions in the library that hold nothing that `itemsToRestore` lacks. */
  replacedItems: LibraryItem[];
  /** The number of restored items whose version in the library stays, because it has other answers. */
  conflictCount: number;
}

interface Identity {
  id: string;
  originId?: string;
}

function listIds({ id, originId }: Identity): string[] {
  return originId === undefined ? [id] : [id, originId];
}

/** A restored record gets a new id, so two versions of one record can share their `originId` only. */
export function hasSameOrigin(first: Identity, second: Identity): boolean {
  return listIds(first).some((id) => listIds(second).includes(id));
}

function indexItemsByPageId(items: LibraryItem[]): Map<string, LibraryItem[]> {
  const itemsByPageId = new Map<string, LibraryItem[]>();
  for (const item of items) {
    for (const id of item.pages.flatMap(listIds)) {
      itemsByPageId.set(id, [...(itemsByPageId.get(id) ?? []), item]);
    }
  }
  return itemsByPageId;
}

/** Resolves with undefined when a second attempt fails too, so that one transient error adds no duplicate. */
function readLibraryContent(
  context: DataContext,
  worksheetId: string,
): Promise<WorksheetContent | undefined> {
  return context
    .readContent(worksheetId)
    .catch(() => context.readContent(worksheetId))
    .catch(ignoreError);
}

type PagePredicate = (page: Worksheet, archivedPage: WorksheetRecord | undefined) => Promise<boolean>;

/** Returns the `versions` whose pages all satisfy `predicate`. Checks one page at a time. */
async function filterVersions(
  versions: LibraryItem[],
  archivedItem: ArchivedItem,
  predicate: PagePredicate,
): Promise<LibraryItem[]> {
  const matchingVersions: LibraryItem[] = [];
  for (const version of versions) {
    let isMatch = true;
    for (const page of version.pages) {
      const archivedPage = archivedItem.pages.find((candidate) => hasSameOrigin(candidate, page));
      isMatch &&= await predicate(page, archivedPage);
    }
    if (isMatch) {
      matchingVersions.push(version);
    }
  }
  return matchingVersions;
}

/** An archived item is restored unless the library has an intact version that supersedes it. */
export async function planRestore(
  context: DataContext,
  archive: Archive,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const { fileStorage } = context;

  const isPageIntact: PagePredicate = async (page, archivedPage) =>
    !archivedPage ||
    // A page that was recovered from its image has a new `createdAt`, and has lost its answers.
    (page.createdAt === archivedPage.createdAt &&
      (!archive.hasImage('pages', archivedPage.id) || (await hasPageFile(fileStorage, 'pages', page.id))) &&
      (await readLibraryContent(context, page.id)) !== undefined);

  // An original does not descend from its restored copy, so a later `updatedAt` does not imply its answers.
  const hasAnswersOfCopy: PagePredicate = async (page, archivedPage) => {
    if (archivedPage?.originId !== page.id) {
      return true;
    }
    const content = await readLibraryContent(context, page.id);
    return (
      content !== undefined &&
      containsAllAnswers(content, await archive.readContent(archivedPage.id, page.id))
    );
  };

  const isPageRedundant: PagePredicate = async (page, archivedPage) => {
    if (!archivedPage || !archive.hasImage('pages', archivedPage.id)) {
      return false;
    }
    const content = await readLibraryContent(context, page.id);
    return (
      content !== undefined &&
      containsAllAnswers(await archive.readContent(archivedPage.id, page.id), content)
    );
  };

  const itemsByPageId = indexItemsByPageId(context.getLibrary().items);
  const archivedItems = archive.manifest.items;
  const itemsToRestore: ArchivedItem[] = [];
  const replacedItems = new Set<LibraryItem>();
  let conflictCount = 0;

  for (const [itemIndex, archivedItem] of archivedItems.entries()) {
    onProgress(itemIndex, archivedItems.length);
    const pageIds = archivedItem.pages.flatMap(listIds);
    const versions = [...new Set(pageIds.flatMap((id) => itemsByPageId.get(id) ?? []))];
    const archivedUpdateTime = Math.max(...archivedItem.pages.map((page) => page.updatedAt));
    const currentVersions = versions.filter((version) => version.updatedAt >= archivedUpdateTime);
    const intactVersions = await filterVersions(currentVersions, archivedItem, isPageIntact);
    const supersedingVersions = await filterVersions(intactVersions, archivedItem, hasAnswersOfCopy);
    if (supersedingVersions.length === 0) {
      const outdatedVersions = versions.filter((version) => !intactVersions.includes(version));
      const redundantVersions = await filterVersions(outdatedVersions, archivedItem, isPageRedundant);
      itemsToRestore.push(archivedItem);
      redundantVersions.forEach((version) => replacedItems.add(version));
      conflictCount += redundantVersions.length < versions.length ? 1 : 0;
    }
  }
  return { itemsToRestore, replacedItems: [...replacedItems], conflictCount };
}
