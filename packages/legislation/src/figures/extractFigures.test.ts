import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { extractFigures } from './extractFigures.ts';

const PARAMETERS = { seed: 1, numRuns: 300 };
const SPELLINGS = {
  nominative: {
    units:
      ' один два три чотири п’ять шість сім вісім дев’ять десять одинадцять дванадцять тринадцять чотирнадцять п’ятнадцять шістнадцять сімнадцять вісімнадцять дев’ятнадцять',
    tens: '  двадцять тридцять сорок п’ятдесят шістдесят сімдесят вісімдесят дев’яносто',
    hundreds: ' сто двісті триста чотириста п’ятсот шістсот сімсот вісімсот дев’ятсот',
  },
  genitive: {
    units:
      ' одного двох трьох чотирьох п’яти шести семи восьми дев’яти десяти одинадцяти дванадцяти тринадцяти чотирнадцяти п’ятнадцяти шістнадцяти сімнадцяти вісімнадцяти дев’ятнадцяти',
    tens: '  двадцяти тридцяти сорока п’ятдесяти шістдесяти сімдесяти вісімдесяти дев’яноста',
    hundreds: ' ста двохсот трьохсот чотирьохсот п’ятисот шестисот семисот восьмисот дев’ятисот',
  },
};

function spellNumber(value, spelling) {
  const [units, tens, hundreds] = Object.values(spelling).map((words) => words.split(' '));
  const remainder = value % 100;
  return [
    value >= 1000 && `${spellNumber(Math.floor(value / 1000), spelling)} тисяч`,
    hundreds[Math.floor((value % 1000) / 100)],
    tens[Math.floor(remainder / 10)],
    units[remainder < 20 ? remainder : remainder % 10],
  ]
    .filter(Boolean)
    .join(' ');
}

function describeFigures(text) {
  return extractFigures(text)
    .map(({ value, unit = 'none' }) => `${Number(value.toFixed(3))} ${unit}`)
    .join(', ');
}

it.each([
  ['у десятиденний строк', '10 day'],
  ['тримісячного віку', '3 month'],
  ['двадцятип’ятирічного віку', '25 year'],
  ['до 25-річного віку', '25 year'],
  ['протягом 3-х діб', '3 day'],
  ['сімдесятьма двома годинами', '72 hour'],
  ['півтора року', '1.5 year'],
  ['пів року, тобто півроку', '0.5 year, 0.5 year'],
  ['двох з половиною місяців', '2.5 month'],
  [
    'однієї чверті, двох третин, 1/6 і половини',
    '0.25 fraction, 0.667 fraction, 0.167 fraction, 0.5 fraction',
  ],
  ['нуль цілих п’ять десятих відсотка', '0.5 percent'],
  ['5 (п’яти) робочих днів', '5 working_day'],
  ['тридцяти календарних днів', '30 day'],
  ['17\u00a0000–25 500 грн', '17000 hryvnia, 25500 hryvnia'],
  ['17–25,5 тис. грн', '17000 hryvnia, 25500 hryvnia'],
  ['від п’ятисот до двох тисяч гривень', '500 hryvnia, 2000 hryvnia'],
  ['від шести місяців до одного року', '6 month, 1 year'],
  ['від 3 до 5 – 60%', '3 none, 5 none, 60 percent'],
  ['за статтею 130 до 10 діб', '130 none, 10 day'],
  ['на двадцять кілометрів на годину', '20 kilometre_per_hour'],
  ['з двадцять другої до шостої години', '22 hour, 6 hour'],
  ['24 лютого 2022 року', '224 day_of_year, 2022 calendar_year'],
  ['до 01.03.2027 о 9:30', '301 day_of_year, 2027 calendar_year, 9.5 hour'],
  ['повторно протягом року, у місячний строк', '1 year, 1 month'],
  ['у подвійному розмірі', '2 multiple'],
  ['2. Рік народження', '2 none'],
  ['ремонт на СТО у південному місті для сім’ї', ''],
])('reads «%s»', (text, expected) => {
  expect(describeFigures(text)).toBe(expected);
});

it('reads any spelled number in either case, with any apostrophe and letter case', async () => {
  const arbitraries = [
    fc.integer({ min: 1, max: 999_999 }),
    fc.constantFrom(...Object.values(SPELLINGS)),
    fc.constantFrom('’', "'", 'ʼ', '`'),
  ];
  await fc.assert(
    fc.property(...arbitraries, (value, spelling, apostrophe) => {
      const numeral = spellNumber(value, spelling)
        .replaceAll('’', apostrophe)
        .replace(/^./, (letter) => letter.toUpperCase());
      expect(describeFigures(`${numeral} гривень`)).toBe(`${value} hryvnia`);
    }),
    PARAMETERS,
  );
});

it('reads a sum as the Ukrainian locale formats it', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e10 }), (kopecks) => {
      expect(describeFigures(`${(kopecks / 100).toLocaleString('uk')} грн`)).toBe(`${kopecks / 100} hryvnia`);
    }),
    PARAMETERS,
  );
});

it('returns finite values and exact offsets for any sequence of tokens', async () => {
  const token = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 3 }),
    fc.constantFrom(...'0 1/0 двох сто тисяч пів до - ( ) цілих третіх днів року'.split(' ')),
  );
  await fc.assert(
    fc.property(fc.array(token), (tokens) => {
      const text = tokens.join(' ');
      const invalidFigures = extractFigures(text).filter(
        (figure) => !Number.isFinite(figure.value) || text.slice(figure.start, figure.end) !== figure.text,
      );
      expect(invalidFigures).toEqual([]);
    }),
    PARAMETERS,
  );
});
