import { normalizeText, replaceLatinHomoglyphs } from '@legal-rights/content/text';
import { MIN_WORD_CONFIDENCE, type RecognizedWord } from './textRecognizer.ts';

export const ILLEGIBLE_MARK = '[нерозбірливо]';
export const CELL_SEPARATOR = ' · ';

/** In heights of the row. */
const MIN_CELL_GAP = 4;
/** A table border, a blank of a form or a speck. */
const NOISE = /^(?:[|_\\[\]{}~=^<>`'‘"*&]|--)+$/;

/** `index` is the word's position in its line. A clause number is not a figure. */
export function isFigure({ text }: RecognizedWord, index: number): boolean {
  if (index === 0 && /^\d{1,2}\.(?:\d{1,2}[.,])*$/.test(text)) return false;
  const digitCount = text.replace(/^3[Ззаa]$|\D/g, '').length;
  return digitCount > 0 && digitCount >= text.replace(/грн|дн[а-яі]+|год|міс|ст|\P{L}/gu, '').length;
}

function transcribeWord(word: RecognizedWord, index: number): string {
  const { text, confidence } = word;
  if (confidence < MIN_WORD_CONFIDENCE && isFigure(word, index))
    return text.replace(/[^«("].*?(?=[»)",.;:]*$)/, ILLEGIBLE_MARK);
  if (index === 0 && /^З\.(?:\d+\.)*$/.test(text)) return text.replace('З', '3');
  // Short Ukrainian words such as «не», «на» and «за» can be read in Latin letters or with a 3.
  if (/^(?:[aioyc]|H[ae]|[Tt]a)$/.test(text)) return replaceLatinHomoglyphs(text.toUpperCase()).toLowerCase();
  return text
    .replace(/^3[Зз]$/, 'З')
    .replace(/^3[аa]$/, 'за')
    .replace(/(?<=\p{L})['’”"]+(?=[яюєї])/gu, '’');
}

/** Masks unreliable figures here, so that no later step, the chat model included, can state one as fact. */
export function transcribeRow(words: RecognizedWord[], rowHeight: number): string {
  const textWords = words.filter(({ text }) => !NOISE.test(text));
  const parts = textWords.map((word, index) => {
    const gap = word.left - (textWords[index - 1]?.right ?? word.left);
    return (gap > MIN_CELL_GAP * rowHeight ? CELL_SEPARATOR : ' ') + transcribeWord(word, index);
  });
  return normalizeText(parts.join(''));
}
