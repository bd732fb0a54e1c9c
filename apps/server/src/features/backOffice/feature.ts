import { legislationReportSchema } from '@legal-rights/contracts/legislationReport';
import { createListPageSchema } from '@legal-rights/contracts/admin/lists';
import {
  reportDetailsSchema,
  reportQuerySchema,
  reportReviewSchema,
  reportSummarySchema,
} from '@legal-rights/contracts/admin/reports';
import { ADMIN_API_PATH } from '@legal-rights/contracts/admin/session';
import { statisticsQuerySchema, statisticsSchema } from '@legal-rights/contracts/admin/statistics';
import { idParamsSchema } from '@legal-rights/contracts/fields';
import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { getLegislationReport } from '../legislation/getLegislationReport.ts';
import { operatorAccess } from '../operators/operatorAccess.ts';
import { getStatistics } from './getStatistics.ts';
import { getReport, listReports } from './reports.ts';
import { reviewReport } from './reviewReport.ts';
import { serveBackOffice } from './serveBackOffice.ts';

export const backOfficeFeature: Feature = {
  name: 'Back office',
  configureApp: serveBackOffice,
  createRoutes: (context) => [
    defineRoute({
      method: 'GET',
      path: `${ADMIN_API_PATH}/reports`,
      summary: 'List reported answers and document analyses',
      access: operatorAccess,
      query: reportQuerySchema,
      response: createListPageSchema(reportSummarySchema),
      handleRequest: ({ query }) => listReports(context, query),
    }),
    defineRoute({
      method: 'GET',
      path: `${ADMIN_API_PATH}/reports/:id`,
      summary: 'Get a report with its question, answer and cited text',
      access: operatorAccess,
      params: idParamsSchema,
      response: reportDetailsSchema,
      handleRequest: ({ params }) => getReport(context, params.id),
    }),
    defineRoute({
      method: 'PUT',
      path: `${ADMIN_API_PATH}/reports/:id`,
      summary: 'Resolve or dismiss a report',
      access: operatorAccess,
      params: idParamsSchema,
      body: reportReviewSchema,
      response: reportDetailsSchema,
      handleRequest: ({ principal, params, body }) => reviewReport(context, principal.id, params.id, body),
    }),
    defineRoute({
      method: 'GET',
      path: `${ADMIN_API_PATH}/legislation`,
      summary: 'Get the state of each act and the content whose provisions have changed',
      access: operatorAccess,
      response: legislationReportSchema,
      handleRequest: () => getLegislationReport(context),
    }),
    defineRoute({
      method: 'GET',
      path: `${ADMIN_API_PATH}/statistics`,
      summary: 'Get daily counts of questions, outcomes and ratings, and answer latency',
      access: operatorAccess,
      query: statisticsQuerySchema,
      response: statisticsSchema,
      handleRequest: ({ query }) => getStatistics(context, query.dayCount),
    }),
  ],
};
