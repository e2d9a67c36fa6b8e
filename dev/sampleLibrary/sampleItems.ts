import type { SampleName } from '../samples/sampleWorksheets';
import type { SampleWork } from './buildSampleContent';

export interface SampleItem extends SampleWork {
  title: string;
  folderName: string | null;
  pageNames: SampleName[];
  ageMinutes: number;
}

const MINUTES_PER_DAY = 24 * 60;

export const SAMPLE_FOLDER_NAMES = ['English', 'Math', 'Science', 'Spanish'];

export const SAMPLE_ITEMS: SampleItem[] = [
  {
    title: 'The Water Cycle',
    folderName: 'Science',
    pageNames: ['water-cycle'],
    ageMinutes: 2,
    answeredFieldCount: 5,
    highlightedText: 'turns into vapour',
    circledText: 'ice',
  },
  {
    title: 'Times Tables',
    folderName: 'Math',
    pageNames: ['times-tables'],
    ageMinutes: 27,
    answeredFieldCount: 20,
  },
  {
    title: 'The Lighthouse Keeper',
    folderName: 'English',
    pageNames: ['lighthouse'],
    ageMinutes: 64,
    answeredFieldCount: 4,
  },
  {
    title: 'Spanish Nouns',
    folderName: 'Spanish',
    pageNames: ['spanish-nouns'],
    ageMinutes: 131,
    answeredFieldCount: 6,
  },
  {
    title: 'Plant Quiz',
    folderName: 'Science',
    pageNames: ['plant-quiz'],
    ageMinutes: MINUTES_PER_DAY,
    answeredFieldCount: 8,
  },
  {
    title: 'Weekly Homework',
    folderName: null,
    pageNames: ['lighthouse', 'times-tables', 'plant-quiz'],
    ageMinutes: MINUTES_PER_DAY + 45,
  },
  {
    title: 'Mixed Products',
    folderName: 'Math',
    pageNames: ['times-tables'],
    ageMinutes: MINUTES_PER_DAY + 110,
  },
  {
    title: 'Science Revision',
    folderName: 'Science',
    pageNames: ['water-cycle'],
    ageMinutes: 5 * MINUTES_PER_DAY,
  },
];

/** By value of the `library` URL parameter. */
export const REPEATED_ITEM_COUNTS = new Map<string | null, number>([
  ['medium', 200],
  ['large', 2000],
]);

/** Repeats the single-page sample items under numbered titles, ten to a day. */
export function buildRepeatedItems(itemCount: number): SampleItem[] {
  const templates = SAMPLE_ITEMS.filter((item) => item.pageNames.length === 1);
  return Array.from({ length: itemCount }, (_, index) => {
    const template = templates[index % templates.length];
    return {
      ...template,
      title: `${template.title} ${index + 1}`,
      ageMinutes: (index * MINUTES_PER_DAY) / 10,
    };
  });
}
