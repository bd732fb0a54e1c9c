import { DISCLAIMER } from './disclaimer.ts';
import { PRIVACY_POLICY } from './privacyPolicy.ts';
import { TERMS_OF_USE } from './termsOfUse.ts';

export const POLICIES = { disclaimer: DISCLAIMER, privacy: PRIVACY_POLICY, terms: TERMS_OF_USE } as const;

export type PolicyId = keyof typeof POLICIES;

export function isPolicyId(value: string): value is PolicyId {
  return Object.hasOwn(POLICIES, value);
}
