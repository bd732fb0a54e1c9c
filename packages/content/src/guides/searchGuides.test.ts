import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { GUIDES } from './guideCatalog.ts';
import { findMatchingGuides, searchGuides } from './searchGuides.ts';

const getIds = (guides) => guides.map((guide) => guide.id);

describe('searchGuides', () => {
  it.each([
    ['відстрочка', 'deferment'],
    ['ОТСРОЧКА', 'deferment'],
    ['відстро', 'deferment'],
    ['повестка по почте', 'summons-by-post'],
    ['алименты', 'child-support'],
    ['колєктори', 'debt-collectors'],
    ['евакуатр', 'car-towing'],
    ['дтп', 'road-accident'],
    ['сзч', 'absence-without-leave'],
    ['наследство', 'inheritance'],
    ['уволили', 'dismissal'],
    ['заблокували картку', 'frozen-account'],
    ['ДTП', 'road-accident'],
  ])('ranks first for «%s» the guide %s', (query, guideId) => {
    expect(searchGuides(query)[0]?.id).toBe(guideId);
  });

  it.each(['п’яне водіння', "п'яне водіння", 'пʼяне водіння', 'пяне водіння'])(
    'ignores the apostrophe in «%s»',
    (query) => {
      expect(searchGuides(query)[0]?.id).toBe('alcohol-test');
    },
  );

  it('finds every guide by its title among the first two results', () => {
    expect(getIds(GUIDES.filter((guide) => !searchGuides(guide.title).slice(0, 2).includes(guide)))).toEqual(
      [],
    );
  });

  it.each(['', '  ', '?!', 'борщ', 'qwerty'])('returns nothing for «%s»', (query) => {
    expect(getIds(searchGuides(query))).toEqual([]);
  });
});

describe('findMatchingGuides', () => {
  it.each([
    ['Власниця квартири поміняла замок, поки я був на роботі, і не віддає речі', 'landlord-lockout'],
    ['Третий месяц сидим без зарплаты, директор кормит обещаниями', 'unpaid-wages'],
    ['Який штраф за неявку за повісткою?', 'missed-summons'],
  ])('suggests for «%s» the guide %s', (text, guideId) => {
    expect(getIds(findMatchingGuides(text))).toContain(guideId);
  });

  it.each([
    'Як зварити борщ?',
    'Какая завтра погода в Киеве?',
    'Напиши вірш про кохання',
    'Як зареєструвати торгову марку?',
  ])('suggests nothing for «%s»', (text) => {
    expect(getIds(findMatchingGuides(text))).toEqual([]);
  });

  it('puts the urgent guide first', () => {
    expect(findMatchingGuides('Маю відстрочку по догляду за мамою, а мене везуть у ТЦК')[0]?.id).toBe(
      'taken-to-tcc',
    );
  });

  it('prefers the guide that a cited provision governs', () => {
    expect(findMatchingGuides('Як оскаржити штраф?', ['8073-10:210-1'])[0]?.id).toBe('tcc-fine');
    expect(findMatchingGuides('Як оскаржити штраф?', ['8073-10:14-2'])[0]?.id).toBe('camera-fine');
  });

  it('adds the guide whose main provision is the first citation', () => {
    expect(getIds(findMatchingGuides('Який штраф за неявку за повісткою?', ['8073-10:210-1']))).toEqual([
      'missed-summons',
      'tcc-fine',
    ]);
  });

  it('returns at most three distinct guides for any text', async () => {
    const question = fc.constantFrom(...GUIDES.flatMap((guide) => guide.questions));
    await fc.assert(
      fc.property(fc.array(fc.oneof(question, fc.string({ unit: 'binary' }))), (parts) => {
        const guides = findMatchingGuides(parts.join(' '));
        expect(new Set(guides).size).toBe(guides.length);
        expect(guides.length).toBeLessThanOrEqual(3);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
