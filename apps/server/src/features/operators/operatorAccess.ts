import { CSRF_HEADER, type OperatorSession } from '@legal-rights/contracts/admin/session';
import type { Context } from 'hono';
import { getCookie } from 'hono/cookie';
import { timingSafeEqual } from 'hono/utils/buffer';
import type { Access } from '../../http/access.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getOperatorSession } from './operatorSessions.ts';

export const SESSION_COOKIE_NAME = 'operator_session';

export function getSessionToken(http: Context): string {
  return getCookie(http, SESSION_COOKIE_NAME) ?? '';
}

/** Requires the session cookie and, because SameSite does not separate sibling subdomains, a CSRF token. */
export const operatorAccess: Access<OperatorSession> = {
  securitySchemes: {
    operatorSession: {
      type: 'apiKey',
      in: 'cookie',
      name: SESSION_COOKIE_NAME,
      description: `Methods other than GET also need the session's csrfToken in ${CSRF_HEADER}.`,
    },
  },
  async authenticateRequest(context, http) {
    const session = await getOperatorSession(context, getSessionToken(http));
    const csrfToken = http.req.header(CSRF_HEADER) ?? '';
    if (http.req.method !== 'GET' && !(await timingSafeEqual(csrfToken, session.csrfToken))) {
      throw new ApiError('forbidden', `${CSRF_HEADER} must be the session's csrfToken`);
    }
    return session;
  },
};
