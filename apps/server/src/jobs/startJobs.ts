import { KYIV_TIME_ZONE } from '@legal-rights/contracts/quota';
import type { ServerContext } from '../context.ts';
import { OperationalError } from '../logging/OperationalError.ts';
import type { Job } from './job.ts';

const SCHEDULED_JOB_POLLING_INTERVAL_SECONDS = 15;
/** A job that is still active after this time at shutdown is retried by another replica. */
const STOP_TIMEOUT_MS = 10_000;

async function startWorker(context: ServerContext, job: Job): Promise<void> {
  const options = {
    ...(job.cron && { pollingIntervalSeconds: SCHEDULED_JOB_POLLING_INTERVAL_SECONDS }),
    ...job.workOptions,
  };
  await context.jobQueue.work<object>(job.name, options, async (batch) => {
    try {
      for (const { data, signal } of batch) await job.runJob(context, data, signal);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'Job failed');
      // pg-boss stores the thrown error, and the original can embed user data.
      throw new OperationalError(`Job ${job.name} failed`);
    }
  });
}

/** Creates the queues. Unless `RUN_JOBS` is false, also starts their schedules and workers. */
export async function startJobs(context: ServerContext, jobs: Job[]): Promise<void> {
  const { jobQueue } = context;
  jobQueue.on('error', (error) => context.logger.error({ err: error }, 'Job queue failed'));
  await jobQueue.start();
  context.resources.defer(() => jobQueue.stop({ timeout: STOP_TIMEOUT_MS }));

  for (const job of jobs) {
    // `exclusive` keeps a slow scheduled run from overlapping with the next one.
    await jobQueue.createQueue(job.name, { ...(job.cron && { policy: 'exclusive' }), ...job.queueOptions });
  }
  if (!context.configuration.RUN_JOBS) return;
  for (const job of jobs) {
    if (job.cron) await jobQueue.schedule(job.name, job.cron, {}, { tz: KYIV_TIME_ZONE });
    await startWorker(context, job);
  }
}
