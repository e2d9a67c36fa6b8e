import type { TextBlock } from '../../../src/domain/content/types';
import type { ItemSnapshot, LibrarySnapshot, PageSnapshot } from '../../support/storage/librarySnapshot';
import { launchSession, type Session } from '../../support/storage/testDevice';

/** The arguments of a command. Titles are unique, so a title identifies an item in the model and in the app. */
export interface Target {
  title: string;
  pageIndex: number;
  folderName: string | null;
  /** Text that no earlier command has used. */
  label: string;
}

interface Command {
  needsItem?: boolean;
  runInApp(session: Session, target: Target): Promise<unknown>;
  /** Mutates `model` to the expected state. */
  applyToModel(model: LibrarySnapshot, target: Target, item: ItemSnapshot): unknown;
}

const ARCHIVED_FOLDER_NAME = 'Archived folder';
const ARCHIVED_IMAGE_LABELS = [['archived 1'], ['archived 2', 'archived 3']];

let archive: Uint8Array;

/** Creates the backup of another device that the `restore` command uses. */
export async function prepareArchive() {
  const session = await launchSession();
  const folder = await session.getLibrary().createFolder(ARCHIVED_FOLDER_NAME);
  for (const imageLabels of ARCHIVED_IMAGE_LABELS) {
    const item = await session.createItem(imageLabels[0], imageLabels, folder.id);
    for (const page of item.pages) {
      await session.saveAnswer(page.id, 'archived answer');
      // The model has no dates, so the archive must be no newer than any version in the library.
      await session.getLibrary().updateWorksheet(page.id, { updatedAt: page.createdAt });
    }
  }
  archive = await session.createArchive();
}

function buildPage(imageLabel: string, answers: string[] = []): PageSnapshot {
  return { imageLabel, answers, recognizedText: '' };
}

function findItem(session: Session, { title }: Target) {
  return session.getLibrary().items.find((item) => item.title === title)!;
}

function findPageId(session: Session, target: Target) {
  return findItem(session, target).pages[target.pageIndex].id;
}

function findFolderId(session: Session, { folderName }: Target) {
  return session.getLibrary().folders.find((folder) => folder.name === folderName)?.id ?? null;
}

/** A duplicate has " (n)" in its title, which `rename` preserves. */
function isDuplicate(item: { title: string }) {
  return item.title.includes('(');
}

function buildRenamedTitle(target: Target) {
  return isDuplicate(target) ? `${target.label} (2)` : target.label;
}

