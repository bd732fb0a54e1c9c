import { parseTypedDate, type CalendarDate } from '../dates/index.ts';
import { calculateDeadline, getDeadline, type Deadline } from '../deadlines/index.ts';
import { CHOICE_SEPARATOR, type Draft, type DraftField, type DraftValues } from './draft.ts';

export const LATE_FLAG = 'late';

export interface FilingDeadline {
  deadline: Deadline;
  startDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface FormState {
  /** `<fieldId>` for a filled field, `<fieldId>.<optionId>` for a selected option, and `late` after the last day. */
  flags: ReadonlySet<string>;
  activeFields: DraftField[];
  filingDeadline?: FilingDeadline;
}

export function isActive(
  { when, unless }: { when?: string; unless?: string },
  flags: ReadonlySet<string>,
): boolean {
  const hasAnyFlag = (condition: string): boolean => condition.split('|').some((flag) => flags.has(flag));
  return (when === undefined || hasAnyFlag(when)) && (unless === undefined || !hasAnyFlag(unless));
}

/** A condition refers only to earlier fields, so a value left in an inactive field sets no flag. */
function collectFieldFlags(draft: Draft, values: DraftValues): Set<string> {
  const flags = new Set<string>();
  for (const field of draft.fields) {
    const value = values[field.id];
    if (!value || !isActive(field, flags)) continue;
    flags.add(field.id);
    if (field.options)
      value.split(CHOICE_SEPARATOR).forEach((optionId) => flags.add(`${field.id}.${optionId}`));
  }
  return flags;
}

/** Derives what depends on the values entered so far, which may be incomplete or invalid. */
export function getFormState(draft: Draft, values: DraftValues, today: CalendarDate): FormState {
  const flags = collectFieldFlags(draft, values);
  const [filingDeadline] = draft.deadlines.flatMap((entry) => {
    const startDate = parseTypedDate(values[entry.startFieldId] ?? '', today).date;
    if (!startDate || !flags.has(entry.startFieldId) || !isActive(entry, flags)) return [];
    const deadline = getDeadline(entry.deadlineId);
    return { deadline, startDate, lastDate: calculateDeadline(deadline, startDate).lastDate };
  });
  if (filingDeadline && filingDeadline.lastDate < today) flags.add(LATE_FLAG);
  return { flags, filingDeadline, activeFields: draft.fields.filter((field) => isActive(field, flags)) };
}
