import type { CalendarDate } from '@legal-rights/content/dates';
import type { DocumentDeadline, DocumentFacts } from '@legal-rights/contracts/documents';
import { CELL_SEPARATOR } from '../reading/transcribeRow.ts';
import { findDates, isBirthDate, type DateMention } from './findDates.ts';
import { matchesPattern } from './matchesPattern.ts';
import type { ParsedDocument } from './parseDocument.ts';

const DUE_DATE_PREFIX = /(?:^|\s)(?:до|по|пізніше|пізніш як|з’явитися|прибути|відбудеться|призначено на) $/i;
/** The date of another document, or the day on which this one was signed. */
const REFERENCE_PREFIX =
  /(?:^|\s)(?:від|от|видан\S+|накладено|сформовано|складено|підписано|отримав\S*|вручено|станом на) $/i;
const ILLEGIBLE_DATE_PATTERN = '(до|по|пізніше|з’явитися|прибути|відбудеться|призначено на) нерозбірливо';
const PAST_EVENT_PATTERN =
  '(час|дата|місце) .. вчинення|керував|керувала|керуючи|порушив|порушила & !відбудеться|з’явитися|сплат';
const MAX_HEADING_LENGTH = 60;

function isDeadline(mention: DateMention, { documentDate }: DocumentFacts): boolean {
  const prefix = mention.textBefore.slice(-30);
  if (isBirthDate(mention) || REFERENCE_PREFIX.test(prefix)) return false;
  if (!mention.date || mention.date === documentDate) return DUE_DATE_PREFIX.test(prefix);
  return !documentDate || mention.date > documentDate;
}

/** Finds the dates that the document sets. Each description quotes its sentence. */
export function findStatedDeadlines(
  document: ParsedDocument,
  facts: DocumentFacts,
  today: CalendarDate,
): DocumentDeadline[] {
  return document.sentences.flatMap((sentence, index): DocumentDeadline[] => {
    if (matchesPattern(sentence, PAST_EVENT_PATTERN)) return [];
    const mentions = findDates(sentence.text, today).filter((mention) => isDeadline(mention, facts));
    const dates = new Set(mentions.map(({ date }) => date));
    if (matchesPattern(sentence, ILLEGIBLE_DATE_PATTERN)) dates.add(undefined);
    // A row of a payment schedule means nothing without the heading above its table.
    const isTableRow =
      dates.size > 0 && sentence.text.includes(CELL_SEPARATOR) && !/^\p{Lu}/u.test(sentence.text);
    const heading = isTableRow
      ? document.sentences
          .slice(0, index)
          .findLast(
            (candidate) => matchesPattern(candidate, 'графік') && candidate.text.length < MAX_HEADING_LENGTH,
          )
      : undefined;
    return Array.from(dates, (date) => ({
      date,
      description: heading ? `${heading.text}: ${sentence.text}` : sentence.text,
    }));
  });
}

export function sortDeadlines(deadlines: DocumentDeadline[]): DocumentDeadline[] {
  return deadlines.toSorted((first, second) => (first.date ?? '9').localeCompare(second.date ?? '9'));
}
