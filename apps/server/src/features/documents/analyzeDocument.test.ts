import { formatLongDate, formatNumericDate } from '@legal-rights/content/dates';
import { DOCUMENT_TYPES, documentAnalysisSchema } from '@legal-rights/contracts/documents';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { extractiveDocumentAnalyzer } from '../../../../../dev/server/documents/extractiveDocumentAnalyzer.ts';
import { createReadableDocument, readFixturePages } from '../../../../../test/support/documentFixtures.ts';
import { findDates } from './analysis/findDates.ts';
import { analyzeDocument } from './analyzeDocument.ts';

function analyzePages(pageTexts) {
  return analyzeDocument(
    extractiveDocumentAnalyzer,
    createReadableDocument(pageTexts),
    new Date('2027-01-08T10:00:00Z'),
    new AbortController().signal,
  );
}

function analyzeEdited(documentType, oldText, newText) {
  return analyzePages(readFixturePages(documentType).map((text) => text.replace(oldText, newText)));
}

function listDates({ deadlines }) {
  return deadlines.flatMap(({ date }) => date ?? []);
}

it.each([
  ['tcc_summons', ['2027-03-23'], 0],
  ['traffic_fine', ['2027-01-15', '2027-01-20'], 0],
  ['offence_protocol', ['2027-01-20'], 1],
  ['residential_lease', ['2027-06-30'], 2],
  ['employment_contract', ['2027-01-18'], 1],
  ['consumer_loan', ['2027-01-21', '2027-04-07'], 1],
  ['search_warrant', ['2027-01-25'], 0],
  ['court_summons', ['2027-02-09'], 0],
  ['other', ['2027-03-01'], 0],
])('finds the type, deadlines and risks of the %s fixture', async (documentType, dates, riskCount) => {
  const analysis = await analyzePages(readFixturePages(documentType));
  expect(analysis.documentType).toBe(documentType);
  expect(listDates(analysis)).toEqual(dates);
  expect(analysis.riskyClauses).toHaveLength(riskCount);
  expect(analysis.signingCaution).toContain(riskCount > 0 ? 'Будьте уважні' : 'могла їх пропустити');
});

it('extracts the facts of a fine', async () => {
  expect((await analyzePages(readFixturePages('traffic_fine'))).facts).toEqual({
    documentNumber: 'ЮЮЮ № 7654320',
    documentDate: '2027-01-05',
    issuer: 'Управління патрульної поліції в Казковій області',
    offenceArticle: 'ч. 1 ст. 122',
    fineAmount: 340,
    recordingMethod: 'officer',
  });
});

it('applies the payment rules of a camera fine', async () => {
  const { deadlines } = await analyzeEdited('traffic_fine', 'виміряно', 'зафіксовано в автоматичному режимі');
  expect(JSON.stringify(deadlines)).toContain('половину штрафу');
  expect(JSON.stringify(deadlines)).not.toContain('15 днів з дня вручення');
});

it('does not take a fine from the ТЦК for a traffic fine or a summons', async () => {
  const text =
    'ПОСТАНОВА\nНачальник центру комплектування за порушення правил військового обліку під час мобілізації вирішив накласти на військовозобов’язаного штраф.';
  expect((await analyzePages([text])).documentType).toBe('other');
});

it('detects the type from the vocabulary when the heading is missing', async () => {
  expect((await analyzeEdited('residential_lease', /^.*\n/, '')).documentType).toBe('residential_lease');
});

it('lists only the required details that are absent', async () => {
  expect((await analyzePages(readFixturePages('tcc_summons'))).missingDetails).toEqual([]);
  expect(
    (await analyzeEdited('tcc_summons', ' для проходження медичного огляду', '')).missingDetails,
  ).toEqual(['Мета виклику']);
});

it('reports an illegible deadline without a date', async () => {
  const analysis = await analyzeEdited('tcc_summons', '23 березня', '[нерозбірливо] березня');
  expect(listDates(analysis)).toEqual([]);
  expect(analysis.facts.appearanceDate).toBeUndefined();
  expect(analysis.deadlines[0].description).toContain('прибути [нерозбірливо] березня');
  expect(analysis.notices).toEqual([expect.stringContaining('Звірте дати й суми')]);
});

it('does not replace an illegible fine with another sum on the page', async () => {
  const { facts, summary } = await analyzeEdited(
    'traffic_fine',
    '340 гривень',
    '[нерозбірливо] гривень. Штраф після строку — 680 грн',
  );
  expect(facts.fineAmount).toBeUndefined();
  expect(summary).not.toContain('680');
});

it('finds a date in each spelling', async () => {
  const dates = fc
    .date({ min: new Date('2000-01-01'), max: new Date('2060-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const spellings = fc.constantFrom(formatNumericDate, formatLongDate, (date) =>
    formatLongDate(date).replace(/^\d+/, '«$&»').toUpperCase(),
  );
  await fc.assert(
    fc.property(dates, spellings, (date, formatDate) => {
      expect(findDates(`п. 1.2.3: до ${formatDate(date)}.`, '2027-01-08')).toMatchObject([{ date }]);
    }),
    { seed: 9 },
  );
});

it('returns a valid analysis whose quotes are on the page for any mix of paragraphs', async () => {
  const paragraphs = DOCUMENT_TYPES.flatMap(readFixturePages).flatMap((text) => text.split('\n'));
  const texts = fc
    .array(fc.oneof(fc.constantFrom(...paragraphs), fc.string()))
    .map((lines) => lines.join('\n'));
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const analysis = documentAnalysisSchema.validateSync(await analyzePages([text]), { strict: true });
      for (const { quote } of analysis.riskyClauses) expect(text).toContain(quote);
    }),
    { seed: 9, numRuns: 50 },
  );
});
