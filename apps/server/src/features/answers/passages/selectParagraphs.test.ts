import { expect, it } from 'vitest';
import { addExceptions, selectParagraphs } from './selectParagraphs.ts';

const provision = {
  paragraphs: [
    '1. Пільгу мають:',
    '1) садівники, які вирощують:',
    'а) яблуні;',
    '2) пасічники.',
    'Витоптування клумби -',
    'тягне за собою попередження.',
    'Те саме вночі -',
    'тягне за собою штраф.',
    'Дія цієї статті не поширюється на котів.',
  ].map((text) => ({ text })),
};

it.each([
  ['the lead-ins of a nested item', [2], [0, 1, 2]],
  ['the lead-in of an item, not that of its sibling', [3], [0, 3]],
  ['the sanction of an offence', [4], [4, 5]],
  ['the offence of a sanction', [7], [6, 7]],
  ['no sanction of another part', [4, 6, 7], [4, 6, 7]],
])('adds %s', async (_title, paragraphIndexes, expected) => {
  expect(await selectParagraphs({ provision, paragraphIndexes }, '', 1000)).toEqual(expected);
});

it('keeps the best match when the passage exceeds maxLength', async () => {
  expect(
    await selectParagraphs({ provision, paragraphIndexes: [0, 1, 2, 3, 4, 5] }, 'я пасічник', 15),
  ).toEqual([0, 3]);
});

it('adds the unmarked subheading of an item', async () => {
  const paragraphs = [
    'Норма поливу:',
    'для яблунь:',
    'улітку - відро;',
    'для груш:',
    'улітку - два відра.',
  ].map((text) => ({ text }));
  expect(await selectParagraphs({ provision: { paragraphs }, paragraphIndexes: [4] }, '', 1000)).toEqual([
    0, 3, 4,
  ]);
});

it('adds a following exception', () => {
  expect(addExceptions({ provision, paragraphIndexes: [4, 5] })).toEqual([4, 5, 8]);
});
