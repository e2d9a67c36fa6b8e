import { computeAnswerProgress } from '../../domain/answers/computeAnswerProgress';
import type { WorksheetContent } from '../../domain/content/types';
import type { Worksheet } from '../../domain/library/types';
import { measureContent } from './contentFormat';

/** Returns the fields that a Worksheet copies from its content. */
export function summarizeContent(
  content: WorksheetContent,
): Pick<Worksheet, 'answerProgress' | 'contentByteCount'> {
  return { answerProgress: computeAnswerProgress(content), contentByteCount: measureContent(content) };
}
