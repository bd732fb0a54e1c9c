import { cors } from 'hono/cors';
import type { Feature } from '../../apps/server/src/feature.ts';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Lets the web build of the app, which is served from another loopback port, call the API. */
export const corsFeature: Feature = {
  name: 'CORS',
  configureApp(app) {
    app.use(
      cors({
        origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
        exposeHeaders: ['Retry-After', 'Content-Disposition'],
        maxAge: 600,
      }),
    );
  },
};
