import { CATEGORY_CONTENT } from '@legal-rights/content/categories';
import { findUnsupportedFigures } from '@legal-rights/legislation/figures';
import { createLegislationIndex } from '@legal-rights/legislation/search';
import { afterAll, expect, it } from 'vitest';
import { createPassage, getSourceTexts } from '../../apps/server/src/features/answers/passages/passage.ts';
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

it('shows no other offence beside a speeding fine', async () => {
  const { text } = await engine.generateAnswer(createRequest('їхав 85 в місті, штраф 500 грн, так?'));
  expect(text).toMatch(/^[^.]*340 грн/);
  expect(text).not.toMatch(/ТЦК|ременями|воєнного стану/);
});

it('states a rule once when two acts have it', async () => {
  const { text } = await engine.generateAnswer(
    createRequest('компенсація за невикористану відпустку при звільненні'),
  );
  expect(text.match(/^(?:• )?При звільненні .*компенсацію за всі невикористані дні/gm)).toHaveLength(1);
});

it('gives guide steps with citations, except those whose law has changed', async () => {
  const request = createRequest('хазяйка не віддає заставу за квартиру, що робити?');
  const { text, guideIds } = await engine.generateAnswer(request);
  expect(guideIds[0]).toBe('rental-deposit');
  expect(text).toMatch(/^Заставу .*\n\nЩо робити:\n(?:.*\n){3}4\. .*\(ст\. 1212 Цивільного кодексу\)/);

  const getProvision = (id) => ({ ...context.index.getProvision(id), hash: 'changed' });
  const outdatedEngine = new ExtractiveAnswerEngine({ index: { ...context.index, getProvision } });
  expect((await outdatedEngine.generateAnswer(request)).text).toMatch(/Що робити:\n(?:\d.*\n){3}\n/);
});

it('supports every figure of every summary with the paragraphs of its rule', () => {
  const provisions = context.acts.flatMap((act) =>
    act.provisions.map(({ id }) => context.index.getProvision(id)),
  );
  const unsupportedFigures = provisions.flatMap((provision) =>
    provision.rules
      .flatMap((rule) =>
        findUnsupportedFigures(rule.summary ?? '', getSourceTexts(createPassage(provision, rule))),
      )
      .map(({ text }) => `${provision.id}: ${text}`),
  );
  expect(unsupportedFigures).toEqual([]);
});
