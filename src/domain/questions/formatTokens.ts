import type { AnswerField } from '../content/types';
import { ENGLISH_BLANK_NAME } from '../speech/spokenSymbols';
import { BLANK_TEXT, type TextToken } from '../speech/types';

export function isCheckboxToken(token: TextToken | undefined): boolean {
  return token?.field?.kind === 'checkbox';
}

/** Joins `tokens` into one line. A blank becomes its field's answer, or "blank" when it has none. */
export function formatTokens(
  tokens: TextToken[],
  getAnswer?: (field: AnswerField) => string | undefined,
): string {
  return tokens
    .filter((token) => !isCheckboxToken(token))
    .map(({ text, field }) =>
      text === BLANK_TEXT ? (field && getAnswer?.(field)?.trim()) || ENGLISH_BLANK_NAME : text,
    )
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(/ ([.,;?!]+)(?= |$)/g, '$1');
}
