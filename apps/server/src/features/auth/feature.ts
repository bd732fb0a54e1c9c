import {
  codeRequestSchema,
  codeResponseSchema,
  refreshRequestSchema,
  tokenResponseSchema,
  verifyRequestSchema,
} from '@legal-rights/contracts/auth';
import { parseConfiguration } from '../../configuration/parseConfiguration.ts';
import type { Feature } from '../../feature.ts';
import { publicAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { getClientAddress } from '../../http/getClientAddress.ts';
import { deleteExpiredRateLimits } from '../../security/rateLimits.ts';
import { authConfigurationSchema } from './configuration.ts';
import { requestSignInCode } from './requestSignInCode.ts';
import { createSession, deleteExpiredSessions, deleteSession, refreshSession } from './sessions.ts';
import { deleteExpiredCodes } from './verificationCodes.ts';
import { verifySignInCode } from './verifySignInCode.ts';

export const authFeature: Feature = {
  name: 'Sign-in',
  configurationSchema: authConfigurationSchema,
  jobs: [
    {
      name: 'delete-expired-credentials',
      cron: '10 * * * *',
      async runJob(context) {
        await deleteExpiredCodes(context);
        await deleteExpiredSessions(context);
        await deleteExpiredRateLimits(context);
      },
    },
  ],
  createRoutes(context) {
    const configuration = parseConfiguration(authConfigurationSchema, context.environment);
    return [
      defineRoute({
        method: 'POST',
        path: '/auth/code',
        summary: 'Send a sign-in code by SMS or to the confirmed email address',
        access: publicAccess,
        body: codeRequestSchema,
        response: codeResponseSchema,
        handleRequest: ({ body, http }) =>
          requestSignInCode(context, configuration, body, getClientAddress(context, http)),
      }),
      defineRoute({
        method: 'POST',
        path: '/auth/verify',
        summary: 'Exchange a sign-in code for tokens',
        access: publicAccess,
        body: verifyRequestSchema,
        response: tokenResponseSchema,
        async handleRequest({ body, http }) {
          await verifySignInCode(context, body, getClientAddress(context, http));
          return createSession(context, body.phone);
        },
      }),
      defineRoute({
        method: 'POST',
        path: '/auth/refresh',
        summary: 'Exchange a refresh token for new tokens',
        access: publicAccess,
        body: refreshRequestSchema,
        response: tokenResponseSchema,
        handleRequest: ({ body }) => refreshSession(context, body.refreshToken),
      }),
      defineRoute({
        method: 'POST',
        path: '/auth/sign-out',
        summary: 'Revoke the session and its tokens',
        access: publicAccess,
        body: refreshRequestSchema,
        handleRequest: ({ body }) => deleteSession(context, body.refreshToken),
      }),
    ];
  },
};
