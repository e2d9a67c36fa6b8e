import { EMPTY_CONTENT, type WorksheetContent } from '../../domain/content/types';
import { buildSearchText } from '../../domain/search/buildSearchText';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { ignoreError } from '../ignoreError';
import { buildKey } from '../keys';
import { createRecordTable } from '../recordTable';
import { searchTextSchema } from '../schemas';
import { serializeValue } from '../storedValue';
import { parseContent, serializeContent } from './contentFormat';

export interface ContentRepository {
  /** Returns empty content when nothing is stored. Rejects when the stored value is unreadable. */
  readContent(worksheetId: string): Promise<WorksheetContent>;
  /** `content` must derive from a successful `readContent`, unless the worksheet is new. */
  writeContent(worksheetId: string, content: WorksheetContent): Promise<void>;
  /** Leaves out a worksheet whose search text is missing or unreadable. */
  readSearchTexts(worksheetIds: string[]): Promise<Map<string, string>>;
  /** Rebuilds the search text from `content`. Resolves with whether it changed. */
  updateSearchText(worksheetId: string, content: WorksheetContent): Promise<boolean>;
}

const EMPTY_SEARCH_TEXT_JSON = serializeValue(searchTextSchema, { text: '' });

export function createContentRepository(keyValueStorage: KeyValueStorage): ContentRepository {
  const searchTexts = createRecordTable(keyValueStorage, 'searchText', searchTextSchema);

  async function updateSearchText(worksheetId: string, content: WorksheetContent): Promise<boolean> {
    const key = buildKey('searchText', worksheetId);
    const json = serializeValue(searchTextSchema, { text: buildSearchText(content) });
    const storedJson = await keyValueStorage.getItem(key).catch(ignoreError);
    const hasChanged = json !== (storedJson ?? EMPTY_SEARCH_TEXT_JSON);
    if (hasChanged) {
      await keyValueStorage.setItem(key, json);
    }
    return hasChanged;
  }

  return {
    updateSearchText,

    async readContent(worksheetId) {
      const json = await keyValueStorage.getItem(buildKey('content', worksheetId));
      return json === null ? EMPTY_CONTENT : parseContent(worksheetId, json);
    },

    async writeContent(worksheetId, content) {
      await keyValueStorage.setItem(buildKey('content', worksheetId), serializeContent(content));
      await updateSearchText(worksheetId, content);
    },

    async readSearchTexts(worksheetIds) {
      const { records } = await searchTexts.readRecords(worksheetIds);
      return new Map(records.map(({ id, text }) => [id, text]));
    },
  };
}
