import { useMemo } from 'react';

import { detectForeignLanguage } from '../../../domain/speech/detectLanguage';
import { getLanguageCode } from '../../../domain/speech/getLanguageCode';
import { findLanguage, findLanguageChoicePage, type Language } from '../../../domain/speech/languages';
import { useCurrentContent, useCurrentItem, useCurrentWorksheet } from '../../../hooks/useCurrentPage';
import { useServices, useStores } from '../../../hooks/useDependencies';
import { useSaveAction } from '../../../hooks/useSaveAction';

interface PageLanguage {
  /** The language other than the device's that the page is read in or appears to be in. */
  language: Language | undefined;
  /** Undefined until the user has answered the offer. */
  isAccepted: boolean | undefined;
  setIsAccepted(isAccepted: boolean): void;
}

export function usePageLanguage(): PageLanguage {
  const { localeProvider } = useServices();
  const { libraryStore } = useStores();
  const worksheet = useCurrentWorksheet();
  const { id, speechLanguage } = findLanguageChoicePage(useCurrentItem()) ?? worksheet;
  const textBlocks = useCurrentContent((content) => content.textBlocks);
  const deviceLanguageCode = getLanguageCode(localeProvider.getLocale().languageTag);
  const isAccepted = speechLanguage === undefined ? undefined : speechLanguage !== deviceLanguageCode;
  const language = useMemo(
    () => (isAccepted ? findLanguage(speechLanguage) : detectForeignLanguage(textBlocks, deviceLanguageCode)),
    [isAccepted, speechLanguage, textBlocks, deviceLanguageCode],
  );

  const { runAction: setIsAccepted } = useSaveAction((isNowAccepted: boolean) =>
    libraryStore
      .getState()
      .updateWorksheet(id, { speechLanguage: isNowAccepted ? language?.code : deviceLanguageCode }),
  );

  return { language, isAccepted, setIsAccepted };
}
