import { CATEGORY_CONTENT } from '@legal-rights/content/categories';
import { createLegislationIndex } from '@legal-rights/legislation/search';
import { afterAll, expect, it } from 'vitest';
import { ExtractiveAnswerEngine } from '../../dev/server/answers/ExtractiveAnswerEngine.ts';
import { createRequest, FINE_QUESTION } from '../../test/support/createAnswerIndex.ts';
import { createEvaluationContext } from '../evaluationContext.ts';

const context = await createEvaluationContext();
afterAll(() => context.embedder.close());
const engine = new ExtractiveAnswerEngine(context);
const starters = Object.entries(CATEGORY_CONTENT).flatMap(([category, content]) =>
  content.starters.map((starter) => ({ ...starter, category })),
);

it.each(starters)(
  'answers the starter $question from an expected provision',
  async ({ question, category, provisionIds }) => {
    const { citations } = await engine.generateAnswer(createRequest(question, { category }));
    expect(citations.map(({ actId, article }) => `${actId}:${article}`)).toContainEqual(
      expect.toBeOneOf(provisionIds),
    );
  },
);

it.each([
  ['the full index', () => context.index],
  ['no embedding model', () => createLegislationIndex(context.acts, context.content)],
  ['annotations only', () => createLegislationIndex([], context.content)],
])('opens the answer about a missed summons with the wartime fine, given %s', async (_title, createIndex) => {
  const { text, citations } = await new ExtractiveAnswerEngine({ index: await createIndex() }).generateAnswer(
    createRequest(FINE_QUESTION),
  );
  expect(text).toMatch(/^[^.]*17 000–25 500 грн/);
  expect(text).toContain('50% від штрафу 17 000 грн – це 8 500 грн');
  expect(text).not.toContain('5 100');
  expect(citations[0].article).toBe('210-1');
});

it('gives a qualifying threshold by its formula and the sum of a named year', async () => {
  const { text } = await engine.generateAnswer(createRequest('Що каже ст. 51 КУпАП?'));
  expect(text).toMatch(/половина прожиткового мінімуму.*2026 року це 1 664 грн/);
  expect(text).not.toMatch(/(?<![\d ] ?)34 грн/);
});
