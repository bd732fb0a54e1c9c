import {
  documentPageQuerySchema,
  documentPageSchema,
  documentResponseSchema,
  documentUploadResponseSchema,
  MAX_PAGE_BYTES,
  MAX_PAGE_COUNT,
} from '@legal-rights/contracts/documents';
import { idParamsSchema } from '@legal-rights/contracts/fields';
import { idempotencyHeadersSchema, MAX_QUESTION_LENGTH } from '@legal-rights/contracts/questions';
import type { DescribeRouteOptions } from 'hono-openapi';
import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { citizenAccess, createProAccess } from '../auth/citizenAccess.ts';
import { ConcurrencyLimiter } from '../questions/ConcurrencyLimiter.ts';
import { analysisJob } from './analysisJob.ts';
import { deleteExpiredPages } from './deleteExpiredPages.ts';
import { createDocumentContext, documentsConfigurationSchema } from './documentContext.ts';
import { getDocument, getDocumentPage } from './getDocument.ts';
import { uploadDocument } from './uploadDocument.ts';

/** Each upload is held in memory until it is stored. */
const MAX_ACTIVE_UPLOAD_COUNT = 12;
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const UPLOAD_BODY: DescribeRouteOptions['requestBody'] = {
  required: true,
  content: {
    'multipart/form-data': {
      schema: {
        type: 'object',
        required: ['pages'],
        properties: {
          pages: {
            type: 'array',
            minItems: 1,
            maxItems: MAX_PAGE_COUNT,
            items: { type: 'string', format: 'binary' },
          },
          question: { type: 'string', maxLength: MAX_QUESTION_LENGTH },
        },
      },
    },
  },
};

export const documentsFeature: Feature = {
  name: 'Documents',
  configurationSchema: documentsConfigurationSchema,
  jobs: [analysisJob, { name: 'delete-expired-pages', cron: '*/10 * * * *', runJob: deleteExpiredPages }],
  start({ textRecognizer, logger }) {
    if (textRecognizer.isAvailable) return;
    logger.warn(
      'Document analysis is off: install tesseract-ocr and tesseract-ocr-script-cyrl, then restart',
    );
  },
  createRoutes(serverContext) {
    const context = createDocumentContext(serverContext);
    const uploadLimiter = new ConcurrencyLimiter(MAX_ACTIVE_UPLOAD_COUNT);
    return [
      defineRoute({
        method: 'POST',
        path: '/documents',
        summary: 'Upload the pages of a document and start its analysis',
        access: createProAccess('document_locked'),
        headers: idempotencyHeadersSchema,
        maxBodyBytes: MAX_PAGE_COUNT * MAX_PAGE_BYTES + MULTIPART_OVERHEAD_BYTES,
        status: 202,
        response: documentUploadResponseSchema,
        openApi: { requestBody: UPLOAD_BODY },
        acquirePermit: ({ id }) => uploadLimiter.acquirePermit(id),
        handleRequest: ({ principal, http, headers }) =>
          uploadDocument(context, principal.id, http.req.raw, headers['idempotency-key']),
      }),
      defineRoute({
        method: 'GET',
        path: '/documents/:id',
        summary: 'Get the status and result of an analysis',
        access: citizenAccess,
        params: idParamsSchema,
        response: documentResponseSchema,
        handleRequest: ({ principal, params }) => getDocument(context, principal.id, params.id),
      }),
      defineRoute({
        method: 'GET',
        path: '/documents/:id/page',
        summary: 'Get the image of one page',
        access: citizenAccess,
        params: idParamsSchema,
        query: documentPageQuerySchema,
        response: documentPageSchema,
        handleRequest: ({ principal, params, query }) =>
          getDocumentPage(context, principal.id, params.id, query.pageNumber),
      }),
    ];
  },
};
