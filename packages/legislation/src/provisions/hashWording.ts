import { hash } from 'node:crypto';
import { replaceLatinHomoglyphs } from '@legal-rights/content/text';

const HASH_LENGTH = 12;

/** Digests letters, digits, `%` and commas between digits, so that `1,5` and `15` stay distinct. */
export function hashWording(texts: readonly string[]): string {
  const wording = replaceLatinHomoglyphs(texts.join(''))
    .toLowerCase()
    .replace(/[^a-zа-яіїєґ\d%,]+/g, '')
    .replace(/(?<!\d),|,(?!\d)/g, '');
  return hash('sha256', wording).slice(0, HASH_LENGTH);
}
