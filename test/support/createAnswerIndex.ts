import type { Annotation } from '@legal-rights/content/annotations';
import { createLegislationIndex, type LegislationIndex } from '@legal-rights/legislation/search';
import { createDirectorySource, readActs } from '@legal-rights/legislation/sources';
import type { AnswerRequest } from '../../apps/server/src/features/answers/answerEngine.ts';
import { FIXTURE_LEGISLATION_DIRECTORY, loadTestSearchContent } from './createTestLegislation.ts';

export const FINE_QUESTION = 'Який штраф за неявку за повісткою?';

const PEACETIME_ANNOTATION: Annotation = {
  provisionId: '8073-10:210-1',
  paragraphIndexes: [0, 1],
  summary: 'У мирний час за неявку за повісткою штраф {{300-500}}.',
  questions: ['який штраф за неявку за повісткою', 'штраф за неявку', 'неявка за повісткою'],
  category: 'tcc',
  period: 'peacetime',
  links: [{ provisionId: '8073-10:210-1', paragraphIndex: 3 }],
};

/** Indexes the fictional acts, with a peacetime rule that matches `FINE_QUESTION` better than the wartime one. */
export async function createAnswerIndex({
  isImported = true,
  editSummary = (summary: string) => summary,
} = {}): Promise<LegislationIndex> {
  const content = await loadTestSearchContent();
  const annotationFiles = content.annotationFiles.map((file) => ({
    ...file,
    annotations: [...file.annotations, PEACETIME_ANNOTATION].map((annotation) => ({
      ...annotation,
      summary: editSummary(annotation.summary),
    })),
  }));
  const acts = isImported ? await readActs(createDirectorySource(FIXTURE_LEGISLATION_DIRECTORY)) : [];
  return createLegislationIndex(acts, { ...content, annotationFiles });
}

export function createRequest(question: string, overrides: Partial<AnswerRequest> = {}): AnswerRequest {
  return {
    messages: [{ role: 'user', text: question }],
    category: 'general',
    signal: new AbortController().signal,
    ...overrides,
  };
}
