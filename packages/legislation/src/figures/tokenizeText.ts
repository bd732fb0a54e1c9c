import { replaceLatinHomoglyphs } from '@legal-rights/content/text';

export interface Token {
  /** Lower-case, without apostrophes or the spaces that group digits. Every dash is `-`. */
  word: string;
  start: number;
  end: number;
}

const TOKEN = new RegExp(
  [
    String.raw`\d{1,2}\.\d{2}\.\d{4}(?!\d)`,
    String.raw`\d{1,2}:\d{2}(?!\d)`,
    String.raw`\d{1,2}/\d{1,3}(?!\d)`,
    String.raw`[1-9]\d{0,2}(?:[ \u00a0\u202f\u2009]\d{3}(?!\d)){1,3}(?:[.,]\d+)?`,
    String.raw`\d+(?:[.,]\d+)?`,
    String.raw`\p{L}+(?:['’‘\x60]\p{L}+)*`,
    String.raw`\S|\n`,
  ].join('|'),
  'gu',
);

function normalizeWord(word: string): string {
  // In capitals this is a service station, not one hundred.
  if (word === 'СТО') return word;
  return replaceLatinHomoglyphs(word)
    .toLowerCase()
    .replace(/['’‘ʼ`\s]/g, '')
    .replace(/\p{Pd}/u, '-');
}

export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), (match) => ({
    word: normalizeWord(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}
