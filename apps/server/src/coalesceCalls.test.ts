import { expect, it, vi } from 'vitest';
import { coalesceCalls } from './coalesceCalls.ts';

const context = {};

it('shares a result only between concurrent calls with the same context and arguments', async () => {
  let callCount = 0;
  const loadCount = coalesceCalls(async () => ++callCount);
  const calls = [
    loadCount(context, 'a'),
    loadCount(context, 'a'),
    loadCount(context, 'b'),
    loadCount({}, 'a'),
  ];
  expect(await Promise.all(calls)).toEqual([1, 1, 2, 3]);
  expect(await loadCount(context, 'a')).toBe(4);
});

it('does not keep a rejection', async () => {
  const loadResult = coalesceCalls(vi.fn().mockRejectedValueOnce(new Error('Refused')).mockResolvedValue(1));
  await expect(loadResult(context)).rejects.toThrow('Refused');
  expect(await loadResult(context)).toBe(1);
});
