import { expect, it } from 'vitest';
import { createRecognizedLine } from '../../../../../test/support/FakeTextRecognizer.ts';
import { transcribeRow } from '../../features/documents/reading/transcribeRow.ts';
import { confirmFigures } from './confirmFigures.ts';

async function confirmLine(line, otherReadings, hasHandwriting = false) {
  const readRegions = async (regions) => regions.map(() => createRecognizedLine(otherReadings.shift(), 0));
  const [words] = await confirmFigures([line], hasHandwriting, readRegions);
  return transcribeRow(words, 20);
}

it.each([
  ['keeps a figure that a second reading confirms', ['сума 12 500 грн', 'сума 12500 грн'], 'сума 12 500 грн'],
  ['corrects a figure on which the later readings agree', ['пеня 0,596', '0,5%', '0,5%'], 'пеня 0,5%'],
  [
    'masks a figure on which no readings agree',
    ['до «17» січня', '«11»', '«77»'],
    'до «[нерозбірливо]» січня',
  ],
  [
    'masks a figure on which only unconfident readings agree',
    ['штраф ?510', '?510', '?510'],
    'штраф [нерозбірливо]',
  ],
  ['masks all digit groups together', ['сума ?72 500 грн', '12 500', '42 500'], 'сума [нерозбірливо] грн'],
])('%s', async (_name, [firstReading, ...otherReadings], expectedText) => {
  expect(await confirmLine(createRecognizedLine(firstReading, 0), otherReadings)).toBe(expectedText);
});

it('gives handwriting no third reading', async () => {
  expect(await confirmLine(createRecognizedLine('статті 730', 0), ['130', '730'], true)).toBe(
    'статті [нерозбірливо]',
  );
});

it('masks one digit whose box is wide enough for two', async () => {
  const [word] = createRecognizedLine('1', 0);
  expect(await confirmLine([{ ...word, right: 22 }], ['1', '1'])).toBe('[нерозбірливо]');
});
