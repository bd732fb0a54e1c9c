import type { Context } from 'hono';
import type { OpenAPIDocument } from 'hono-openapi';
import type { ServerContext } from '../context.ts';

export type SecuritySchemes = NonNullable<NonNullable<OpenAPIDocument['components']>['securitySchemes']>;

/** Who may call a route. It is checked before the body is read. */
export interface Access<Principal> {
  /** OpenAPI security schemes by name. Empty for a public route. */
  securitySchemes: SecuritySchemes;
  /** Returns the caller or throws an `ApiError`. */
  authenticateRequest: (context: ServerContext, http: Context) => Principal | Promise<Principal>;
}

export const publicAccess: Access<undefined> = { securitySchemes: {}, authenticateRequest: () => undefined };
