import { findScrollTarget } from './findScrollTarget';

it.each([
  [[], undefined],
  [[0, 4, 5], 4],
  [[0, 7], 7],
  [[1, 2, 9], 1],
])('for citedIndexes %j returns %s', (citedIndexes, expectedIndex) => {
  expect(findScrollTarget(citedIndexes)).toBe(expectedIndex);
});
