import { extractWords } from '@legal-rights/content/text';
import type { FeatureVector } from './logisticRegression.ts';

const STEM_LENGTH = 5;

export function extractStems(text: string): Set<string> {
  return new Set(extractWords(text).map((word) => word.slice(0, STEM_LENGTH).replace(/^\d+$/, '0')));
}

/** Unknown stems have no index, but still dilute the known ones. */
export function createStemFeatures(text: string, stemIndexes: ReadonlyMap<string, number>): FeatureVector {
  const stems = [...extractStems(text)];
  const indexes = stems.flatMap((stem) => stemIndexes.get(stem) ?? []);
  return { indexes, values: indexes.map(() => 1 / Math.sqrt(stems.length)) };
}
