import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { ErrorCode } from './errors.ts';
import { createNormalizedSchema } from './fields.ts';

const MAX_PHONE_INPUT_LENGTH = 40;

function parsePhone(text: string): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: 'UA', extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

/** Returns the E.164 form of a typed or pasted number, or undefined. The default country is Ukraine. */
export function normalizePhone(input: string): string | undefined {
  if (input.length > MAX_PHONE_INPUT_LENGTH) return undefined;
  // Contact apps wrap a copied number in bidirectional control characters.
  const text = input.replace(/[\s().\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069-]/g, '');
  // 8 was the trunk prefix until 2009, and people still write it.
  return parsePhone(text.replace(/^8(?=0\d{9}$)/, ''));
}

/** Casts to E.164. */
export const phoneSchema = createNormalizedSchema((input) => normalizePhone(input) ?? input)
  .required('phone_invalid' satisfies ErrorCode)
  .test({
    name: 'phone',
    message: 'phone_invalid' satisfies ErrorCode,
    skipAbsent: true,
    test: (phone) => normalizePhone(phone) !== undefined,
  });
