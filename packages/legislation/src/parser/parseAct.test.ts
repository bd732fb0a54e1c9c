import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAct } from './parseAct.ts';

function parseText(text, act = {}) {
  const lines = text.split('\n').map((line) => ({ text: line }));
  return parseAct({ actId: '1-1', structure: 'articles', ...act }, lines);
}

const getLabels = (provisions) =>
  Object.fromEntries(provisions.map(({ article, label }) => [article, label]));
const getTexts = (provision) => provision.paragraphs.map(({ text }) => text);

describe('parseAct with articles', () => {
  it('drops headings, amendment history and the signature', () => {
    const provisions = parseText(`Закон
      {Із змінами, внесеними згідно із Законами
      № 1 від 01.01.2020}
      Стаття 1. Перша назва
      1. Перше правило.
      2. {Частину другу виключено на підставі Закону № 1}
      Розділ II
      ДРУГИЙ РОЗДІЛ
      Стаття 1¹. Правило без назви.
      Президент України
      В. ВИГАДАНИЙ`);
    expect(provisions.map((provision) => [provision.id, provision.title, getTexts(provision)])).toEqual([
      ['1-1:1', 'Перша назва', ['1. Перше правило.']],
      ['1-1:1-1', '', ['Правило без назви.']],
    ]);
    expect(provisions.flatMap(({ notes }) => notes)).toEqual([]);
  });

  it.each([
    'Стаття 1. Виключена',
    'Стаття 1. {Статтю 1 виключено}',
    'Стаття 1.\nВиключена на підставі Закону № 1.',
  ])('marks %j as excluded', (article) => {
    const provisions = parseText(`${article}\nСтаття 2. Назва\nПравило.`);
    expect(provisions.map(({ status }) => status)).toEqual(['excluded', 'in_force']);
  });

  it('prefers the article in force when a number is reused, and rejects two in force', () => {
    expect(parseText('Стаття 1. Виключена\nСтаття 1. Назва\nПравило.')).toMatchObject([
      { status: 'in_force' },
    ]);
    expect(() => parseText('Стаття 1. Перше.\nСтаття 1. Друге.')).toThrow('two provisions in force');
  });

  it('excludes articles outside articleRangesInForce', () => {
    const provisions = parseText('Стаття 1. Перше.\nСтаття 2-1. Друге.\nСтаття 2-2. Третє.', {
      articleRangesInForce: [['2', '2-1']],
    });
    expect(provisions.map(({ status }) => status)).toEqual(['excluded', 'in_force', 'excluded']);
  });

  it('keeps notes that change legal effect with their provision and paragraph', () => {
    const [first, second] = parseText(`Стаття 1. Назва
      Перша частина.
      {Дію частини другої статті 1 зупинено на рік}
      Друга частина.
      {Положення статті 11 визнано неконституційними згідно з Рішенням Конституційного Суду}
      Стаття 1-1. Інша назва
      /*Позначене правило.*/`);
    expect(first.notes).toEqual([{ text: 'Дію частини другої статті 1 зупинено на рік', paragraphIndex: 1 }]);
    expect(second.notes.map(({ paragraphIndex }) => paragraphIndex)).toEqual([null, 0]);
    expect(getTexts(second)).toEqual(['Позначене правило.']);
  });

  it('parses final provisions as points and drops the quoted text of other acts', () => {
    const provisions = parseText(`Стаття 1. Назва
      Правило.
      Розділ II. ПРИКІНЦЕВІ ТА ПЕРЕХІДНІ ПОЛОЖЕННЯ
      1. Цей Закон набирає чинності завтра.
      2. Внести зміни до таких законів:
      "Стаття 7. Чужа стаття
      1. Чужа частина.
      2. Чужа частина.
      3. Чужа частина.
      7. Чужа частина.
      Стаття 8. Ще одна чужа стаття
      1. Чужа частина".
      2-1. Воєнне правило.`);
    expect(getLabels(provisions)).toEqual({
      1: 'ст. 1',
      'final/1': 'п. 1 Прикінцевих та перехідних положень',
      'final/2-1': 'п. 2-1 Прикінцевих та перехідних положень',
    });
  });

  it('finds final provisions whose heading the source dropped', () => {
    const provisions = parseText(
      'Стаття 1. Назва\n1. Правило.\n1. Цей Закон набирає чинності завтра.\n2. Воєнне правило.',
    );
    expect(provisions.map(({ article }) => article)).toEqual(['1', 'final/1', 'final/2']);
  });
});

