import { profileSchema } from '@legal-rights/contracts/profile';
import { currentSubscriptionSchema, purchaseSchema, STORES } from '@legal-rights/contracts/subscriptions';
import { mixed, object, string } from 'yup';
import type { Feature } from '../../feature.ts';
import { publicAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { citizenAccess } from '../auth/citizenAccess.ts';
import { findCurrentSubscription } from './currentSubscription.ts';
import { handleNotification } from './handleNotification.ts';
import { reconciliationJob } from './reconciliationJob.ts';
import { submitPurchase } from './submitPurchase.ts';

export const subscriptionsFeature: Feature = {
  name: 'Subscriptions',
  jobs: [reconciliationJob],
  createRoutes: (context) => [
    defineRoute({
      method: 'POST',
      path: '/subscriptions',
      summary: 'Verify a new or restored purchase and update the plan',
      access: citizenAccess,
      body: purchaseSchema,
      response: profileSchema,
      handleRequest: ({ principal, body }) => submitPurchase(context, principal.id, body),
    }),
    defineRoute({
      method: 'GET',
      path: '/subscriptions/current',
      summary: 'Get the subscription that gives access to PRO',
      access: citizenAccess,
      response: currentSubscriptionSchema,
      handleRequest: async ({ principal }) => ({
        subscription: await findCurrentSubscription(context.db, principal.id, context.clock.now()),
      }),
    }),
    defineRoute({
      method: 'POST',
      path: '/subscriptions/notifications/:store',
      summary: 'Receive a signed server notification from a store',
      access: publicAccess,
      params: object({ store: string().oneOf(STORES, 'not_found').required() }),
      body: mixed(),
      maxBodyBytes: 128 * 1024,
      response: object(),
      async handleRequest({ params, body, http }) {
        await handleNotification(context, params.store, {
          body,
          authorization: http.req.header('Authorization'),
        });
        return {};
      },
    }),
  ],
};
