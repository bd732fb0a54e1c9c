import { UNCOVERED_AREAS, type UncoveredArea } from '@legal-rights/content/topics';
import { normalizeText } from '@legal-rights/content/text';
import type { Evidence } from '../evidence.ts';
import { classifyTopic } from '../topics/classifyTopic.ts';

const MIN_UNCOVERED_LOGIT = -1.3;

/** The classifier must agree, because a teacher who asks about deferment also mentions a school. */
export function findUncoveredArea({ index, question, questionVector }: Evidence): UncoveredArea | undefined {
  const text = normalizeText(question);
  const area = UNCOVERED_AREAS.find(({ pattern }) => pattern.test(text));
  if (!area) return undefined;
  const citesUnknownAct = index
    .findReferences(text)
    .some(({ actId, provisionIds }) => !actId && provisionIds.length === 0);
  return citesUnknownAct || classifyTopic(question, questionVector).uncovered > MIN_UNCOVERED_LOGIT
    ? area
    : undefined;
}
