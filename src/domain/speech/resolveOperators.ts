import { splitIntoRuns } from '../recognition/rows';

const AMBIGUOUS_SYMBOL = /-+>|=>|[<>]=|[xX*·:/–—-]/g;
const TYPED_SYMBOLS: Partial<Record<string, string>> = { '<=': '≤', '>=': '≥' };
/** Shorter runs of letters can be variables or units. */
const PROSE_WORD = /\p{L}{3}/u;
const UNAMBIGUOUS_OPERATOR = /[=≈<>≤≥+×÷]/;
/** A number, a blank, a quantity such as "3 cm", or a variable. */
const OPERAND_END = /(?:[\p{N})_%°π]|\d ?[a-z]{1,2}|(?:^|[^\p{L}])[a-z]) ?$/u;
const NUMBER_START = /^ ?[\p{N}(_√π$£€]/u;
const VARIABLE_START = /^ ?[a-z](?!\p{L})/u;
/** An x with no operand on one of its sides, as in "5x - 3" or "(x + 1)". */
const VARIABLE_X = /(?:^|[(=+−–-]) ?x(?!\p{L})|\dx ?(?:$|[)=+−–²³-])/u;
/** The numbers after these words are a range or a label, as in "pages 12 - 15" and "Unit 3 - 2D shapes". */
const NUMBERED_NOUN_END =
  /\b(?:pp?\.|(?:page|question|problem|exercise|line|chapter|unit|lesson|step|week|grade|year|age)s?) \d+ ?$/i;
const LETTERED_NOUN_END = /\b(?:option|part|answer|choice) [a-h] ?$/i;
const YEAR_PAIR = /\b(1\d{3}|20\d\d) - (1\d{3}|20\d\d)\b/;
const TIME_PAIR = /:\d\d(?: ?[ap]m)? - \d\d?:/;
const DATE_BLANK_PAIR = /_ - _/;
/** The patterns above span at most this many words on either side of a symbol. */
const CONTEXT_WORD_COUNT = 2;

/** The properties of a run of numbers, variables and symbols that no prose word interrupts. */
interface Expression {
  isFormula: boolean;
  hasVariableX: boolean;
}

interface SymbolContext extends Expression {
  before: string;
  after: string;
}

/** Returns the expression that each of `words` is in. */
function findExpressions(words: string[]): Expression[] {
  return splitIntoRuns(
    words,
    (previous, next) => PROSE_WORD.test(previous) || PROSE_WORD.test(next) || /[,;]$/.test(previous),
  ).flatMap((expressionWords) => {
    const text = expressionWords.join(' ');
    const hasVariableX = VARIABLE_X.test(text);
    const expression = { hasVariableX, isFormula: hasVariableX || UNAMBIGUOUS_OPERATOR.test(text) };
    return expressionWords.map(() => expression);
  });
}

function isSpaced({ before, after }: SymbolContext): boolean {
  return before.endsWith(' ') && after.startsWith(' ');
}

function isBetweenOperands({ before, after }: SymbolContext): boolean {
  return OPERAND_END.test(before) && NUMBER_START.test(after);
}

function isDateOrPeriod(text: string): boolean {
  const years = YEAR_PAIR.exec(text);
  return years ? Number(years[1]) < Number(years[2]) : TIME_PAIR.test(text) || DATE_BLANK_PAIR.test(text);
}

function isMinusSign(context: SymbolContext): boolean {
  const { before, after, isFormula } = context;
  if (NUMBERED_NOUN_END.test(before) || LETTERED_NOUN_END.test(before)) {
    return false;
  }
  if (isFormula) {
    const isBullet = after.startsWith(' ') && !OPERAND_END.test(before);
    return !isBullet && (NUMBER_START.test(after) || VARIABLE_START.test(after));
  }
  return isSpaced(context) && isBetweenOperands(context) && !isDateOrPeriod(`${before}-${after}`);
}

function resolveSymbol(symbol: string, context: SymbolContext): string {
  if (symbol.length > 1) {
    return TYPED_SYMBOLS[symbol] ?? '→';
  }
  if ('-–—'.includes(symbol)) {
    return isMinusSign(context) ? '−' : symbol;
  }
  if (!isBetweenOperands(context)) {
    return symbol;
  }
  if (':/'.includes(symbol)) {
    // "3/4" and "9:30" are left to the voice.
    return context.isFormula && isSpaced(context) ? '÷' : symbol;
  }
  return symbol === 'x' && context.hasVariableX && !isSpaced(context) ? symbol : '×';
}

/** Replaces each character of `words` that stands for an operator, such as the x of "3 x 4" with ×. */
export function resolveOperators(words: string[]): string[] {
  const expressions = findExpressions(words);
  return words.map((word, index) =>
    word.replace(AMBIGUOUS_SYMBOL, (symbol, offset: number) => {
      const previousWords = words.slice(Math.max(0, index - CONTEXT_WORD_COUNT), index);
      const nextWords = words.slice(index + 1, index + 1 + CONTEXT_WORD_COUNT);
      return resolveSymbol(symbol, {
        ...expressions[index],
        before: [...previousWords, word.slice(0, offset)].join(' '),
        after: [word.slice(offset + symbol.length), ...nextWords].join(' '),
      });
    }),
  );
}
