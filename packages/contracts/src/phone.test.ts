import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { normalizePhone } from './phone.ts';

it.each([
  '067 123-45-67',
  '(067)1234567',
  '380671234567',
  '+380 67 123 45 67',
  '+38 (067) 123–45–67',
  '8 067 123 45 67',
  '671234567',
  '00380671234567',
  '\u202a+380\u00a067\u00a0123\u00a04567\u202c',
])('normalizes %s to E.164', (input) => {
  expect(normalizePhone(input)).toBe('+380671234567');
});

it.each(['', '067 123', '06712345678', 'call 0671234567', '+999671234567'])('rejects "%s"', (input) => {
  expect(normalizePhone(input)).toBeUndefined();
});

it('ignores separators at any index', async () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', '(', ')', '.'), { minLength: 12, maxLength: 12 });
  await fc.assert(
    fc.property(separators, (values) => {
      const input = [...'+48512345678'].map((character, index) => character + values[index]).join('');
      expect(normalizePhone(input)).toBe('+48512345678');
    }),
    { seed: 1 },
  );
});
