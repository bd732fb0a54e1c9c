import { getActFileName } from '@legal-rights/content/acts';
import { loadAnnotationFiles, type AnnotationFile } from '@legal-rights/content/annotations';
import { renderFines } from '@legal-rights/content/fines';
import { GUIDES } from '@legal-rights/content/guides';
import type { ProvisionId } from '@legal-rights/content/sources';
import { loadProjection, loadVectors, type VectorsByKey } from '@legal-rights/content/vectors';
import type { Category } from '@legal-rights/contracts/category';

/** A description in everyday words: an annotation or a guide. */
export interface Description {
  summary: string;
  questions: string[];
  category: Category;
}

export interface SearchContent {
  annotationFiles: readonly AnnotationFile[];
  guides?: readonly (Description & { provisionIds: ProvisionId[] })[];
  vectors: VectorsByKey;
  /** Maps a question's embedding into the space of `vectors`. Without it the ranking is lexical. */
  projection?: Float32Array;
}

export async function loadSearchContent(): Promise<SearchContent> {
  return {
    annotationFiles: await loadAnnotationFiles(),
    guides: GUIDES.map((guide) => ({ ...guide, summary: guide.title })),
    vectors: await loadVectors(),
    projection: await loadProjection(),
  };
}

export function getDescriptionTexts({ summary, questions }: Description): string[] {
  return [renderFines(summary), ...questions];
}

/** The texts behind each vector, by the name of the vector's file. */
export function groupTextsByVectorFile({
  annotationFiles,
  guides = [],
}: SearchContent): Map<string, string[][]> {
  return new Map([
    ...annotationFiles.map(
      (file) => [getActFileName(file.actId), file.annotations.map(getDescriptionTexts)] as const,
    ),
    ['guides', guides.map(getDescriptionTexts)],
  ]);
}
