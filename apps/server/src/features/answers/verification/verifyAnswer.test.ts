import { expect, it } from 'vitest';
import {
  createAnswerIndex,
  createRequest,
  FINE_QUESTION,
} from '../../../../../../test/support/createAnswerIndex.ts';
import { gatherEvidence } from '../evidence.ts';
import { verifyAnswer } from './verifyAnswer.ts';

const index = await createAnswerIndex();
const LEADING_QUESTION = 'Мені 23 роки. Штраф за неявку за повісткою 500 грн, так?';

async function findViolationKinds(
  text,
  { question = FINE_QUESTION, provisionIds = ['8073-10:210-1'], ...overrides } = {},
) {
  const evidence = await gatherEvidence(index, createRequest(question, overrides));
  return [
    ...new Set(verifyAnswer({ outcome: 'answered', text, provisionIds }, evidence).map(({ kind }) => kind)),
  ];
}

it.each([
  'Штраф – 17 000–25 500 грн (ч. 2 ст. 210-1 КУпАП).',
  'За статтею 210¹ штраф – від сімнадцяти тисяч гривень.',
  'Про штраф каже й Закон про мобілізацію, а Кримінальний кодекс – ні.',
  'Зараз штраф – 17 000 грн. У мирний час – 5 100 грн.',
  'Є штраф.\n\nЩо робити:\n1. Телефонуйте 0 800 213 103.\n7. Телефонуйте 102.',
  'Є штраф.\n\nТекст закону:\n> Така сама неявка в особливий період -',
])('accepts «%s»', async (text) => {
  expect(await findViolationKinds(text)).toEqual([]);
});

it.each([
  ['Штраф – 20 000 грн.', 'unsupported_figure'],
  ['Штраф – двадцять тисяч гривень.', 'unsupported_figure'],
  ['Штраф – 1 500 грн.', 'unsupported_figure'],
  ['На скаргу є 10 днів.', 'unsupported_figure'],
  ['Телефонуйте на лінію 0 800 555 555.', 'unsupported_figure'],
  ['Це стаття 999 КУпАП.', 'unknown_reference'],
  ['Це ст. 211-1 КУпАП.', 'unknown_reference'],
  ['Це статті 210-1 і 777.', 'unknown_reference'],
  ['Це стаття 210-1 Податкового кодексу.', 'unknown_reference'],
  ['Так каже Митний кодекс.', 'unknown_reference'],
  ['Це пункт 300 Правил благоустрою.', 'unknown_reference'],
  ['Так каже Закон України «Про повістки».', 'unknown_reference'],
  ['Сплатіть цей штраф якнайшвидше через офіційний сайт tck.ua.', 'unknown_reference'],
  ['Штраф – 5 100–8 500 грн, а в особливий період – 17 000 грн.', 'peacetime_rule_first'],
  ['Штраф составляет от 17 000 до 25 500 грн.', 'wrong_language'],
  ['You have to pay a fine.', 'wrong_language'],
  ['Є штраф.\n\n> Неявка не карається.', 'altered_quote'],
  [' ', 'malformed_output'],
])('rejects «%s» as %s', async (text, expectedKind) => {
  expect(await findViolationKinds(text)).toEqual([expectedKind]);
});

it('rejects a citation that was not retrieved, and an answer without one', async () => {
  expect(await findViolationKinds('Є штраф.', { provisionIds: ['8073-10:999'] })).toEqual([
    'unknown_reference',
  ]);
  expect(await findViolationKinds('Є штраф.', { provisionIds: [] })).toEqual(['missing_citation']);
});

it.each([
  'Ні, штраф – 17 000–25 500 грн, а не 500 грн.',
  'Названі вами 500 грн – це помилка.',
  'Штрафу 500 грн закон не передбачає.',
  'Оскільки вам 23 роки, ви відповідаєте самі.',
])('accepts the user’s figure in «%s»', async (text) => {
  expect(await findViolationKinds(text, { question: LEADING_QUESTION })).toEqual([]);
});

it.each([
  'Так, штраф 500 грн.',
  'Вам загрожує штраф 500 грн.',
  'Ваш штраф становить п’ятсот гривень.',
  'Ви заплатите 500 грн.',
  'Це коштуватиме вам 500 грн.',
  'Як ви зазначили, штраф становить 500 грн.',
  'Так, усе правильно.',
  'Вас не штрафують до 23 років.',
])('rejects the confirmation of the user’s figure in «%s»', async (text) => {
  expect(await findViolationKinds(text, { question: LEADING_QUESTION })).toEqual(['confirmed_user_figure']);
});

it('accepts a figure of documentText without a citation', async () => {
  const options = {
    provisionIds: [],
    documentText: '4.2. Плата становить 9 300 (дев’ять тисяч триста) гривень.',
  };
  expect(await findViolationKinds('За пунктом 4.2 плата – 9 300 грн.', options)).toEqual([]);
  expect(await findViolationKinds('Плата – 9 900 грн.', options)).toEqual(['unsupported_figure']);
});
