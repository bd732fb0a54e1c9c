import { createHmac } from 'node:crypto';
import type { BaseContext } from '../context.ts';

/** Keyed digest for values that are few enough to enumerate: codes, phone numbers, IP addresses. */
export function computeHmac(context: BaseContext, ...values: string[]): string {
  return createHmac('sha256', context.configuration.HASH_SECRET).update(JSON.stringify(values)).digest('hex');
}
