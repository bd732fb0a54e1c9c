import { parseAnswer } from './parseAnswer';

function parseText(text, fields = {}) {
  return parseAnswer({ text, citations: [], immediateSteps: [], ...fields });
}

it('parses the lead, headings, lists, quotes and the disclaimer', () => {
  expect(
    parseText('Так, за ст. 5 це можна. Є виняток.\n\nКроки:\n1. Перший\n• Пункт\n> Цитата\n\nЗастереження.'),
  ).toEqual({
    blocks: [
      [
        { kind: 'lead', text: 'Так, за ст. 5 це можна.' },
        { kind: 'paragraph', text: 'Є виняток.' },
      ],
      [
        { kind: 'heading', text: 'Кроки:' },
        { kind: 'item', text: 'Перший', number: 1 },
        { kind: 'item', text: 'Пункт' },
        { kind: 'quote', text: 'Цитата' },
      ],
    ],
    disclaimer: 'Застереження.',
  });
});

it('does not take the only block for a disclaimer', () => {
  expect(parseText('Це не правове запитання.')).toEqual({
    blocks: [[{ kind: 'lead', text: 'Це не правове запитання.' }]],
  });
});

it('omits a block only when the steps or the chips repeat all of it', () => {
  const fields = { immediateSteps: ['Мовчіть.'], citations: [{ label: 'ст. 5 ВКТ' }] };
  expect(
    parseText('Так.\n\nЗараз:\n• Мовчіть.\n\nДжерела:\n• ст. 5 ВКТ\n\nКінець.', fields).blocks,
  ).toHaveLength(1);
  expect(
    parseText('Так.\n\nЗараз:\n• Мовчіть.\n• Дзвоніть.\n\nДжерела:\n• ст. 6 ВКТ\n\nКінець.', fields).blocks,
  ).toHaveLength(3);
});
