import { Hono } from 'hono';
import { routePath } from 'hono/route';
import { object, string } from 'yup';
import { parseConfiguration } from '../../configuration/parseConfiguration.ts';
import { portSchema } from '../../configuration/variableSchemas.ts';
import type { Feature } from '../../feature.ts';
import { listenForRequests } from '../../http/listenForRequests.ts';
import { convertToApiError } from '../../http/respondWithError.ts';
import { memoizeByObject } from '../../memoizeByObject.ts';
import { createMetrics } from './createMetrics.ts';

const configurationSchema = object({ METRICS_HOST: string().default('127.0.0.1'), METRICS_PORT: portSchema });

const getMetrics = memoizeByObject(createMetrics);

/** Prometheus metrics, on a port of their own so that the public proxy cannot expose them. */
export const metricsFeature: Feature = {
  name: 'Metrics',
  configurationSchema,
  configureApp(app, context) {
    if (!context.environment.METRICS_PORT) return;
    const { requestDurations, requestErrors } = getMetrics(context);
    app.use(async (http, next) => {
      const stopTimer = requestDurations.startTimer();
      await next();
      stopTimer({ method: http.req.method, route: routePath(http, -1), status: http.res.status });
      if (http.error) requestErrors.inc({ code: convertToApiError(http.error).code });
    });
  },
  async start(context) {
    const { METRICS_HOST, METRICS_PORT } = parseConfiguration(configurationSchema, context.environment);
    if (METRICS_PORT === undefined) return;
    const { registry } = getMetrics(context);
    const app = new Hono().get('/metrics', async (http) =>
      http.text(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
    );
    const port = await listenForRequests(context, app, {
      host: METRICS_HOST,
      port: METRICS_PORT,
      variableNames: 'METRICS_HOST and METRICS_PORT',
    });
    context.logger.info({ port }, 'Metrics server started');
  },
};
