import { formatDate, formatDayAndMonth } from './formatDate';

it('formats a date and a local timestamp', () => {
  expect(formatDate('2026-03-05')).toBe('05.03.2026');
  expect(formatDate(new Date(2027, 0, 8, 23, 59).toISOString())).toBe('08.01.2027');
});

it.each([
  ['2027-01-31T22:00:00.000Z', '1 лютого'],
  ['2027-05-31T21:00:00.000Z', '1 червня'],
  ['2027-12-31', '31 грудня'],
])('formats %s as %s', (isoDate, expectedText) => {
  expect(formatDayAndMonth(isoDate)).toBe(expectedText);
});
