import type { Checklist } from '@legal-rights/content/checklists';
import type { CalendarDate } from '@legal-rights/content/dates';
import type { DocumentFacts } from '@legal-rights/contracts/documents';
import type { Figure } from '@legal-rights/legislation/figures';
import { CLAUSE_NUMBER, joinParagraphs } from '../reading/assembleDocument.ts';
import { ILLEGIBLE_MARK } from '../reading/transcribeRow.ts';
import { findDates, isBirthDate } from './findDates.ts';
import { matchesPattern } from './matchesPattern.ts';
import type { ParsedDocument } from './parseDocument.ts';

/** The header ends at the first numbered clause or the first paragraph longer than this. */
const MAX_HEADER_PARAGRAPH_LENGTH = 220;
const DOCUMENT_NUMBER = /(?:[Сс]ері[яї] (\p{Lu}{2,4}\d?) )?№ ?((?:\p{Lu}{1,4}[-/])?\d[\p{L}\d/-]*)/u;
const OFFENCE_ARTICLE =
  /(?:ч\.|частин\p{L}+) ?(\d{1,2}) (?:ст\.|статт\p{L}+) ?((?:1\d\d|20\d|21[0-2]|[4-9]\d)(?:-\d{1,2})?) (?:КУпАП|Кодексу)/iu;
const ISSUER =
  /^(?:\S+(?:ий|е) ){1,4}(?:суд|управління)(?: [^,№]{1,60})?$|^(?:управління|департамент) [^,№]{1,90}$/iu;
const APPEARANCE_PATTERN = 'з’явитися|прибути|явки|відбудеться|призначен|викликає';

/** Returns nothing when the first matching sentence has an illegible figure: «[…] 500 грн» is not 500 грн. */
export function findKeyFigure(
  document: ParsedDocument,
  { pattern, unit }: Checklist['keyFigures'][number],
): Figure | undefined {
  const sentence = document.sentences.find(
    (candidate) =>
      (candidate.text.includes(ILLEGIBLE_MARK) || candidate.figures.some((figure) => figure.unit === unit)) &&
      matchesPattern(candidate, pattern),
  );
  const figure = sentence?.figures.find((candidate) => candidate.unit === unit);
  return sentence?.text.slice(0, figure?.end).includes(ILLEGIBLE_MARK) ? undefined : figure;
}

function findAppearanceDate(document: ParsedDocument, today: CalendarDate): CalendarDate | undefined {
  return document.sentences
    .filter((sentence) => matchesPattern(sentence, APPEARANCE_PATTERN))
    .flatMap(({ text }) => findDates(text, today))
    .find((mention) => !isBirthDate(mention) && !mention.textBefore.endsWith('від '))?.date;
}

function extractHeaderFacts({ clauses }: ParsedDocument, today: CalendarDate): DocumentFacts {
  const bodyIndex = clauses.findIndex(
    ({ text, sentences }) =>
      text.length > MAX_HEADER_PARAGRAPH_LENGTH ||
      CLAUSE_NUMBER.test(text) ||
      sentences.some((sentence) => matchesPattern(sentence, `@must|до #|${APPEARANCE_PATTERN}`)),
  );
  const header = bodyIndex < 0 ? clauses : clauses.slice(0, bodyIndex);
  const headerText = joinParagraphs(header);
  const [, series, number] =
    DOCUMENT_NUMBER.exec(header.find(({ text }) => text.includes('№'))?.text ?? '') ?? [];
  return {
    documentNumber: series ? `${series} № ${number}` : number,
    documentDate: findDates(headerText, today).find((mention) => !isBirthDate(mention))?.date,
    issuer: header.find(({ text }) => ISSUER.test(text))?.text,
  };
}

export function extractFacts(
  document: ParsedDocument,
  checklist: Checklist,
  today: CalendarDate,
): DocumentFacts {
  const facts = extractHeaderFacts(document, today);
  const [, part, article] = OFFENCE_ARTICLE.exec(document.text) ?? [];
  const offenceArticle = article && `ч. ${part} ст. ${article}`;
  switch (checklist.documentType) {
    case 'tcc_summons':
    case 'court_summons':
      return { ...facts, appearanceDate: findAppearanceDate(document, today) };
    case 'offence_protocol':
      return { ...facts, offenceArticle };
    case 'traffic_fine':
      return {
        ...facts,
        offenceArticle,
        fineAmount: checklist.keyFigures[0] && findKeyFigure(document, checklist.keyFigures[0])?.value,
        recordingMethod: matchesPattern(document, '@cameraRecording') ? 'camera' : 'officer',
      };
    default:
      return facts;
  }
}
