import type { AnswerField } from '../../src/domain/content/types';
import type { ImageRect } from '../../src/domain/geometry/types';
import type { RecognizedBlock } from '../../src/domain/recognition/types';
import lighthouseImage from './lighthouse.jpg';
import lighthouse from './lighthouse.json';
import plantQuizImage from './plant-quiz.jpg';
import plantQuiz from './plant-quiz.json';
import spanishNounsImage from './spanish-nouns.jpg';
import spanishNouns from './spanish-nouns.json';
import timesTablesImage from './times-tables.jpg';
import timesTables from './times-tables.json';
import waterCycleImage from './water-cycle.jpg';
import waterCycle from './water-cycle.json';

export type SampleName = 'water-cycle' | 'times-tables' | 'lighthouse' | 'spanish-nouns' | 'plant-quiz';

export interface SampleField extends ImageRect {
  kind: AnswerField['kind'];
  /** A model answer. For a checkbox, "x" when it should be ticked and otherwise "". */
  answer: string;
}

/** The output of `npm run generate:samples` for one HTML source in this directory. */
export interface SampleWorksheet {
  title: string;
  imageWidth: number;
  imageHeight: number;
  blocks: RecognizedBlock[];
  /** In reading order. */
  fields: SampleField[];
  imageModule: number;
}

// TypeScript widens `kind` to string when it imports JSON, hence the assertion.
export const SAMPLE_WORKSHEETS = {
  'water-cycle': { ...waterCycle, imageModule: waterCycleImage },
  'times-tables': { ...timesTables, imageModule: timesTablesImage },
  lighthouse: { ...lighthouse, imageModule: lighthouseImage },
  'spanish-nouns': { ...spanishNouns, imageModule: spanishNounsImage },
  'plant-quiz': { ...plantQuiz, imageModule: plantQuizImage },
} as Record<SampleName, SampleWorksheet>;
