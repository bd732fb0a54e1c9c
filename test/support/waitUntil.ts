import { vi } from 'vitest';

/** `vi.waitUntil` with a timeout that holds on a loaded machine. */
export async function waitUntil(predicate: () => unknown): Promise<void> {
  await vi.waitUntil(predicate, { timeout: 20_000, interval: 20 });
}
