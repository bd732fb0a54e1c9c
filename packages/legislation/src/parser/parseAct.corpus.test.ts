import { ACTS_IN_FORCE, formatCitationLabel } from '@legal-rights/content/acts';
import { loadContentInventory } from '@legal-rights/content/inventory';
import { expect, it } from 'vitest';
import { createDirectorySource, readActs } from '../sources/index.ts';

const acts = await readActs(createDirectorySource(process.env.LEGISLATION_SOURCE));
const provisions = acts.flatMap((act) => act.provisions);
const provisionsById = new Map(provisions.map((provision) => [provision.id, provision]));

it('parses every act in force into provisions with unique identifiers and citation labels', () => {
  expect(acts).toHaveLength(ACTS_IN_FORCE.length);
  expect(provisionsById.size).toBe(provisions.length);
  expect(new Set(provisions.map(formatCitationLabel)).size).toBe(provisions.length);
});

it('leaves no editorial markup or exclusion notice in any paragraph', () => {
  const markup = /[{}]|\/\*|\*\/|^Виключена/;
  expect(provisions.filter(({ paragraphs }) => paragraphs.some(({ text }) => markup.test(text)))).toEqual([]);
});

it.each([
  ['8073-10:210-1', 'ст. 210-1 КУпАП', 'в особливий період'],
  ['1306-2001-п:12.4', 'п. 12.4 ПДР', '50 км/год'],
  ['1306-2001-п:section-33/3', 'п. 3 розділу 33 ПДР', 'Заборонні знаки'],
  ['435-15:final/18', 'п. 18 Прикінцевих та перехідних положень Цивільного кодексу', 'воєнного'],
  ['1404-19:final/10-2', 'п. 10-2 Прикінцевих положень Закону про виконавче провадження', 'воєнного'],
  ['560-2024-п:annex-5/1', 'п. 1 додатка 5 Порядку № 560', 'заброньовані'],
  ['z1109-08:annex-1/4', 'ст. 4 додатка 1 Положення про ВЛК № 402', 'гепатит'],
  ['254к/96-вр:161', 'ст. 161 Конституції', 'святом'],
])('labels %s as %s', (id, expectedLabel, expectedText) => {
  expect(formatCitationLabel(provisionsById.get(id))).toBe(expectedLabel);
  expect(JSON.stringify(provisionsById.get(id).paragraphs)).toContain(expectedText);
});

it.each(['8073-10:211-1', '2341-14:110-1', '5464-10:109'])('marks %s as excluded', (id) => {
  expect(provisionsById.get(id)).toMatchObject({ status: 'excluded', paragraphs: [] });
});

it.each([
  ['64/2022:1', 'продовжено'],
  ['504/96-вр:11', 'не застосовуються'],
  ['8073-10:294', 'неконституційними'],
  ['8073-10:326', 'неконституційними'],
  ['322-08:233', 'Конституційного Суду'],
])('keeps the note of %s', (id, expectedText) => {
  expect(JSON.stringify(provisionsById.get(id).notes)).toContain(expectedText);
});

it('matches the hash, label and paragraph count that every content file stores', async () => {
  for (const { kind, id, sources } of await loadContentInventory()) {
    for (const [provisionId, source] of Object.entries(sources)) {
      const { hash, label, paragraphs } = provisionsById.get(provisionId) ?? {};
      expect(source, `${kind}/${id} ${provisionId}`).toMatchObject({
        hash,
        label,
        paragraphCount: paragraphs?.length,
      });
    }
  }
});