describe('parseAct with points', () => {
  it('qualifies every block except the first approved one', () => {
    const provisions = parseText(
      `1. Затвердити таке.
      Прем’єр-міністр України
      ЗАТВЕРДЖЕНО
      ПОРЯДОК
      першої дії
      1. Перше правило.
      Другий заголовок
      2.Друге правило.
      3. {Абзац перший пункту 3 виключено}
      Решта третього правила.
      Додаток 2
      до Порядку
      ПРАВИЛА
      1. Правило додатка.
      ЗАТВЕРДЖЕНО
      ПОРЯДОК
      другої дії
      1. Інше правило.`,
      { structure: 'points' },
    );
    expect(getLabels(provisions)).toEqual({
      'enacting/1': 'п. 1',
      1: 'п. 1',
      2: 'п. 2',
      3: 'п. 3',
      'annex-2/1': 'п. 1 додатка 2',
      'approved-2/1': 'п. 1 Порядку другої дії',
    });
    expect(provisions[2].title).toBe('Другий заголовок');
    expect(getTexts(provisions[1])).toEqual(['1. Перше правило.']);
  });

  it('does not take footnotes or sign numbers for decimal points', () => {
    const provisions = parseText(
      `1. ПЕРШИЙ РОЗДІЛ
      1.1. Правило.
      1. Примітка.
      1.2 Правило без крапки після номера.
      1.2.1. Підпункт.
      2. ЗНАКИ
      1. Перша група
      1.1 “Знак”.`,
      { structure: 'points' },
    );
    expect(getLabels(provisions)).toEqual({ 1.1: 'п. 1.1', 1.2: 'п. 1.2', 'section-2/1': 'п. 1 розділу 2' });
  });
});

describe('provision hash', () => {
  const getHash = (body) => parseText(`Стаття 1. Назва\n${body}`)[0].hash;
  const wording = 'Пеня за статтею 5-1 - 1,5% за п’ять "днів".';

  it.each([
    "Пеня  за статтею 51 – 1,5 % за п'ять «днів».",
    'Пеня за cтаттею 5¹ - 1,5% за пʼять “днів”.\n{Стаття 1 із змінами, внесеними згідно із Законом № 1}',
  ])('ignores formatting in %j', (variant) => {
    expect(getHash(variant)).toBe(getHash(wording));
  });

  it.each([
    wording.replace('1,5', '15'),
    `/*${wording}*/`,
    `${wording}\n{Строк дії стану продовжено на 90 діб}`,
  ])('changes with the meaning in %j', (variant) => {
    expect(getHash(variant)).not.toBe(getHash(wording));
  });
});

it.each([
  ['пунктом 21 цих Правил', 'пунктом 2-1 цих Правил'],
  ['пунктах 11 та 21 цих Правил', 'пунктах 1-1 та 2-1 цих Правил'],
  ['пунктом 11 цих Правил', 'пунктом 11 цих Правил'],
  ['пунктом 21 Правил торгівлі', 'пунктом 21 Правил торгівлі'],
])('reads the reference «%s» as «%s» and keeps the hash', (reference, expected) => {
  const [actualPoint, expectedPoint] = [reference, expected].map((text) =>
    parseText(`1. Раз.\n1-1. Два.\n2. Три.\n2-1. Ще.\n6. Далі.\n11. Див. ${text}.`, {
      structure: 'points',
    }).at(-1),
  );
  expect(getTexts(actualPoint)).toEqual([`11. Див. ${expected}.`]);
  expect(actualPoint.hash).toBe(expectedPoint.hash);
});

it('recovers every article and paragraph, wherever history notes and blank lines stand', async () => {
  const sentence = fc.stringMatching(/^Слово( [а-я]{1,8}){1,6}\.$/);
  const noise = fc.constantFrom(
    '',
    '\n',
    '\r',
    '\n{Абзац в редакції Закону № 1}',
    '\n{Із змінами,\n№ 2 від 01.01.2020}',
  );
  const articles = fc.array(fc.array(fc.tuple(sentence, noise), { minLength: 1 }), { minLength: 1 });
  await fc.assert(
    fc.property(articles, (bodies) => {
      const text = bodies
        .flatMap((body, index) => [`Стаття ${index + 1}. Назва`, ...body.map((line) => line.join(''))])
        .join('\n');
      expect(parseText(text).map(getTexts)).toEqual(bodies.map((body) => body.map(([line]) => line)));
    }),
    { seed: 1 },
  );
});
