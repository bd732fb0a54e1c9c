import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { getCityKey, matchesCityQuery, normalizeCity } from './cities.ts';
import { CITY_ALIASES } from './cityAliases.ts';

it.each([
  [
    'Київ',
    [
      'київ',
      ' КИЇВ ',
      'м. Київ',
      'м.Київ',
      'місто Київ',
      'Київ, Україна',
      'Киев',
      'г. Киев',
      'Kyiv',
      'Kiev',
      'Kиïв',
      'Київ'.normalize('NFD'),
    ],
  ],
  ['Одеса', ['Одесса', 'Odesa', 'Odessa']],
  ['Запоріжжя', ['Запорожье', 'Zaporizhzhia', 'Zaporizhia', 'Zaporozhye']],
  ['Івано-Франківськ', ['івано франківськ', 'Івано–Франківськ', 'Ivano-Frankivsk']],
  ['Кам’янське', ["Кам'янське", 'Камʼянське', 'Kamianske']],
  ['Кривий Ріг', ['Kryvyi Rih', 'Кривой  Рог']],
  ['Нова Одеса', ['м. нова одеса']],
  ['Гостомель', ['смт Гостомель']],
])('normalises the spellings of %s', (expectedName, spellings) => {
  expect(spellings.map(normalizeCity)).toEqual(spellings.map(() => expectedName));
});

it('keeps all known cities apart', () => {
  const names = Object.keys(CITY_ALIASES);
  expect(names.map(normalizeCity)).toEqual(names);
});

it('gives the spellings of an unlisted town one key', () => {
  expect(new Set(['Коломия', 'Коломыя', 'Kolomyia'].map(getCityKey)).size).toBe(1);
});

it('ignores prefix, case and surrounding whitespace for any name', async () => {
  await fc.assert(
    fc.property(
      fc.stringMatching(/^[а-яіїє]{2,15}$/),
      fc.constantFrom('', 'м. ', 'м.', 'місто '),
      (name, prefix) => {
        expect(getCityKey(` ${prefix}${name.toUpperCase()}\n`)).toBe(getCityKey(name));
      },
    ),
    { seed: 1 },
  );
});

it('matches a partly typed name in any language', () => {
  expect(['', 'мик', 'Никол', 'myko', 'льв'].map((query) => matchesCityQuery('Миколаїв', query))).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
});
