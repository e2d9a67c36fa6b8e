import type { WorksheetContent } from '../content/types';
import type { AnswerProgress } from '../library/types';
import { getFieldGroups, isGroupAnswered } from './fieldGroups';

/** Counts field groups: ruled lines are one answer, and one tick answers a multiple-choice question. */
export function computeAnswerProgress(content: WorksheetContent): AnswerProgress {
  const groups = getFieldGroups(content);
  const answeredGroups = groups.filter((group) => isGroupAnswered(group, content.textBoxes));
  return { answeredCount: answeredGroups.length, totalCount: groups.length };
}
