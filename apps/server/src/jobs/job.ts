import type { Queue, SendOptions, WorkOptions } from 'pg-boss';
import type { BaseContext, ServerContext } from '../context.ts';

/**
 * A background task. Delivery is at least once, so `runJob` must be idempotent. A payload holds identifiers,
 * never text. A payload about a citizen includes `userId`, by which account deletion finds the job.
 */
export interface Job<Payload extends object = object> {
  name: string;
  /** Schedule in Kyiv time. One replica runs each occurrence. */
  cron?: string;
  queueOptions?: Omit<Queue, 'name'>;
  workOptions?: WorkOptions;
  /** `signal` aborts when the job expires or the server shuts down. */
  runJob(context: ServerContext, payload: Payload, signal: AbortSignal): Promise<void>;
}

export async function enqueueJob<Payload extends object>(
  context: BaseContext,
  job: Job<Payload>,
  payload: Payload,
  options?: SendOptions,
): Promise<void> {
  await context.jobQueue.send(job.name, payload, options);
}
