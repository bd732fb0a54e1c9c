import authorities from '../../data/deadlines/authorities.json' with { type: 'json' };
import countingRuleFile from '../../data/deadlines/counting-rules.json' with { type: 'json' };
import courts from '../../data/deadlines/courts.json' with { type: 'json' };
import money from '../../data/deadlines/money.json' with { type: 'json' };
import tcc from '../../data/deadlines/tcc.json' with { type: 'json' };
import traffic from '../../data/deadlines/traffic.json' with { type: 'json' };
import work from '../../data/deadlines/work.json' with { type: 'json' };
import type { Deadline, DeadlineFile } from './deadline.ts';

function getCountingRule(countingRuleId: string): Deadline['countingRule'] {
  const countingRule = countingRuleFile.countingRules.find(({ id }) => id === countingRuleId);
  if (!countingRule)
    throw new RangeError(`countingRuleId must name a counting rule, received ${countingRuleId}`);
  return countingRule;
}

/** In display order. A test validates the files against the schemas. */
export const DEADLINES: readonly Deadline[] = (
  [tcc, traffic, work, money, courts, authorities] as DeadlineFile[]
).flatMap(({ topic, deadlines, sources }) =>
  deadlines.map((deadline) => ({
    ...deadline,
    topic,
    countingRule: getCountingRule(deadline.countingRuleId),
    sources: { ...countingRuleFile.sources, ...sources },
  })),
);

export function findDeadline(deadlineId: string): Deadline | undefined {
  return DEADLINES.find(({ id }) => id === deadlineId);
}

export function getDeadline(deadlineId: string): Deadline {
  const deadline = findDeadline(deadlineId);
  if (!deadline) throw new RangeError(`deadlineId must be in the deadline catalog, received ${deadlineId}`);
  return deadline;
}
