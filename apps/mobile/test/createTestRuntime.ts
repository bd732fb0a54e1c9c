import { AppRuntime } from '../src/runtime/AppRuntime';
import type { AppServices } from '../src/runtime/services';
import { createTestServices, TEST_SESSION, type TestServices } from './createTestServices';

/** Returns the runtime of a signed-in user. */
export async function createTestRuntime(
  overrides?: Partial<AppServices>,
): Promise<{ runtime: AppRuntime; services: TestServices }> {
  const services = createTestServices(overrides);
  const runtime = await AppRuntime.create(services);
  await runtime.session.set(TEST_SESSION);
  return { runtime, services };
}
