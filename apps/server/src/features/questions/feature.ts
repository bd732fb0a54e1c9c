import { idParamsSchema } from '@legal-rights/contracts/fields';
import {
  idempotencyHeadersSchema,
  questionRequestSchema,
  questionResponseSchema,
} from '@legal-rights/contracts/questions';
import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { citizenAccess } from '../auth/citizenAccess.ts';
import { askQuestion } from './askQuestion.ts';
import { createQuestionContext, questionsConfigurationSchema } from './questionContext.ts';
import { retryAnswer } from './retryAnswer.ts';

export const questionsFeature: Feature = {
  name: 'Questions',
  configurationSchema: questionsConfigurationSchema,
  createRoutes(serverContext) {
    const context = createQuestionContext(serverContext);
    return [
      defineRoute({
        method: 'POST',
        path: '/questions',
        summary: 'Ask a question and wait for its answer',
        access: citizenAccess,
        headers: idempotencyHeadersSchema,
        body: questionRequestSchema,
        response: questionResponseSchema,
        handleRequest: ({ principal, headers, body }) =>
          askQuestion(context, principal, { ...body, idempotencyKey: headers['idempotency-key'] }),
      }),
      defineRoute({
        method: 'POST',
        path: '/messages/:id/retry',
        summary: 'Generate a failed answer again',
        access: citizenAccess,
        params: idParamsSchema,
        response: questionResponseSchema,
        handleRequest: ({ principal, params }) => retryAnswer(context, principal, params.id),
      }),
    ];
  },
};
