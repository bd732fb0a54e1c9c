import { idParamsSchema } from '@legal-rights/contracts/fields';
import {
  messagePageSchema,
  messageSchema,
  ratingRequestSchema,
  reportRequestSchema,
} from '@legal-rights/contracts/messages';
import { pageQuerySchema } from '@legal-rights/contracts/pagination';
import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { citizenAccess } from '../auth/citizenAccess.ts';
import { rateAnswer, reportAnswer } from './feedback.ts';
import { listMessages } from './listMessages.ts';
import { failExpiredAnswers } from './pendingAnswers.ts';

export const messagesFeature: Feature = {
  name: 'Messages',
  jobs: [{ name: 'fail-expired-answers', cron: '* * * * *', runJob: failExpiredAnswers }],
  createRoutes: (context) => [
    defineRoute({
      method: 'GET',
      path: '/conversations/:id/messages',
      summary: 'List the messages of a conversation, newest first',
      access: citizenAccess,
      params: idParamsSchema,
      query: pageQuerySchema,
      response: messagePageSchema,
      handleRequest: ({ principal, params, query }) => listMessages(context, principal.id, params.id, query),
    }),
    defineRoute({
      method: 'PUT',
      path: '/messages/:id/rating',
      summary: 'Rate an answer or remove the rating',
      access: citizenAccess,
      params: idParamsSchema,
      body: ratingRequestSchema,
      response: messageSchema,
      handleRequest: ({ principal, params, body }) => rateAnswer(context, principal.id, params.id, body),
    }),
    defineRoute({
      method: 'POST',
      path: '/messages/:id/report',
      summary: 'Report an answer to the operators',
      access: citizenAccess,
      params: idParamsSchema,
      body: reportRequestSchema,
      response: messageSchema,
      handleRequest: ({ principal, params, body }) => reportAnswer(context, principal.id, params.id, body),
    }),
  ],
};
