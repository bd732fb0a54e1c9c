import { CHECKLIST_TERMS } from '@legal-rights/content/checklists';
import { extractFigures, type Figure, type Unit } from '@legal-rights/legislation/figures';
import { extractWords, foldLetters } from '@legal-rights/content/text';

/** Text prepared for matching. */
export interface Passage {
  text: string;
  /** Folded words, each preceded by a space, and a final space. */
  words: string;
  figures: Figure[];
}

type Condition = (passage: Passage) => boolean;

const PATTERN_TOKEN = /@\w+|\.{2,3}|=?[\p{L}\d’]+|\S/gu;
const COMPARISON = /^(\w+)([<>])([\d.]+)$/;
/** As prefixes, these would match unrelated words. */
const WHOLE_WORD = /^(?:=.*|.{1,2}|без|від|для|над|під|при|про|\d+)$/;
const OPERATORS: Partial<Record<string, string>> = {
  '(': '(?:',
  ')': ')',
  '|': '|',
  '^': '^',
  $: ' $',
  '#': ' \\d+',
  '..': '(?: \\S+){0,3}?',
  '...': '(?: \\S+){0,10}?',
};
const UNIT_FACTORS: Partial<Record<string, Partial<Record<Unit, number>>>> = {
  days: { hour: 1 / 24, day: 1, working_day: 1.4, week: 7, month: 30, year: 365 },
  hours: { hour: 1 },
  percent: { percent: 1 },
  hryvnias: { hryvnia: 1 },
};

const conditionsByPattern = new Map<string, Condition[]>();

export function createPassage(text: string): Passage {
  return {
    text,
    words: ` ${extractWords(text.replaceAll('%', ' відсотків ')).join(' ')} `,
    figures: extractFigures(text),
  };
}

function compileToken(token: string): string {
  const term = token.startsWith('@') && CHECKLIST_TERMS[token.slice(1)];
  if (term) return `(?:${compileExpression(term)})`;
  if (/^[=\p{L}\d]/u.test(token))
    return ` ${foldLetters(token.replace('=', ''))}${WHOLE_WORD.test(token) ? '(?= )' : '\\S*'}`;
  const operator = OPERATORS[token];
  if (!operator) throw new SyntaxError(`pattern has the unknown token ${token}`);
  return operator;
}

function compileExpression(expression: string): string {
  return (expression.match(PATTERN_TOKEN) ?? []).map(compileToken).join('');
}

function compileCondition(source: string): Condition {
  if (source.startsWith('!')) {
    const condition = compileCondition(source.slice(1));
    return (passage) => !condition(passage);
  }
  const [, quantity = '', operator, limit] = COMPARISON.exec(source) ?? [];
  const factors = UNIT_FACTORS[quantity];
  if (factors) {
    const sign = operator === '>' ? 1 : -1;
    return ({ figures }) =>
      figures.some(
        ({ value, unit }) => unit && factors[unit] && sign * (value * factors[unit] - Number(limit)) > 0,
      );
  }
  const expression = new RegExp(compileExpression(source));
  return ({ words }) => expression.test(words);
}

/** `pattern` comes from a checklist, never from a user. docs/documents.md describes its syntax. */
export function matchesPattern(passage: Passage, pattern: string): boolean {
  const conditions = conditionsByPattern.get(pattern) ?? pattern.split(' & ').map(compileCondition);
  conditionsByPattern.set(pattern, conditions);
  return conditions.every((condition) => condition(passage));
}
