import { createProvisionId } from '@legal-rights/content/sources';
import {
  actListResponseSchema,
  MAX_PROVISION_CHECK_COUNT,
  provisionChangesRequestSchema,
  provisionChangesResponseSchema,
  provisionQuerySchema,
  provisionResponseSchema,
} from '@legal-rights/contracts/legislation';
import type { Feature } from '../../feature.ts';
import { publicAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { limitRequests } from '../../http/limitRequests.ts';
import { legislationConfigurationSchema } from './configuration.ts';
import { getProvision } from './getProvision.ts';
import { listActs } from './listActs.ts';
import { importMissingActsJob, updateLegislationJob } from './updateLegislationJob.ts';

/** How soon a replica serves an act that another process imported. */
const REFRESH_INTERVAL_MS = 30_000;
const MAX_CHECK_ENTRY_BYTES = 128;
/** Validating a full request takes as long as dozens of reads. */
const CHECKS_PER_MINUTE = 120;

export const legislationFeature: Feature = {
  name: 'Legislation',
  configurationSchema: legislationConfigurationSchema,
  jobs: [updateLegislationJob, importMissingActsJob],
  configureApp(app, context) {
    app.use('/provisions/changes', limitRequests(context, CHECKS_PER_MINUTE));
  },
  start({ legislation, logger, resources }) {
    resources.use(
      setInterval(() => {
        legislation
          .refreshIndex()
          .catch((error: unknown) => logger.error({ err: error }, 'Index refresh failed'));
      }, REFRESH_INTERVAL_MS),
    );
  },
  getHealth({ legislation: { index, embedder, missingActCount, requiresCompleteIndex } }) {
    const isEmbeddingModelLoaded = embedder?.isLoaded ?? false;
    return {
      isReady: !requiresCompleteIndex || (isEmbeddingModelLoaded && missingActCount === 0),
      details: { provisionCount: index.provisionCount, isEmbeddingModelLoaded, missingActCount },
    };
  },
  createRoutes: (context) => [
    defineRoute({
      method: 'GET',
      path: '/acts',
      summary: 'List the acts that answers draw on',
      access: publicAccess,
      response: actListResponseSchema,
      handleRequest: () => listActs(context),
    }),
    defineRoute({
      method: 'GET',
      path: '/provisions',
      summary: 'Get the official text of a provision, in its current or its cited wording',
      access: publicAccess,
      query: provisionQuerySchema,
      response: provisionResponseSchema,
      handleRequest: ({ query }) => getProvision(context, query),
    }),
    defineRoute({
      method: 'POST',
      path: '/provisions/changes',
      summary: 'Select the provisions whose wording no longer has the given hash',
      access: publicAccess,
      body: provisionChangesRequestSchema,
      maxBodyBytes: MAX_PROVISION_CHECK_COUNT * MAX_CHECK_ENTRY_BYTES,
      response: provisionChangesResponseSchema,
      handleRequest: ({ body }) => ({
        provisions: body.provisions.filter(({ actId, article, hash }) =>
          context.legislation.index.hasWordingChanged(createProvisionId(actId, article), hash),
        ),
      }),
    }),
  ],
};
