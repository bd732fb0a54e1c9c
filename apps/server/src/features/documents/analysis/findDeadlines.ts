import type { Checklist } from '@legal-rights/content/checklists';
import type { CalendarDate } from '@legal-rights/content/dates';
import type { DocumentDeadline, DocumentFacts } from '@legal-rights/contracts/documents';
import { CELL_SEPARATOR } from '../reading/transcribeRow.ts';
import { calculateStatedPeriods, calculateStatutoryDeadlines } from './calculateDeadlines.ts';
import { findDates, isBirthDate, type DateMention } from './findDates.ts';
import { createPassage, matchesPattern } from './matchesPattern.ts';
import type { ParsedDocument } from './parseDocument.ts';

const DUE_DATE_PREFIX =
  /(?:^|\s)(?:до|по|пізніше|пізніш як|виклика\S+(?: вас)? на|з’явитися|прибути|відбудеться|призначено на) $/i;
/** The date of another document, or the day on which this one was signed. */
const REFERENCE_PREFIX =
  /(?:^|\s)(?:від|от|видан\S+|накладено|надіслано|направлено|формування|видачі|друку|вручення|отримання|сформовано|складено|підписано|(?:отрима|одержа)[влн]\S*|вручено|станом на):? $/i;
const ILLEGIBLE_DATE_PATTERN = '(до|по|пізніше|з’явитися|прибути|відбудеться|призначено на) нерозбірливо';
const PAST_EVENT_PATTERN =
  '(час|дата|місце) .. вчинення|керував|керувала|керуючи|порушив|порушила|допустив|допустила|вчинив|вчинила|пред’явленн .. виконання|(позначк|мітк) часу & !відбудеться|з’явитися|сплат';
const EXPIRY_PATTERN = 'посвідченн|поліс|паспорт|повірк|свідоцтв|сертифікат|ліцензі|довіреніст|довіреност';
const EXPIRY_PREFIX = /(?:дійсн\S+|чинн\S+|діє|дії|повірк\S+) (?:до|по) $/i;
const MAX_HEADING_LENGTH = 60;

function isDeadline(mention: DateMention, { documentDate }: DocumentFacts): boolean {
  const prefix = mention.textBefore.slice(-30);
  if (isBirthDate(mention) || REFERENCE_PREFIX.test(prefix)) return false;
  // The expiry of a licence or certificate that the document mentions.
  if (EXPIRY_PREFIX.test(prefix) && matchesPattern(createPassage(mention.textBefore), EXPIRY_PATTERN))
    return false;
  if (!mention.date || mention.date === documentDate) return DUE_DATE_PREFIX.test(prefix);
  return !documentDate || mention.date > documentDate;
}

/** Finds the dates that the document sets. Each description quotes its sentence. */
function findStatedDeadlines(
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

export function findDeadlines(
  document: ParsedDocument,
  checklist: Checklist,
  facts: DocumentFacts,
  today: CalendarDate,
): DocumentDeadline[] {
  const statutoryDeadlines = calculateStatutoryDeadlines(checklist, facts);
  return [
    ...findStatedDeadlines(document, facts, today),
    // A fine restates the periods that the law sets.
    ...calculateStatedPeriods(document, checklist, facts, today).filter(
      ({ date }) => checklist.isContract || !statutoryDeadlines.some((deadline) => deadline.date === date),
    ),
    ...statutoryDeadlines,
  ];
}

export function sortDeadlines(deadlines: DocumentDeadline[]): DocumentDeadline[] {
  return deadlines.toSorted((first, second) => (first.date ?? '9').localeCompare(second.date ?? '9'));
}
