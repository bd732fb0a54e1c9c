import { normalizeText } from './normalizeText.ts';

/** Lower-cases and merges the letters by which Ukrainian, Russian and surzhyk spellings differ. */
export function foldLetters(text: string): string {
  return text
    .toLowerCase()
    .replace(/[іїы]/g, 'и')
    .replace(/[єэё]/g, 'е')
    .replace(/ґ/g, 'г')
    .replace(/['’ьъ]/g, '');
}

export function splitWords(text: string): string[] {
  return text.match(/[a-zа-яіїєґё'’]+|\d+/gi) ?? [];
}

/** Folded words of text that has not been through `normalizeText`. */
export function extractWords(text: string): string[] {
  return splitWords(foldLetters(normalizeText(text)));
}

/** Character n-grams match across inflections, typing errors and the two languages without a stemmer. */
export function getCharacterGrams(word: string, gramLength: number): string[] {
  const paddedWord = ` ${foldLetters(word)} `;
  const gramCount = paddedWord.length - gramLength + 1;
  return Array.from({ length: gramCount }, (_gram, index) => paddedWord.slice(index, index + gramLength));
}
