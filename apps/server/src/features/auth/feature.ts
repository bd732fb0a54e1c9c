import {
  codeRequestSchema,
  codeResponseSchema,
  refreshRequestSchema,
  tokenResponseSchema,
  verifyRequestSchema,
} from '@legal-rights/contracts/auth';
import { secondsInHour } from 'date-fns/constants';
import { parseConfiguration } from '../../configuration/parseConfiguration.ts';
import type { Feature } from '../../feature.ts';
import { publicAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { getClientAddress } from '../../http/getClientAddress.ts';
import { consumeRateLimit, deleteExpiredRateLimits, type RateLimit } from '../../security/rateLimits.ts';
import { authConfigurationSchema } from './configuration.ts';
import { requestSignInCode } from './requestSignInCode.ts';
import { createSession, deleteExpiredSessions, deleteSession, refreshSession } from './sessions.ts';
import { deleteExpiredCodes, redeemCode } from './verificationCodes.ts';

const VERIFICATION_LIMIT: RateLimit = {
  name: 'verifications_per_address',
  points: 100,
  durationSeconds: secondsInHour,
};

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
        async handleRequest({ body: { phone, code }, http }) {
          await consumeRateLimit(context, VERIFICATION_LIMIT, getClientAddress(context, http));
          await redeemCode(context, { subject: phone, target: phone, code });
          return createSession(context, phone);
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
