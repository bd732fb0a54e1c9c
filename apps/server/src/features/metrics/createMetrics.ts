import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { BaseContext } from '../../context.ts';
import { listActStatuses } from '../legislation/listActs.ts';

/** From a read to an answer that times out. */
const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.2, 0.5, 1, 2.5, 5, 10, 20, 30];

export interface Metrics {
  registry: Registry;
  requestDurations: Histogram<'method' | 'route' | 'status'>;
  requestErrors: Counter<'code'>;
}

function registerStateGauges(context: BaseContext, registry: Registry): void {
  const { pool, jobQueue, logger } = context;

  function registerGauge(
    options: { name: string; help: string; labelNames: string[] },
    setValues: (gauge: Gauge) => void | Promise<void>,
  ): void {
    new Gauge({
      ...options,
      registers: [registry],
      async collect(): Promise<void> {
        this.reset();
        try {
          await setValues(this);
        } catch (error) {
          // A rejection would fail the whole scrape, just when a database outage makes it needed.
          logger.warn({ err: error, metric: options.name }, 'Metric collection failed');
        }
      },
    });
  }

  registerGauge(
    {
      name: 'database_connections',
      help: 'Pooled connections, and callers that wait for one',
      labelNames: ['state'],
    },
    (gauge) => {
      gauge.set({ state: 'idle' }, pool.idleCount);
      gauge.set({ state: 'active' }, pool.totalCount - pool.idleCount);
      gauge.set({ state: 'waiting' }, pool.waitingCount);
    },
  );
  registerGauge(
    { name: 'queued_jobs', help: 'Jobs that wait for a worker of any replica', labelNames: ['queue'] },
    async (gauge) => {
      for (const { name, queuedCount } of await jobQueue.getQueues()) gauge.set({ queue: name }, queuedCount);
    },
  );
  registerGauge(
    {
      name: 'legislation_confirmed_timestamp_seconds',
      help: 'When the Rada API last confirmed the edition of an act; 0 if never',
      labelNames: ['act'],
    },
    async (gauge) => {
      for (const { actId, confirmedAt } of await listActStatuses(context))
        gauge.set({ act: actId }, new Date(confirmedAt ?? 0).getTime() / 1000);
    },
  );
}

export function createMetrics(context: BaseContext): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerStateGauges(context, registry);
  return {
    registry,
    requestDurations: new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Time to the response, by route pattern',
      labelNames: ['method', 'route', 'status'],
      buckets: DURATION_BUCKETS_SECONDS,
      registers: [registry],
    }),
    requestErrors: new Counter({
      name: 'http_request_errors_total',
      help: 'Error responses, by error code of the API',
      labelNames: ['code'],
      registers: [registry],
    }),
  };
}
