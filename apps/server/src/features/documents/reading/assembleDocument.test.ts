import { expect, it } from 'vitest';
import { createRecognizedLine } from '../../../../../../test/support/FakeTextRecognizer.ts';
import { assembleDocument } from './assembleDocument.ts';

/** Each column is a list of lines, as Tesseract returns a block. */
function createPage(...columns) {
  return {
    lines: columns.flatMap((lines) => lines.map((line, index) => createRecognizedLine(line, index * 30))),
  };
}

function assembleTexts(...pages) {
  return assembleDocument(pages).paragraphs.map(({ text }) => text);
}

it('joins a clause across lines, hyphenation and a page number', () => {
  const { paragraphs } = assembleDocument([
    createPage(['1.1. Орендар може будь-', 'коли відмовитися від до-', '1']),
    createPage(['говору.', '1.2. Плата не змінюється.']),
  ]);
  expect(paragraphs).toEqual([
    { text: '1.1. Орендар може будь-коли відмовитися від договору.', pageNumber: 1 },
    { text: '1.2. Плата не змінюється.', pageNumber: 2 },
  ]);
});

it('rejoins the labels and values of a table', () => {
  const values = ['900 грн', '30 днів'].map((value) => value.padStart(40));
  expect(assembleTexts(createPage(values, ['Сума', 'Строк']))).toEqual(['Сума · 900 грн', 'Строк · 30 днів']);
});

it('keeps two columns of prose apart', () => {
  const rightColumn = ['2. Другий пункт стоїть праворуч', 'і теж має два рядки.'].map(
    (line) => ' '.repeat(50) + line,
  );
  expect(
    assembleTexts(createPage(['1. Перший пункт стоїть ліворуч', 'і має два рядки.'], rightColumn)),
  ).toEqual([
    '1. Перший пункт стоїть ліворуч і має два рядки.',
    '2. Другий пункт стоїть праворуч і теж має два рядки.',
  ]);
});

it('repairs Latin homoglyphs and masks only unconfident figures', () => {
  expect(assembleTexts(createPage(["?4.2. Ви He ?зобов'язані платити ?700, a лише 100"]))).toEqual([
    '4.2. Ви не зобов’язані платити [нерозбірливо], а лише 100',
  ]);
});
