import { extractWords, foldLetters } from '../text/index.ts';

/** Source of a regular expression that matches whole words of `createWordSequence`, each with its trailing space. */
export type WordPattern = string;

/**
 * Takes comma-separated alternatives in ordinary spelling. Each is a regular expression in which `*` stands for
 * any ending. A space separates words.
 */
export function matchWords(alternatives: string): WordPattern {
  const sources = foldLetters(alternatives)
    .split(',')
    .map((alternative) => alternative.trim().replaceAll('*', '[а-я]*'));
  return `(?:(?:${sources.join('|')}) )`;
}

export function matchAny(...patterns: WordPattern[]): WordPattern {
  return `(?:${patterns.join('|')})`;
}

const CLAUSE_BOUNDARY = matchWords('[.], а, але, но, бо, чи, що, что, шо, як, как, куд[иа], коли, когда');

/** `second` follows `first` in one clause, with at most three words between them and no `barrier`. */
export function matchSequence(first: WordPattern, second: WordPattern, barrier?: WordPattern): WordPattern {
  return `${first}(?:(?!${barrier ? matchAny(CLAUSE_BOUNDARY, barrier) : CLAUSE_BOUNDARY})\\S+ ){0,3}${second}`;
}

/** Like `matchSequence`, in either order. */
export function matchNear(first: WordPattern, second: WordPattern, barrier?: WordPattern): WordPattern {
  return matchAny(matchSequence(first, second, barrier), matchSequence(second, first, barrier));
}

// Compiled on first use, which keeps the work out of the app's launch.
const expressions = new Map<WordPattern, RegExp>();

function getExpression(pattern: WordPattern): RegExp {
  const expression = expressions.get(pattern) ?? new RegExp(`(?<= )${pattern}`, 'g');
  expressions.set(pattern, expression);
  return expression;
}

export function hasMatch(sequence: string, pattern: WordPattern): boolean {
  return sequence.search(getExpression(pattern)) >= 0;
}

export function removeMatches(sequence: string, pattern: WordPattern): string {
  return sequence.replace(getExpression(pattern), '. ');
}

/** Returns the folded words of `text`, each between spaces, with `.` for punctuation. */
export function createWordSequence(text: string): string {
  const clauses = text
    .toLowerCase()
    // Folding would merge «были» with «били», and «пытали» with «питали».
    .replace(/(?<![а-я])был/g, 'бул')
    .replace(/(?<![а-я])пыта(?=(ют|ет|ли|л|ть)(?![а-я]))/g, 'катува')
    .split(/[.,;:!?\n]/);
  return ` ${clauses.flatMap((clause) => [...extractWords(clause), '.']).join(' ')} `;
}
