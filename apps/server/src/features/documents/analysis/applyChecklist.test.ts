import { expect, it } from 'vitest';
import { applyChecklist } from './applyChecklist.ts';
import { parseDocument } from './parseDocument.ts';
import { selectChecklist } from './selectChecklist.ts';

const LEASE_HEADER = 'ДОГОВІР ОРЕНДИ КВАРТИРИ\n05.02.2027\n';
const FINE = 'ПОСТАНОВА\n11.01.2027\nІнспектор вирішив накласти на водія автомобіля штраф 510 грн.\n';

function analyzeText(documentText) {
  const document = parseDocument(documentText.split('\n').map((text) => ({ text, pageNumber: 1 })));
  return applyChecklist(document, selectChecklist(document), '2027-01-08');
}

function listDates(documentText) {
  return analyzeText(documentText).deadlines.flatMap(({ date }) => date ?? []);
}

it.each([
  ['ДОГОВІР № 2\nОРЕНДИ КВАРТИРИ', 'residential_lease'],
  ['КОНТРАКТ № 3\nСпівробітника прийнято на посаду кухаря.', 'employment_contract'],
  ['Договір кредиту\nСпілка надає Позичальникові 900 грн.', 'consumer_loan'],
  ['У Х В А Л А\nДозволити слідчим проведення обшуку.', 'search_warrant'],
  ['Позовна заява про борг за кредитним договором\nПозичальник не повернув кредит.', 'other'],
  ['Акт до договору оренди квартири', 'other'],
])('classifies %j as %s', (text, documentType) => {
  expect(analyzeText(text).documentType).toBe(documentType);
});

it.each([
  ['Ключі передають протягом 2 робочих днів після підписання Договору.', ['2027-02-09']],
  ['Договір діє один рік від дати його укладення.', ['2028-02-05']],
  ['Строк оренди — 6 (шість) місяців починаючи з 01.03.2027.', ['2027-03-01', '2027-09-01']],
  ['Строк — 6 місяців з дня підписання договору, до 04.08.2027.', ['2027-08-04']],
  ['Недоліки усувають протягом 10 днів з дня підписання акта.', []],
  ['Акт надсилають протягом 10 днів з дня його підписання.', []],
  ['Плату вносять протягом [нерозбірливо] днів з дня підписання договору.', []],
  ['Паспорт Орендаря дійсний до 01.04.2035.', []],
])('dates the lease clause %j', (text, dates) => {
  expect(listDates(`${LEASE_HEADER}1. ${text}`)).toEqual(dates);
});

it('lists a statutory deadline once when the fine restates its period', () => {
  expect(listDates(`${FINE}Скаргу подають у десятиденний строк з дня винесення постанови.`)).toEqual([
    '2027-01-21',
    '2027-01-26',
  ]);
});

it('does not count a period from the recorded receipt date', () => {
  expect(
    listDates(`${FINE}Сплатити протягом 15 днів з дня вручення постанови.\nКопію отримав 14.01.2027`),
  ).toEqual(['2027-01-21', '2027-01-26']);
});

it.each([
  '[нерозбірливо] січня 2027',
  'від [нерозбірливо]\nКерував 03.12.2026',
  'Посвідчення видане 03.03.2019',
])('calculates no deadline when the header has only %j', (text) => {
  expect(listDates(FINE.replace('11.01.2027', text))).toEqual([]);
});

it('does not read documentDate from the regulation that approved the form', () => {
  const { facts } = analyzeText(`Додаток 5 до Інструкції від 07.11.2015\n${FINE}`);
  expect(facts.documentDate).toBe('2027-01-11');
});

it('extracts the facts and the appeal deadline of a fine from the ТЦК', () => {
  const text =
    'ПОСТАНОВА\n11.01.2027\nНачальник ТЦК вирішив за ч. 3 ст. 210-1 КУпАП накласти штраф 17 000 грн.';
  expect(analyzeText(text).facts).toMatchObject({ fineAmount: 17_000, offenceArticle: 'ч. 3 ст. 210-1' });
  expect(listDates(text)[0]).toBe('2027-01-21');
});

it('reads appearanceDate from the line below its label', () => {
  const { facts } = analyzeText('СУДОВА ПОВІСТКА\nДата і час засідання\n27.01.2027 09:15');
  expect(facts).toEqual({ appearanceDate: '2027-01-27' });
});

it.each([
  ['\n- вимагати плату;\n', '- входити до житла у будь-який час.'],
  ['\n4.1.1. Вимагати плату.\n', '4.1.2. У будь-який час входити до житла.'],
  [' вимагати плату; ', 'входити до житла у будь-який час.'],
])('matches the list items %j and %j with their introduction', (firstItem, quote) => {
  const findRisks = (modality) =>
    analyzeText(`${LEASE_HEADER}4.1. Наймодавець ${modality}:${firstItem}${quote}`).riskyClauses;
  expect(findRisks('має право')).toMatchObject([{ quote }]);
  expect(findRisks('не має права')).toEqual([]);
});
