import {
  conversationPageSchema,
  conversationQuerySchema,
  conversationSchema,
  conversationUpdateSchema,
} from '@legal-rights/contracts/conversations';
import { idParamsSchema } from '@legal-rights/contracts/fields';
import type { Feature } from '../../feature.ts';
import { ApiError } from '../../http/ApiError.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { citizenAccess } from '../auth/citizenAccess.ts';
import { deleteConversations, purgeDeletedConversations } from './deleteConversations.ts';
import { getConversation, serializeConversation } from './getConversation.ts';
import { listConversations } from './listConversations.ts';
import { renameConversation } from './renameConversation.ts';

export const conversationsFeature: Feature = {
  name: 'Conversations',
  jobs: [{ name: 'purge-deleted-conversations', cron: '20 * * * *', runJob: purgeDeletedConversations }],
  createRoutes: (context) => [
    defineRoute({
      method: 'GET',
      path: '/conversations',
      summary: 'List conversations, newest first',
      access: citizenAccess,
      query: conversationQuerySchema,
      response: conversationPageSchema,
      handleRequest: ({ principal, query }) => listConversations(context, principal.id, query),
    }),
    defineRoute({
      method: 'DELETE',
      path: '/conversations',
      summary: 'Delete all history; quota is not restored',
      access: citizenAccess,
      async handleRequest({ principal }) {
        await deleteConversations(context, { userId: principal.id });
      },
    }),
    defineRoute({
      method: 'GET',
      path: '/conversations/:id',
      summary: 'Get a conversation',
      access: citizenAccess,
      params: idParamsSchema,
      response: conversationSchema,
      handleRequest: async ({ principal, params }) =>
        serializeConversation(await getConversation(context.db, principal.id, params.id)),
    }),
    defineRoute({
      method: 'PATCH',
      path: '/conversations/:id',
      summary: 'Rename a conversation',
      access: citizenAccess,
      params: idParamsSchema,
      body: conversationUpdateSchema,
      response: conversationSchema,
      handleRequest: ({ principal, params, body }) =>
        renameConversation(context, principal.id, params.id, body.title),
    }),
    defineRoute({
      method: 'DELETE',
      path: '/conversations/:id',
      summary: 'Delete a conversation',
      access: citizenAccess,
      params: idParamsSchema,
      async handleRequest({ principal, params }) {
        const deletedCount = await deleteConversations(context, { userId: principal.id, id: params.id });
        if (deletedCount === 0) throw new ApiError('not_found', 'The conversation does not exist');
      },
    }),
  ],
};
