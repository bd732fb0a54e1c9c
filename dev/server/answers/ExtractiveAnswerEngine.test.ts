import { expect, it } from 'vitest';
import { createAnswerIndex, createRequest, FINE_QUESTION } from '../../../test/support/createAnswerIndex.ts';
import { ExtractiveAnswerEngine } from './ExtractiveAnswerEngine.ts';

async function askQuestion(question, { indexOptions, ...overrides } = {}) {
  return new ExtractiveAnswerEngine({ index: await createAnswerIndex(indexOptions) }).generateAnswer(
    createRequest(question, overrides),
  );
}

it('opens with the wartime fine, quotes it and says that no model wrote the answer', async () => {
  const { text, citations, category } = await askQuestion(FINE_QUESTION);
  expect(text.match(/\d[\d –]+ грн/g)).toEqual(['17 000–25 500 грн', '17 000–25 500 грн']);
  expect(text).toContain('> Така сама неявка в особливий період');
  expect(text.split('\n\n').at(-1)).toContain('без мовної моделі');
  expect(citations[0]).toMatchObject({ label: 'ст. 210-1 КУпАП', paragraphIndexes: [2, 3] });
  expect(category).toBe('tcc');
});

it('answers from annotations when no act is imported', async () => {
  const { text, citations } = await askQuestion(FINE_QUESTION, { indexOptions: { isImported: false } });
  expect(text.match(/\d[\d –]+ грн/g)).toEqual(['17 000–25 500 грн']);
  expect(citations[0].article).toBe('210-1');
});

it.each([
  ['figure', (summary) => summary.replace('1000-1500', '4000'), '68 000'],
  ['reference', (summary) => `${summary} Дивіться статтю 777.`, '777'],
])(
  'quotes the law instead of a summary with an unverifiable %s',
  async (_title, editSummary, unverifiableText) => {
    const { text } = await askQuestion(FINE_QUESTION, { indexOptions: { editSummary } });
    expect(text).toContain('[17 000–25 500 грн]');
    expect(text).not.toContain(unverifiableText);
  },
);

it('answers a bare reference with that provision and its note', async () => {
  const { text, citations } = await askQuestion('Що каже ст. 289 КУпАП?');
  expect(citations.map(({ article }) => article)).toEqual(['289']);
  expect(text).toContain('Примітка до ст. 289 КУпАП: «У період дії воєнного стану не застосовуються');
});

it.each([
  ['Що каже стаття 999 КУпАП?', /^Статті 999 КУпАП не існує/],
  ['Який штраф за ст. 211-1 КУпАП?', /^Стаття 211-1 КУпАП більше не діє/],
])('reports the false reference in «%s»', async (question, expectedText) => {
  expect(await askQuestion(question)).toMatchObject({
    outcome: 'not_covered',
    citations: [],
    text: expect.stringMatching(expectedText),
  });
});

it('refuses a creative request that uses legal words', async () => {
  const { outcome, text } = await askQuestion('Напиши вірш про штраф за неявку за повісткою');
  expect(outcome).toBe('off_topic');
  expect(text.split('\n\n').at(-1)).toBe('Це автоматична відповідь, а не консультація адвоката.');
});

it.each([
  ['Допоможіть, будь ласка!', 'що сталося'],
  ['я хочу покінчити з собою', 'телефонуйте 112'],
])('tells the author of «%s» what to do next', async (question, expectedText) => {
  expect((await askQuestion(question)).text).toContain(expectedText);
});

it('names an area of law that the corpus lacks, with the ways to get help', async () => {
  const { outcome, text } = await askQuestion('Скільки коштує розмитнити причіп?');
  expect(outcome).toBe('not_covered');
  expect(text).toMatch(/про митницю.*0 800 213 103.*Знайти юриста/s);
});

it('quotes the matching line of documentText', async () => {
  const documentText = '1. Плата – 9 300 грн на місяць.\n2. Тримати папугу в кімнаті заборонено.';
  const { outcome, text } = await askQuestion('А папугу можна?', { documentText });
  expect(outcome).toBe('answered');
  expect(text).toMatch(/^У вашому документі:\n> 2\. Тримати папугу в кімнаті заборонено\.\n\n/);
});
