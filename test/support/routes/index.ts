import { ACCOUNT_SAMPLES } from './accountSamples.ts';
import { CONVERSATION_SAMPLES } from './conversationSamples.ts';
import { OPERATOR_SAMPLES } from './operatorSamples.ts';
import { PUBLIC_SAMPLES } from './publicSamples.ts';
import type { RouteSamples } from './sampleRequest.ts';

export * from './routeFixture.ts';
export * from './sampleRequest.ts';

/** A valid request for each route. The access tests, the input tests and the benchmark start from it. */
export const ROUTE_SAMPLES: RouteSamples = {
  ...ACCOUNT_SAMPLES,
  ...CONVERSATION_SAMPLES,
  ...PUBLIC_SAMPLES,
  ...OPERATOR_SAMPLES,
};
