import type { Feature } from '../../feature.ts';
import { limitRequests } from '../../http/limitRequests.ts';

/** Generous, because many subscribers of a mobile network share one address. */
const REQUESTS_PER_MINUTE = 1200;

/** Bounds every route, also the public ones without a limit of their own. */
export const requestLimitFeature: Feature = {
  name: 'Request limit',
  configureApp(app, context) {
    app.use(limitRequests(context, REQUESTS_PER_MINUTE));
  },
};
