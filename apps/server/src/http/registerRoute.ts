import { errorResponseSchema } from '@legal-rights/contracts/errors';
import type { Hono, MiddlewareHandler } from 'hono';
import { describeRoute, resolver, validator, type ResponsesWithResolver } from 'hono-openapi';
import type { Schema } from 'yup';
import type { ServerContext } from '../context.ts';
import type { Route } from './defineRoute.ts';
import { limitBody } from './limitBody.ts';
import { createStandardSchema } from './standardSchema.ts';

declare module 'hono' {
  interface ContextVariableMap {
    principal: unknown;
  }
}

function describeResponse(description: string, schema?: Schema<unknown>): ResponsesWithResolver[string] {
  return {
    description,
    content: schema && { 'application/json': { schema: resolver(createStandardSchema(schema)) } },
  };
}

function createValidators(route: Route): MiddlewareHandler[] {
  const targets = [
    ['param', route.params],
    ['query', route.query],
    ['header', route.headers],
    ['json', route.body],
  ] as const;
  return targets.flatMap(([target, schema]) =>
    schema ? validator(target, createStandardSchema(schema)) : [],
  );
}

/** Adds a route's pipeline: OpenAPI description, access check, body limit, validation, handler. */
export function registerRoute(app: Hono, context: ServerContext, route: Route, tag: string): void {
  const { status = 200 } = route;
  const handlers: MiddlewareHandler[] = [
    describeRoute({
      summary: route.summary,
      tags: [tag],
      security: Object.keys(route.access.securitySchemes).map((name) => ({ [name]: [] })),
      responses: {
        [route.response ? status : 204]: describeResponse('Success', route.response),
        default: describeResponse('Error', errorResponseSchema),
      },
      ...route.openApi,
    }),
    async (http, next) => {
      http.set('principal', await route.access.authenticateRequest(context, http));
      using _permit = route.acquirePermit?.(http.get('principal'));
      await next();
    },
    ...(route.method === 'GET' ? [] : [limitBody(route.maxBodyBytes)]),
    ...createValidators(route),
    async (http) => {
      const result = await route.handleRequest({
        principal: http.get('principal'),
        params: http.req.valid('param' as never),
        query: http.req.valid('query' as never),
        headers: http.req.valid('header' as never),
        body: http.req.valid('json' as never),
        http,
      });
      if (result instanceof Response) return result;
      return route.response ? http.json(result, status) : http.body(null, 204);
    },
  ];
  app.on(route.method, [route.path], ...handlers);
}
