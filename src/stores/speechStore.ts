import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_CONTENT, type WorksheetContent } from '../domain/content/types';
import { getParagraphs, type Paragraph } from '../domain/recognition/paragraphs';
import { buildParagraphTokens } from '../domain/speech/buildParagraphTokens';
import { buildSpeechText, findSpokenWordIds, tokenizeText } from '../domain/speech/buildSpeechText';
import { selectSpeechLanguage } from '../domain/speech/detectLanguage';
import { getLanguageCode } from '../domain/speech/getLanguageCode';
import { findLanguage, findLanguageChoicePage } from '../domain/speech/languages';
import type { SpeechSelection, TextToken } from '../domain/speech/types';
import type { LocaleProvider } from '../services/localeProvider';
import type { Notifier, ToastMessage } from '../services/notifier';
import type { SpeechSynthesizer } from '../services/speechSynthesizer';
import type { ContentStore } from './contentStore';
import type { EditorStore } from './editorStore';
import type { LibraryStore } from './libraryStore';
import type { SettingsStore } from './settingsStore';
import { createSpeechPlayer } from './speech/createSpeechPlayer';

export interface SpeechState {
  isSpeaking: boolean;
  /** What is playing or played last. Null after `speakText` and after a change of page or mode. */
  selection: SpeechSelection | null;
  /** The word blocks being spoken: two for a word split at a line end. */
  spokenWordIds: string[];
  speakSelection(selection: SpeechSelection): void;
  /** Speaks text that is not highlighted, in the current page's language when the Editor is open. */
  speakText(text: string): void;
  stopSpeech(): void;
}

export type SpeechStore = StoreApi<SpeechState>;

interface SpeechDependencies {
  speechSynthesizer: SpeechSynthesizer;
  localeProvider: LocaleProvider;
  notifier: Notifier;
  settingsStore: SettingsStore;
  libraryStore: LibraryStore;
  contentStore: ContentStore;
  editorStore: EditorStore;
}

const IDLE_STATE = { isSpeaking: false, spokenWordIds: [] };

/** Returns the paragraph that is being spoken as a whole. */
export function getPlayingParagraphId({ isSpeaking, selection }: SpeechState): string | undefined {
  return isSpeaking && !selection?.wordId ? selection?.paragraphId : undefined;
}

function describeSpeechFailure(result: 'missingVoice' | 'failed', languageCode: string): ToastMessage {
  const languageName = findLanguage(languageCode)?.name ?? 'your language';
  const detail =
    result === 'missingVoice'
      ? `Install a voice for ${languageName}: open your device's Settings, then Accessibility, then the speech options.`
      : 'Try again in a moment.';
  return { kind: 'error', title: "Can't read aloud", detail };
}

export function createSpeechStore(dependencies: SpeechDependencies): SpeechStore {
  const { localeProvider, notifier, settingsStore, libraryStore, contentStore, editorStore } = dependencies;
  const player = createSpeechPlayer(dependencies.speechSynthesizer);

  function getCurrentContent(): WorksheetContent {
    const { worksheetId } = editorStore.getState();
    return (worksheetId && contentStore.getState().openContents[worksheetId]) || EMPTY_CONTENT;
  }

  function getChosenLanguage(): string | undefined {
    const { itemId } = editorStore.getState();
    const item = libraryStore.getState().items.find(({ id }) => id === itemId);
    return item && findLanguageChoicePage(item)?.speechLanguage;
  }

  /** `contextText` decides the language: a single word is spoken in the language of its paragraph. */
  function speakTokens(tokens: TextToken[], contextText: string, selection: SpeechSelection | null): void {
    const { languageTag, regionCode } = localeProvider.getLocale();
    const languageCode = selectSpeechLanguage(contextText, getLanguageCode(languageTag), getChosenLanguage());
    const speechText = buildSpeechText(tokens, languageCode);
    if (speechText.text === '') {
      player.stopPlayback();
      store.setState({ ...IDLE_STATE, selection });
      return;
    }
    // A selected word is highlighted at once, because some engines send no boundary events.
    store.setState({
      isSpeaking: true,
      selection,
      spokenWordIds: selection?.wordId ? tokens[0].wordIds : [],
    });
    void player.playRequest({
      text: speechText.text,
      languageCode,
      regionCode,
      rate: settingsStore.getState().settings.speechRate,
      onBoundary: (characterIndex) =>
        store.setState({ spokenWordIds: findSpokenWordIds(speechText, characterIndex) }),
      onEnd(result) {
        store.setState(IDLE_STATE);
        if (result === 'missingVoice' || result === 'failed') {
          notifier.displayToast(describeSpeechFailure(result, languageCode));
        }
      },
    });
  }

  function buildSelectedTokens(paragraph: Paragraph, { wordId }: SpeechSelection): TextToken[] {
    const tokens = buildParagraphTokens(paragraph, getCurrentContent());
    return wordId ? tokens.filter(({ wordIds }) => wordIds.includes(wordId)) : tokens;
  }

  const store = createStore<SpeechState>((set) => ({
    ...IDLE_STATE,
    selection: null,

    speakSelection(selection) {
      const paragraph = getParagraphs(getCurrentContent().textBlocks).find(
        ({ id }) => id === selection.paragraphId,
      );
      if (paragraph) {
        speakTokens(buildSelectedTokens(paragraph, selection), paragraph.text, selection);
      }
    },

    speakText(text) {
      const tokens = tokenizeText(text);
      speakTokens(tokens, tokens.map((token) => token.text).join(' '), null);
    },

    stopSpeech() {
      player.stopPlayback();
      set(IDLE_STATE);
    },
  }));

  editorStore.subscribe((editor, previousEditor) => {
    if (editor.worksheetId !== previousEditor.worksheetId || editor.mode !== previousEditor.mode) {
      player.stopPlayback();
      store.setState({ ...IDLE_STATE, selection: null });
    }
  });

  return store;
}
