import { CHECKLISTS, type Checklist } from '@legal-rights/content/checklists';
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
const APPEARANCE_PATTERN =
  'з’явитися|прибути|явки|відбудеться|призначен|виклика|відкладено|перенесено|дата .. засідання';
/** The number and date in such a paragraph belong to the regulation that approved the form. */
const REGULATION_PATTERN =
  '^ (додаток|затверджено|до (інструкції|порядку))|(наказ|постанов|указ) (міністерств|=мвс|кабінет|=кму|президент)|ліцензі';
const ISSUE_DATE_PREFIX = /дата (?:формування|винесення|складання|складення|укладення)[^\d.]{1,20}$/iu;
const IDENTITY_DATE_PREFIX = /(?:посвідченн|паспорт|свідоцтв)[^\n]{0,80}$/iu;
/** A numeric date that was masked whole. A later date in the header must not take its place. */
const MASKED_DATE = /(?:^|від )\[\p{L}+\]|\[\p{L}+\] (?:року|р\.)/mu;
const RECRUITMENT_FINE_PATTERN =
  '=постанова & @recruitmentOffice & (накласти|накладаю) ... штраф & !іменем україни|відкритт виконавч|=прошу';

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

function findFineAmount(document: ParsedDocument): number | undefined {
  const [keyFigure] = CHECKLISTS.traffic_fine.keyFigures;
  return keyFigure && findKeyFigure(document, keyFigure)?.value;
}

function findAppearanceDate(document: ParsedDocument, today: CalendarDate): CalendarDate | undefined {
  return document.sentences
    .filter((sentence) => matchesPattern(sentence, APPEARANCE_PATTERN))
    .flatMap(({ text }) => findDates(text, today))
    .find((mention) => !isBirthDate(mention) && !mention.textBefore.endsWith('від '))?.date;
}

function extractHeaderFacts(document: ParsedDocument, today: CalendarDate): DocumentFacts {
  const clauses = document.clauses.filter((clause) => !matchesPattern(clause, REGULATION_PATTERN));
  const bodyIndex = clauses.findIndex(
    ({ text, sentences }) =>
      text.length > MAX_HEADER_PARAGRAPH_LENGTH ||
      CLAUSE_NUMBER.test(text) ||
      sentences.some((sentence) => matchesPattern(sentence, `@must|до #|${APPEARANCE_PATTERN}`)),
  );
  const header = bodyIndex < 0 ? clauses : clauses.slice(0, bodyIndex);
  const dateMention =
    findDates(document.text, today).find(({ textBefore }) => ISSUE_DATE_PREFIX.test(textBefore.slice(-40))) ??
    findDates(joinParagraphs(header), today).find(
      (mention) =>
        !isBirthDate(mention) &&
        !IDENTITY_DATE_PREFIX.test(mention.textBefore) &&
        !MASKED_DATE.test(mention.textBefore),
    );
  const [, series, number] =
    DOCUMENT_NUMBER.exec(header.find(({ text }) => text.includes('№'))?.text ?? '') ?? [];
  return {
    documentNumber: series ? `${series} № ${number}` : number,
    documentDate: dateMention?.date,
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
        fineAmount: findFineAmount(document),
        recordingMethod: matchesPattern(document, '@cameraRecording') ? 'camera' : 'officer',
      };
    case 'other':
      return matchesPattern(document, RECRUITMENT_FINE_PATTERN)
        ? { ...facts, offenceArticle, fineAmount: findFineAmount(document) }
        : facts;
    default:
      return facts;
  }
}
