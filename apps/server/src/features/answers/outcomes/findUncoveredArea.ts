import { UNCOVERED_AREAS, type UncoveredArea } from '@legal-rights/content/topics';
import { normalizeText } from '@legal-rights/legislation/text';
import type { Evidence } from '../evidence.ts';
import { classifyTopic } from '../topics/classifyTopic.ts';

const MIN_UNCOVERED_LOGIT = -1.3;

/** The classifier must agree, because a teacher who asks about deferment also mentions a school. */
export function findUncoveredArea({ question, questionVector }: Evidence): UncoveredArea | undefined {
  const text = normalizeText(question);
  const area = UNCOVERED_AREAS.find(({ pattern }) => pattern.test(text));
  return area && classifyTopic(question, questionVector).uncovered > MIN_UNCOVERED_LOGIT ? area : undefined;
}
