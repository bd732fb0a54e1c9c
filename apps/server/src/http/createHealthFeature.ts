import { boolean, object } from 'yup';
import type { Feature } from '../feature.ts';
import { publicAccess } from './access.ts';
import { ApiError } from './ApiError.ts';
import { defineRoute } from './defineRoute.ts';

/** Probes that aggregate the health of `features`. */
export function createHealthFeature(features: Feature[]): Feature {
  return {
    name: 'Health',
    createRoutes: (context) => [
      defineRoute({
        method: 'GET',
        path: '/health/live',
        summary: 'Liveness: 200 while the process responds',
        access: publicAccess,
        response: object({ isAlive: boolean().required() }),
        handleRequest: () => ({ isAlive: true }),
      }),
      ...['/health', '/health/ready'].map((path) =>
        defineRoute({
          method: 'GET',
          path,
          summary: 'Readiness: 200 when the server can answer questions, otherwise 503',
          access: publicAccess,
          response: object({ isReady: boolean().required() }),
          async handleRequest({ http }) {
            await context.pool.query('SELECT 1').catch((cause: unknown) => {
              throw new ApiError('service_unavailable', 'The database is unreachable', { cause });
            });
            const reports = features.flatMap((feature) => feature.getHealth?.(context) ?? []);
            const isReady = reports.every((report) => report.isReady);
            const details = Object.fromEntries(reports.flatMap((report) => Object.entries(report.details)));
            return http.json({ isReady, ...details }, isReady ? 200 : 503);
          },
        }),
      ),
    ],
  };
}
