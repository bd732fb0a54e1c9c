import type { DocumentFacts } from '@legal-rights/contracts/documents';
import { addPeriod, skipWeekend, type CalendarDate } from '../dates/index.ts';
import type { Deadline } from './deadline.ts';

export interface DeadlineCalculation {
  lastDate: CalendarDate;
  /** Set when the period ends on a weekend: says whether the last day moved, and why. */
  weekendNote?: string;
}

/**
 * Public holidays count as working days, because martial law suspends article 73 of the Labour Code.
 * Without martial law they could only postpone the last day, so the result is never too late.
 */
export function calculateDeadline(deadline: Deadline, startDate: CalendarDate): DeadlineCalculation {
  const endDate = addPeriod(startDate, deadline.period);
  const workingDate = skipWeekend(endDate);
  if (workingDate === endDate) return { lastDate: endDate };
  const { skipsWeekend, weekendNote } = deadline.countingRule;
  return { lastDate: skipsWeekend ? workingDate : endDate, weekendNote };
}

/** Returns the start that a document analysis implies, if it has read one. */
export function getStartDate(
  { startFact }: Deadline,
  facts: DocumentFacts | undefined,
): CalendarDate | undefined {
  return startFact && facts?.[startFact];
}
