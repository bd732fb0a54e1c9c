import { FEATURES } from '../../apps/server/src/features/index.ts';
import { FakeTextRecognizer } from '../support/FakeTextRecognizer.ts';
import { createRouteFixture, ROUTE_SAMPLES } from '../support/routes/index.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';

/** Starts a server and joins each sample with the definition of its route. A page has no definition. */
export async function setUpRoutes() {
  const server = await setUpTestServer({
    createAdapters: () => ({ textRecognizer: new FakeTextRecognizer() }),
  });
  const fixture = await createRouteFixture(server.context, server.url);
  const definitions = FEATURES.flatMap((feature) => feature.createRoutes?.(server.context) ?? []);
  const routes = Object.entries(ROUTE_SAMPLES).map(([name, createSample]) => ({
    name,
    createSample: async () => createSample(fixture),
    definition: definitions.find(({ method, path }) => name === `${method} ${path}`),
  }));
  return { server, fixture, routes };
}
