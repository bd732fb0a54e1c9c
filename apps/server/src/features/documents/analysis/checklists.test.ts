import { CHECKLISTS, checklistSchema } from '@legal-rights/content/checklists';
import { describe, expect, it } from 'vitest';
import clausesByType from '../../../../../../test/fixtures/documents/clauses.json' with { type: 'json' };
import { findRiskyClauses, listRisks } from './findRiskyClauses.ts';
import { createPassage, matchesPattern } from './matchesPattern.ts';
import { parseDocument } from './parseDocument.ts';

function collectValues(value, keyPattern) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) =>
    keyPattern.test(key) ? child : collectValues(child, keyPattern),
  );
}

it.each([
  ['не поверта', 'Застава НЕ повертається', true],
  ['не поверта', 'Невикористане повертається', false],
  ['без .. згод', 'без його письмової згоди', true],
  ['без .. згод', 'без меблів, які завезуть за згодою', false],
  ['@landlord & !суд', 'Орендодавець іде до суду', false],
  ['випробув & days>93', 'випробування — 6 (шість) місяців', true],
  ['пеня & percent>1', 'пеня 0,5 %', false],
])('matches "%s" against "%s": %s', (pattern, text, isMatch) => {
  expect(matchesPattern(createPassage(text), pattern)).toBe(isMatch);
});

it.each(Object.entries(CHECKLISTS))(
  '%s has a valid schema, patterns and sources',
  (documentType, checklist) => {
    expect(checklistSchema.validateSync(checklist, { strict: true }).documentType).toBe(documentType);
    for (const pattern of collectValues(checklist, /pattern|when/i)) {
      expect(() => matchesPattern(createPassage(''), pattern), pattern).not.toThrow();
    }
    expect(new Set(Object.keys(checklist.sources))).toEqual(
      new Set(collectValues(checklist, /provisionIds/)),
    );
  },
);

describe.each(Object.entries(clausesByType))(
  'clauses of %s',
  (documentType, { harmless, ...textsByRiskId }) => {
    const checklist = CHECKLISTS[documentType];
    const checkClause = (text) => findRiskyClauses(parseDocument([{ text, pageNumber: 1 }]), checklist);

    it.each(Object.entries(textsByRiskId))('explains %s', (riskId, texts) => {
      const { explanation } = listRisks(checklist).find(({ id }) => id === riskId);
      for (const text of texts) expect(checkClause(text)[0]?.explanation, text).toContain(explanation);
    });

    it('flags no harmless clause', () => {
      expect(harmless.flatMap(checkClause)).toEqual([]);
    });
  },
);
