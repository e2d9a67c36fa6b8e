import { BLANK_TEXT } from './types';

type SymbolNames = Partial<Record<string, string>>;

export const ENGLISH_BLANK_NAME = 'blank';

const SYMBOLS = [BLANK_TEXT, '+', '−', '×', '÷', '=', '≈', '<', '>'];

/** The names of SYMBOLS, in the same order, by ISO 639-1 code. */
const NAMES_BY_LANGUAGE: Partial<Record<string, string[]>> = {
  en: [
    ENGLISH_BLANK_NAME,
    'plus',
    'minus',
    'times',
    'divided by',
    'equals',
    'is about',
    'is less than',
    'is greater than',
  ],
  es: [
    'espacio',
    'más',
    'menos',
    'por',
    'entre',
    'es igual a',
    'es aproximadamente',
    'es menor que',
    'es mayor que',
  ],
  fr: [
    'blanc',
    'plus',
    'moins',
    'fois',
    'divisé par',
    'égale',
    'vaut environ',
    'est inférieur à',
    'est supérieur à',
  ],
  de: ['Lücke', 'plus', 'minus', 'mal', 'geteilt durch', 'gleich', 'ungefähr', 'kleiner als', 'größer als'],
  it: ['spazio', 'più', 'meno', 'per', 'diviso', 'uguale', 'circa', 'minore di', 'maggiore di'],
  pt: ['espaço', 'mais', 'menos', 'vezes', 'dividido por', 'igual a', 'cerca de', 'menor que', 'maior que'],
  nl: ['puntjes', 'plus', 'min', 'keer', 'gedeeld door', 'is', 'is ongeveer', 'kleiner dan', 'groter dan'],
};

/** In a language without names, operators stay symbols, which the voice pronounces by its own rules. */
export function getSymbolNames(languageCode: string): SymbolNames {
  const names = NAMES_BY_LANGUAGE[languageCode] ?? [ENGLISH_BLANK_NAME];
  return Object.fromEntries(names.map((name, index) => [SYMBOLS[index], name]));
}
