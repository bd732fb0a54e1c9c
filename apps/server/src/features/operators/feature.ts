import { auditEntrySchema, auditQuerySchema } from '@legal-rights/contracts/admin/audit';
import { createListPageSchema } from '@legal-rights/contracts/admin/lists';
import {
  ADMIN_API_PATH,
  operatorCredentialsSchema,
  operatorSessionSchema,
} from '@legal-rights/contracts/admin/session';
import { deleteCookie, setCookie } from 'hono/cookie';
import type { Feature } from '../../feature.ts';
import { publicAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { getClientAddress } from '../../http/getClientAddress.ts';
import { getPublicOrigin } from '../../http/getPublicOrigin.ts';
import { listAuditEntries } from './auditLog.ts';
import { getSessionToken, operatorAccess, SESSION_COOKIE_NAME } from './operatorAccess.ts';
import {
  createOperatorSession,
  deleteOperatorSession,
  getOperatorSession,
  SESSION_TTL_SECONDS,
} from './operatorSessions.ts';

export const operatorsFeature: Feature = {
  name: 'Operators',
  createRoutes: (context) => [
    defineRoute({
      method: 'POST',
      path: `${ADMIN_API_PATH}/session`,
      summary: 'Sign an operator in and set the session cookie',
      access: publicAccess,
      body: operatorCredentialsSchema,
      response: operatorSessionSchema,
      async handleRequest({ body, http }) {
        const token = await createOperatorSession(context, body, getClientAddress(context, http));
        setCookie(http, SESSION_COOKIE_NAME, token, {
          path: ADMIN_API_PATH,
          httpOnly: true,
          sameSite: 'Strict',
          secure: getPublicOrigin(context, http).startsWith('https:'),
          maxAge: SESSION_TTL_SECONDS,
        });
        return getOperatorSession(context, token);
      },
    }),
    defineRoute({
      method: 'GET',
      path: `${ADMIN_API_PATH}/session`,
      summary: 'Get the signed-in operator and the CSRF token',
      access: operatorAccess,
      response: operatorSessionSchema,
      handleRequest: ({ principal }) => principal,
    }),
    defineRoute({
      method: 'DELETE',
      path: `${ADMIN_API_PATH}/session`,
      summary: 'Sign the operator out',
      access: operatorAccess,
      async handleRequest({ http }) {
        await deleteOperatorSession(context, getSessionToken(http));
        deleteCookie(http, SESSION_COOKIE_NAME, { path: ADMIN_API_PATH });
      },
    }),
    defineRoute({
      method: 'GET',
      path: `${ADMIN_API_PATH}/audit`,
      summary: 'List the audit log',
      access: operatorAccess,
      query: auditQuerySchema,
      response: createListPageSchema(auditEntrySchema),
      handleRequest: ({ query }) => listAuditEntries(context, query),
    }),
  ],
};
