import type { ServerContext } from '../../context.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { OperationalError } from '../../logging/OperationalError.ts';
import { importLegislation } from './importLegislation.ts';

/** Checks every act daily. One run at a time across replicas keeps the requests within the Rada's limits. */
export const updateLegislationJob: Job = {
  name: 'update-legislation',
  cron: '10 5 * * *',
  queueOptions: { policy: 'exclusive', expireInSeconds: 2 * 3600, retryLimit: 3, retryDelay: 900 },
  async runJob(context, _payload, signal) {
    await importLegislation(context, context.legislation.source, {
      signal,
      onProgress({ actId, outcome, errorMessage }) {
        if (errorMessage)
          context.logger.error({ actId, err: new OperationalError(errorMessage) }, 'Act update failed');
        else context.logger.info({ actId, outcome }, 'Act checked');
      },
    });
    await context.legislation.refreshIndex();
  },
};

/** A new deployment cannot wait for the daily run: it is not ready until it has every act. */
export const importMissingActsJob: Job = {
  name: 'import-missing-acts',
  cron: '* * * * *',
  async runJob(context: ServerContext) {
    const { requiresCompleteIndex, missingActCount } = context.legislation;
    if (!requiresCompleteIndex || missingActCount === 0) return;
    await enqueueJob(context, updateLegislationJob, {}, { singletonSeconds: 3600 });
  },
};