const COMMANDS = {
  createFolder: {
    runInApp: (session, { label }) => session.getLibrary().createFolder(label),
    applyToModel: (model, { label }) => model.folderNames.push(label),
  },
  deleteFolder: {
    runInApp: (session, target) => session.getLibrary().deleteFolder(findFolderId(session, target) ?? 'none'),
    applyToModel(model, { folderName }) {
      model.folderNames = model.folderNames.filter((name) => name !== folderName);
      model.items = model.items.filter((item) => folderName === null || item.folderName !== folderName);
    },
  },
  createWorksheet: {
    runInApp: (session, target) =>
      session.createItem(target.label, [target.label], findFolderId(session, target)),
    applyToModel: (model, { label, folderName }) =>
      model.items.push({ title: label, folderName, pages: [buildPage(label)] }),
  },
  createGroup: {
    runInApp: (session, target) =>
      session.createItem(
        target.label,
        [`${target.label} a`, `${target.label} b`],
        findFolderId(session, target),
      ),
    applyToModel: (model, { label, folderName }) =>
      model.items.push({
        title: label,
        folderName,
        pages: [buildPage(`${label} a`), buildPage(`${label} b`)],
      }),
  },
  edit: {
    needsItem: true,
    runInApp: (session, target) => session.saveAnswer(findPageId(session, target), target.label),
    applyToModel: (_model, { pageIndex, label }, item) => item.pages[pageIndex].answers.push(label),
  },
  recognize: {
    needsItem: true,
    async runInApp(session, target) {
      const worksheetId = findPageId(session, target);
      const rect = { x: 0, y: 0, w: 100, h: 20 };
      const block: TextBlock = {
        id: 'block-0',
        worksheetId,
        kind: 'paragraph',
        parentId: null,
        text: target.label,
        order: 0,
        ...rect,
      };
      await session
        .getContents()
        .updateContent(worksheetId, (content) => ({ ...content, textBlocks: [block] }));
      await session.getLibrary().updateWorksheet(worksheetId, { ocrStatus: 'done' });
    },
    applyToModel: (_model, { pageIndex, label }, item) => (item.pages[pageIndex].recognizedText = label),
  },
  rename: {
    needsItem: true,
    runInApp: (session, target) =>
      session.getLibrary().renameItem(findItem(session, target).id, buildRenamedTitle(target)),
    applyToModel: (_model, target, item) => (item.title = buildRenamedTitle(target)),
  },
  move: {
    needsItem: true,
    runInApp: (session, target) =>
      session.getLibrary().moveItem(findItem(session, target).id, findFolderId(session, target)),
    applyToModel: (_model, { folderName }, item) => (item.folderName = folderName),
  },
  duplicate: {
    needsItem: true,
    runInApp: (session, target) =>
      session.getLibrary().duplicateItem(findItem(session, target).id, { includeAnswers: true }),
    applyToModel(model, _target, item) {
      let copyNumber = 2;
      while (model.items.some(({ title }) => title === `${item.title} (${copyNumber})`)) {
        copyNumber += 1;
      }
      model.items.push({ ...item, title: `${item.title} (${copyNumber})` });
    },
  },
  deleteWorksheet: {
    needsItem: true,
    runInApp: (session, target) => session.getLibrary().deleteItem(findItem(session, target).id),
    applyToModel: (model, _target, item) => model.items.splice(model.items.indexOf(item), 1),
  },
  appendPages: {
    needsItem: true,
    runInApp: (session, target) =>
      session
        .getLibrary()
        .appendPages(
          findItem(session, target).id,
          [`${target.label} a`, `${target.label} b`].map(session.stagePage),
        ),
    applyToModel: (_model, { label }, item) =>
      item.pages.push(buildPage(`${label} a`), buildPage(`${label} b`)),
  },
  movePageToEnd: {
    needsItem: true,
    runInApp(session, target) {
      const item = findItem(session, target);
      return session.getLibrary().movePage(item.id, findPageId(session, target), item.pages.length - 1);
    },
    applyToModel: (_model, { pageIndex }, item) => item.pages.push(...item.pages.splice(pageIndex, 1)),
  },
  deletePage: {
    needsItem: true,
    runInApp: (session, target) =>
      session.getLibrary().deletePage(findItem(session, target).id, findPageId(session, target)),
    applyToModel(model, { pageIndex }, item) {
      item.pages.splice(pageIndex, 1);
      model.items = model.items.filter(({ pages }) => pages.length > 0);
    },
  },
  restore: {
    async runInApp(session) {
      const result = await session.restoreArchive(archive);
      if (result.kind === 'error') {
        throw new Error(result.title);
      }
    },
    applyToModel(model) {
      model.folderNames = [...new Set([...model.folderNames, ARCHIVED_FOLDER_NAME])];
      const originalPages = model.items.filter((item) => !isDuplicate(item)).flatMap((item) => item.pages);
      for (const imageLabels of ARCHIVED_IMAGE_LABELS) {
        if (!originalPages.some((page) => imageLabels.includes(page.imageLabel!))) {
          const pages = imageLabels.map((imageLabel) => buildPage(imageLabel, ['archived answer']));
          model.items.push({ title: imageLabels[0], folderName: ARCHIVED_FOLDER_NAME, pages });
        }
      }
    },
  },
} satisfies Record<string, Command>;

export type CommandName = keyof typeof COMMANDS;
export const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

export function getCommand(commandName: CommandName): Command {
  return COMMANDS[commandName];
}
