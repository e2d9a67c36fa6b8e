import { useEffect } from 'react';

import { useCurrentItem, useCurrentWorksheet } from '../../../hooks/useCurrentPage';
import { useServices } from '../../../hooks/useDependencies';
import { useHasTypedText, useTextEditing } from '../text/useTextEditing';

const NO_BREAK_SPACE = '\u00A0';

interface AnswerNavigation {
  /** "Blank 5 of 8", which wraps only after its first word. */
  positionLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  isAnswered: boolean;
}

/** Describes the selection for the answer bar, and announces each move to a screen reader. */
export function useAnswerNavigation(): AnswerNavigation {
  const { notifier } = useServices();
  const { pages } = useCurrentItem();
  const pageIndex = pages.indexOf(useCurrentWorksheet());
  const position = useTextEditing((state) => state.position);
  const group = useTextEditing((state) => state.group);
  const hasTypedText = useHasTypedText();
  const positionLabel = `${group ? 'Blank' : 'Text'} ${[position?.ordinal, 'of', position?.count].join(NO_BREAK_SPACE)}`;

  useEffect(() => {
    notifier.announceText(positionLabel);
  }, [notifier, positionLabel]);

  return {
    positionLabel,
    hasPrevious: position?.previousTarget !== undefined || pageIndex > 0,
    hasNext: position?.nextTarget !== undefined || pageIndex < pages.length - 1,
    isAnswered: hasTypedText || (group?.fields.some((field) => field.isChecked) ?? false),
  };
}
