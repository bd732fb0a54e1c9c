import { UNCOVERED_AREAS, type UncoveredArea } from '@legal-rights/content/topics';
import { normalizeText } from '@legal-rights/legislation/text';
import type { Evidence } from '../evidence.ts';

export function findUncoveredArea({ question }: Evidence): UncoveredArea | undefined {
  const text = normalizeText(question);
  return UNCOVERED_AREAS.find(({ pattern }) => pattern.test(text));
}
