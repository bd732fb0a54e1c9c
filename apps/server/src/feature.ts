import type { Hono } from 'hono';
import type { AnyObjectSchema } from 'yup';
import type { ServerContext } from './context.ts';
import type { Route } from './http/defineRoute.ts';
import type { Job } from './jobs/job.ts';

export interface FeatureHealth {
  isReady: boolean;
  /** Merged into the body of `GET /health`. */
  details: Record<string, unknown>;
}

/** Everything that a feature contributes to the server. `features/index.ts` lists the features. */
export interface Feature {
  /** The OpenAPI tag of the feature's routes. */
  name: string;
  /** Environment variables that are validated before the server starts. */
  configurationSchema?: AnyObjectSchema;
  jobs?: Job[];
  /** Called once per server, so the closure can hold per-process state. */
  createRoutes?: (context: ServerContext) => Route[];
  /** Registers middleware or static files, ahead of the routes of all features. */
  configureApp?: (app: Hono, context: ServerContext) => void;
  /** Awaited before the server listens. Register cleanup with `context.resources`. */
  start?: (context: ServerContext) => void | Promise<void>;
  getHealth?: (context: ServerContext) => FeatureHealth;
}
