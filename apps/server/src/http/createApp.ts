import { Hono } from 'hono';
import { generateSpecs } from 'hono-openapi';
import { secureHeaders } from 'hono/secure-headers';
import packageJson from '../../package.json' with { type: 'json' };
import type { ServerContext } from '../context.ts';
import type { Feature } from '../feature.ts';
import type { SecuritySchemes } from './access.ts';
import { ApiError } from './ApiError.ts';
import { createHealthFeature } from './createHealthFeature.ts';
import { logRequests } from './logRequests.ts';
import { registerRoute } from './registerRoute.ts';
import { respondWithError } from './respondWithError.ts';

/** Right for JSON. A route that serves a page or a public file sets its own values. */
const DEFAULT_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Cross-Origin-Resource-Policy': 'same-site',
};

export function createApp(context: ServerContext, features: Feature[]): Hono {
  const app = new Hono();
  app.onError(respondWithError);
  app.notFound((http) => respondWithError(new ApiError('not_found', 'The route does not exist'), http));
  app.use(logRequests(context.logger));
  app.use(secureHeaders({ crossOriginResourcePolicy: false, xFrameOptions: 'DENY' }));
  app.use(async (http, next) => {
    await next();
    for (const [name, value] of Object.entries(DEFAULT_HEADERS)) {
      if (!http.res.headers.has(name)) http.res.headers.set(name, value);
    }
  });

  for (const feature of features) feature.configureApp?.(app, context);

  const securitySchemes: SecuritySchemes = {};
  for (const feature of [createHealthFeature(features), ...features]) {
    for (const route of feature.createRoutes?.(context) ?? []) {
      registerRoute(app, context, route, feature.name);
      Object.assign(securitySchemes, route.access.securitySchemes);
    }
  }

  let openApiDocument: Promise<object> | undefined;
  app.get('/openapi.json', async (http) => {
    openApiDocument ??= generateSpecs(app, {
      defaultValidationErrorResponse: false,
      documentation: {
        info: {
          title: 'Legal Rights API',
          description: 'API of the phone app and the back office.',
          version: packageJson.version,
        },
        components: { securitySchemes },
      },
    });
    return http.json(await openApiDocument);
  });
  return app;
}
