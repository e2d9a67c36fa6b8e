import { buildTextBlocks } from '../../../src/domain/recognition/buildTextBlocks';
import { getParagraphs } from '../../../src/domain/recognition/paragraphs';
import {
  buildParagraphTokens,
  type RecognizedContent,
} from '../../../src/domain/speech/buildParagraphTokens';
import { buildSpeechText, findSpokenWordIds, tokenizeText } from '../../../src/domain/speech/buildSpeechText';
import { BLANK_REPORTS, buildPrintedPage } from '../../support/printedPage';

function buildFirstSpeechText(content: RecognizedContent, languageCode = 'en') {
  return buildSpeechText(buildParagraphTokens(getParagraphs(content.textBlocks)[0], content), languageCode);
}

/** Speaks `rows` from the recognised text alone, as when field detection has failed. */
function speakRows(...rows: string[]) {
  return buildFirstSpeechText({ ...buildPrintedPage(rows, 'underscores'), answerFields: [] }).text;
}

test('replaces line breaks with spaces', () => {
  expect(speakRows('The sun warms the lakes and', 'the seas.')).toBe('The sun warms the lakes and the seas.');
});

test.each([
  ['Water turns into ________.', 'Water turns into blank.'],
  ['Name:______ ______', 'Name: blank'],
  ['The capital is ............ today', 'The capital is blank today'],
  ['The capital is . . . . . . today', 'The capital is blank today'],
  ['The capital is ……… today', 'The capital is blank today'],
  ['Wait... what?', 'Wait... what?'],
])('speaks the blanks of "%s" as "%s"', (row, expectedText) => {
  expect(speakRows(row)).toBe(expectedText);
});

test.each(BLANK_REPORTS)('says "blank" once at a detected field that is reported as %s', (blankReport) => {
  const content = buildPrintedPage(['The __________ warms the water.'], blankReport);

  expect(buildFirstSpeechText(content).text).toBe('The blank warms the water.');
});

test('says no "blank" at a dismissed field', () => {
  const { textBlocks, answerFields } = buildPrintedPage(['Chapter one __________']);

  expect(
    buildFirstSpeechText({ textBlocks, answerFields: [{ ...answerFields[0], isDismissed: true }] }).text,
  ).toBe('Chapter one');
});

test.each([
  ['evap-', 'oration', 'evaporation'],
  ['for-', 'ward', 'forward'],
  ['well-', 'known', 'well-known'],
  ['24-', 'kg', '24-kg'],
  ['Anglo-', 'Saxon', 'Anglo-Saxon'],
  ['mother-in-', 'law', 'mother-in-law'],
  ['ice-cream or ice-', 'cream', 'ice-cream or ice-cream'],
])('joins "%s" at a line end and "%s" as "%s"', (lineEnd, lineStart, expectedText) => {
  expect(speakRows(`The next word for you is ${lineEnd}`, lineStart)).toBe(
    `The next word for you is ${expectedText}`,
  );
});

test('keeps a hyphen inside a line', () => {
  expect(speakRows('Draw a free-body diagram.')).toBe('Draw a free-body diagram.');
});

test.each([
  ['3 × 4 = ___', '3 times 4 equals blank'],
  ['3x4=___', '3 times 4 equals blank'],
  ['___ x 4 = 12', 'blank times 4 equals 12'],
  ['12 ÷ 3 + 1 = ...', '12 divided by 3 plus 1 equals blank'],
  ['9-5=___', '9 minus 5 equals blank'],
  ['12 : 4 = ___', '12 divided by 4 equals blank'],
  ['7 < 9', '7 is less than 9'],
  ['Work out 5 - 12.', 'Work out 5 minus 12.'],
  ['2000 - 1500', '2000 minus 1500'],
  ['x - 3 = 5', 'x minus 3 equals 5'],
  ['5-x=2', '5 minus x equals 2'],
  ['y = -2x + 1', 'y equals minus 2x plus 1'],
  ['3x(x+1) = 0', '3x(x plus 1) equals 0'],
  ['Simplify 5x - 3x ___', 'Simplify 5x minus 3x blank'],
  ['$5 - $2 = ___', '$5 minus $2 equals blank'],
  ['50% - 10% = ___', '50% minus 10% equals blank'],
  ['3 cm x 4 cm', '3 cm times 4 cm'],
  ['½ x ¼ = ___', '½ times ¼ equals blank'],
  ['x <= 3', 'x ≤ 3'],
])('speaks "%s" as arithmetic', (row, expectedText) => {
  expect(speakRows(row)).toBe(expectedText);
});

test.each([
  'Read pages 12-15 by 9:30.',
  'Mark the next box with an x.',
  'Eat 3/4 of it.',
  'Read pages 12 - 15.',
  'The war (1939 – 1945) ended.',
  'Lunch is 11:45 - 12:30.',
  'Unit 3 - 2 step equations',
  'Part A - 5 marks',
  'Option b - 2 cats',
  'Label the x-axis.',
])('does not speak "%s" as arithmetic', (row) => {
  expect(speakRows(row)).toBe(row);
});

test('keeps a range in a sentence that also has an equation', () => {
  expect(speakRows('In 1-5 use g = 10')).toBe('In 1-5 use g equals 10');
});

test('does not speak the blanks of a date as a subtraction', () => {
  expect(speakRows('Date: ___-___-___')).toBe('Date: blank - blank - blank');
});

test('does not speak an arrow as a comparison', () => {
  expect(speakRows('ice -> water')).toBe('ice → water');
});

test('speaks a stacked fraction within its line', () => {
  const words = [
    { text: 'Shade', x: 100, y: 114, w: 50, h: 20 },
    { text: '3', x: 160, y: 100, w: 10, h: 20 },
    { text: '4', x: 160, y: 128, w: 10, h: 20 },
    { text: 'red.', x: 180, y: 114, w: 40, h: 20 },
  ];
  const textBlocks = buildTextBlocks(
    'worksheet',
    words.map((word) => ({ ...word, lines: [{ ...word, words: [word] }] })),
  );

  expect(buildFirstSpeechText({ textBlocks, answerFields: [] }).text).toBe('Shade 3/4 red.');
});

test("speaks arithmetic in the voice's language", () => {
  expect(buildFirstSpeechText(buildPrintedPage(['3 × 4 = ___']), 'es').text).toBe(
    '3 por 4 es igual a espacio',
  );
});

test.each([
  ['Circle one: rain     ice     steam', 'Circle one: rain, ice, steam'],
  ['☐ yes ☐ no', 'yes, no'],
])('pauses between the options of "%s"', (row, expectedText) => {
  expect(buildFirstSpeechText(buildPrintedPage([row])).text).toBe(expectedText);
});

test('applies the same rules to typed text', () => {
  expect(buildSpeechText(tokenizeText('6 x blank = 12\nso ____ ____.'), 'en').text).toBe(
    '6 times blank equals 12 so blank.',
  );
});

test.each([
  [['12 ÷ 3 = 4'], 'by', ['÷']],
  [['12 ÷ 3 = 4'], '4', ['4']],
  [['The puddle dries by evap-', 'oration.'], 'evaporation', ['evap-', 'oration.']],
])(
  'maps a position in the speech text of %j at "%s" to the printed words',
  (rows, spokenWord, expectedTexts) => {
    const content = buildPrintedPage(rows);
    const speechText = buildFirstSpeechText(content);

    const wordIds = findSpokenWordIds(speechText, speechText.text.indexOf(spokenWord));

    expect(content.textBlocks.filter(({ id }) => wordIds.includes(id)).map(({ text }) => text)).toEqual(
      expectedTexts,
    );
  },
);
