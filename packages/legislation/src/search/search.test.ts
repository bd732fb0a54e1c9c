import { ACT_CATALOG, catalogActSchema } from '@legal-rights/content/acts';
import { annotationFileSchema } from '@legal-rights/content/annotations';
import { renderFines } from '@legal-rights/content/fines';
import { getVectorKey } from '@legal-rights/content/vectors';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  FIXTURE_LEGISLATION_DIRECTORY,
  loadTestSearchContent,
} from '../../../../test/support/createTestLegislation.ts';
import { createDirectorySource, readActs } from '../sources/index.ts';
import { createLegislationIndex, groupTextsByVectorFile, loadSearchContent } from './index.ts';
import { splitQuestion } from './splitQuestion.ts';

const acts = await readActs(createDirectorySource(FIXTURE_LEGISLATION_DIRECTORY));
const content = await loadTestSearchContent();
const index = await createLegislationIndex(acts, content);

async function findFirst(query, searchedIndex = index) {
  return (await searchedIndex.searchProvisions(query)).results[0];
}

describe('searchProvisions', () => {
  it.each(['не прийшов до тцк', 'НЕ ПРИЙШОВ ДО ТЦК', 'не пришел в ТЦК'])(
    'selects the annotated rule for %j',
    async (question) => {
      expect(await findFirst({ question })).toMatchObject({
        provision: { citationLabel: 'ст. 210-1 КУпАП' },
        paragraphIndexes: [2, 3],
        rules: [{ summary: expect.stringContaining('17 000–25 500 грн'), period: 'wartime' }],
      });
    },
  );

  it('finds an unannotated provision by its text, whatever the category', async () => {
    const result = await findFirst({ question: 'повістку надсилають поштою', category: 'traffic' });
    expect(result.provision.id).toBe('560-2024-п:1');
  });

  it('reads a follow-up together with the conversation', async () => {
    const result = await findFirst({ question: 'а скільки?', previousQuestions: ['зловила камера'] });
    expect(result.provision.id).toBe('8073-10:122');
  });

  it('finds a point that comes at the end of 2,000 characters', async () => {
    const question = `${'Учора ми довго гуляли парком і говорили про погоду. '.repeat(38)}Зловила камера, що буде?`;
    expect((await findFirst({ question })).provision.id).toBe('8073-10:122');
  });

  it('never returns an excluded article', async () => {
    const { results } = await index.searchProvisions({ question: 'ст. 211-1 КУпАП неявка' });
    expect(results.map(({ provision }) => provision.id)).not.toContain('8073-10:211-1');
  });

  it('keeps searching by an annotation but hides its summary after the text changes', async () => {
    const amendedActs = structuredClone(acts);
    amendedActs[0].provisions[0].hash = 'amended';
    const amendedIndex = await createLegislationIndex(amendedActs, content);
    const result = await findFirst({ question: 'зловила камера' }, amendedIndex);
    expect(result).toMatchObject({
      provision: { id: '8073-10:122' },
      paragraphIndexes: [0, 1],
      rules: [{ summary: undefined }],
    });
  });

  it('returns summaries and citations when no act is imported', async () => {
    const result = await findFirst({ question: 'зловила камера' }, await createLegislationIndex([], content));
    expect(result.provision).toMatchObject({
      citationLabel: 'ст. 122 КУпАП',
      editionDate: '2026-01-01',
      paragraphs: [],
    });
    expect(result.rules[0].summary).toContain('340 грн');
  });

  it('returns finite scores for any text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 2000, size: 'large' }), async (question) => {
        const { results } = await index.searchProvisions({ question: `ст. 122 ${question}` });
        expect(results.every(({ score }) => Number.isFinite(score))).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

it('splitQuestion loses no character', async () => {
  const token = fc.constantFrom('слово ', 'кінець. ', 'чому? ', 'а'.repeat(300));
  await fc.assert(
    fc.property(fc.array(token, { maxLength: 200, size: 'max' }), (tokens) => {
      const { focus, background } = splitQuestion(tokens.join(''));
      expect(focus.length + background.join('').length).toBe(tokens.join('').length);
    }),
    { seed: 1 },
  );
});

describe('bundled content', async () => {
  const bundledContent = await loadSearchContent();

  it('matches its schemas', () => {
    for (const act of ACT_CATALOG) catalogActSchema.validateSync(act, { strict: true });
    for (const file of bundledContent.annotationFiles) {
      annotationFileSchema.validateSync(file, { strict: true });
      for (const { provisionId, summary, paragraphIndexes = [0] } of file.annotations) {
        expect(file.sources[provisionId]?.paragraphCount, provisionId).toBeGreaterThan(
          Math.max(...paragraphIndexes),
        );
        expect(renderFines(summary), provisionId).not.toMatch(/[{}]/);
      }
    }
  });

  it('has exactly the vectors of its current texts (npm run content:vectors)', () => {
    const expectedKeys = new Set(
      [...groupTextsByVectorFile(bundledContent).values()].flat().map(getVectorKey),
    );
    expect(expectedKeys.symmetricDifference(bundledContent.vectors).size).toBe(0);
  });
});
