import { join } from 'node:path';
import type { AnnotationFile } from '@legal-rights/content/annotations';
import type { SearchContent } from '@legal-rights/legislation/search';
import { createDirectorySource, readActs } from '@legal-rights/legislation/sources';
import type { DatabaseContext } from '../../apps/server/src/context.ts';
import { importLegislation } from '../../apps/server/src/features/legislation/importLegislation.ts';
import {
  createLegislation,
  type Legislation,
} from '../../apps/server/src/features/legislation/legislation.ts';

export const FIXTURE_LEGISLATION_DIRECTORY = join(import.meta.dirname, '../fixtures/legislation');

const source = createDirectorySource(FIXTURE_LEGISLATION_DIRECTORY);

const ANNOTATIONS: AnnotationFile['annotations'] = [
  {
    provisionId: '8073-10:210-1',
    paragraphIndexes: [2, 3],
    summary: 'За неявку за повісткою в особливий період загрожує штраф {{1000-1500}}.',
    questions: ['який штраф за неявку за повісткою', 'не прийшов до ТЦК', 'не явился по повестке'],
    category: 'tcc',
    period: 'wartime',
    links: [{ provisionId: '8073-10:289' }],
  },
  {
    provisionId: '8073-10:122',
    summary: 'За перевищення швидкості більш як на 20 км/год загрожує штраф {{20}}.',
    questions: ['штраф за швидкість', 'зловила камера на трасі', 'превысил скорость'],
    category: 'traffic',
  },
];

export async function loadTestSearchContent(): Promise<SearchContent> {
  const { actId, editionDate, provisions } = (await readActs(source, new Set(['8073-10'])))[0]!;
  const sources = Object.fromEntries(
    provisions
      .filter(({ id }) => ANNOTATIONS.some(({ provisionId }) => provisionId === id))
      .map(({ id, label, hash, paragraphs }) => [
        id,
        { label, editionDate, hash, paragraphCount: paragraphs.length },
      ]),
  );
  return { annotationFiles: [{ actId, annotations: ANNOTATIONS, sources }], vectors: new Map() };
}

/** Imports the fictional acts and indexes them with their annotations, without an embedding model. */
export async function createTestLegislation(context: DatabaseContext): Promise<Legislation> {
  await importLegislation(context, source);
  return createLegislation(context, { source, content: await loadTestSearchContent() });
}
