import { findMatchingActions } from '@legal-rights/content/actions';
import type { Checklist } from '@legal-rights/content/checklists';
import { addPeriod, formatNumericDate, type CalendarDate, type Period } from '@legal-rights/content/dates';
import { calculateDeadline } from '@legal-rights/content/deadlines';
import type { DocumentDeadline, DocumentFacts } from '@legal-rights/contracts/documents';
import type { Figure } from '@legal-rights/legislation/figures';
import { ILLEGIBLE_MARK } from '../reading/transcribeRow.ts';
import { findDates } from './findDates.ts';
import { createPassage, matchesPattern } from './matchesPattern.ts';
import type { ParsedDocument } from './parseDocument.ts';

const START_PREFIX = '^ (|строк|термін) (|починаючи|рахуючи) (з|із|від|після) (|=дня|дати|моменту)';
const ISSUE_EVENT =
  '(укладенн|укладанн|підписанн|винесенн|постановленн|проголошенн|ухваленн|складенн|складанн)';

function toPeriod({ value, unit, notation }: Figure): Period | undefined {
  if (!Number.isInteger(value) || value > 999 || notation === 'ordinal') return undefined;
  if (unit === 'week') return { count: value * 7, unit: 'day' };
  return unit === 'day' || unit === 'working_day' || unit === 'month' || unit === 'year'
    ? { count: value, unit }
    : undefined;
}

/** Matches «з дня підписання договору» and «з дня його підписання», but not «з дня підписання акта». */
function startsWithIssueEvent(text: string, { documentNoun }: Checklist): boolean {
  return matchesPattern(
    createPassage(text.replace(/[,.;].*/s, '')),
    `${START_PREFIX} ((його|її) ${ISSUE_EVENT}|${ISSUE_EVENT} ($|(|сторонами) (|цього|цієї|даного|даної) (${documentNoun})))`,
  );
}

/**
 * Dates each period that the document counts from its own date or from a printed one. A date of receipt is not
 * used: it is usually handwritten, and a misread digit would make the deadline too late.
 */
export function calculateStatedPeriods(
  document: ParsedDocument,
  checklist: Checklist,
  { documentDate }: DocumentFacts,
  today: CalendarDate,
): DocumentDeadline[] {
  function findStartDate(textBefore: string, textAfter: string): CalendarDate | undefined {
    const [mention] = findDates(textAfter, today);
    if (mention && matchesPattern(createPassage(mention.textBefore), `${START_PREFIX} $`))
      return mention.date;
    // «Його підписання» can refer to another document that the sentence has named.
    if (matchesPattern(createPassage(textBefore), '@otherDocument')) return undefined;
    return startsWithIssueEvent(textAfter, checklist) ? documentDate : undefined;
  }

  return document.sentences.flatMap(({ text, figures }) =>
    figures.flatMap((figure) => {
      const period = toPeriod(figure);
      const textBefore = text.slice(0, figure.start);
      const startDate = period && findStartDate(textBefore, text.slice(figure.end));
      if (!period || !startDate || textBefore.trimEnd().endsWith(ILLEGIBLE_MARK)) return [];
      // An end date that the sentence states takes precedence.
      if (findDates(text, today).some(({ date }) => !date || date > startDate)) return [];
      return {
        date: addPeriod(startDate, period),
        description: `${text}\nДата орієнтовна: строк пораховано від ${formatNumericDate(startDate)}.`,
      };
    }),
  );
}

/** Dates the legal periods that start with the document, with the same result as the app's calculator. */
export function calculateStatutoryDeadlines(
  { documentType }: Checklist,
  facts: DocumentFacts,
): DocumentDeadline[] {
  const { documentDate } = facts;
  if (!documentDate) return [];
  return findMatchingActions({ document: { documentType, facts } })
    .deadlines.filter(({ startFact }) => startFact === 'documentDate')
    .map((deadline) => {
      const { lastDate, weekendNote = '' } = calculateDeadline(deadline, documentDate);
      const startNote = `Пораховано від дати документа, ${formatNumericDate(documentDate)}. Якщо ${deadline.startLabel.toLowerCase()} інша, перерахуйте строк.`;
      return { date: lastDate, description: `${deadline.title}.\n${startNote} ${weekendNote}`.trimEnd() };
    });
}
