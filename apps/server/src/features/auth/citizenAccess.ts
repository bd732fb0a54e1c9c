import type { Row } from '../../database/database.ts';
import type { Access } from '../../http/access.ts';
import { ApiError } from '../../http/ApiError.ts';
import { assertProPlan, type LockedErrorCode } from '../quota/plan.ts';
import { verifyAccessToken } from './tokens.ts';

/** Every request runs this query, and through Prisma it takes three times the CPU time. */
const SESSION_QUERY = {
  name: 'findSession',
  text: `
    SELECT "acknowledgedGeneration", "User".id, "authUid", phone, email, "displayName", plan, "proExpiresAt",
      locale, "User"."createdAt"
    FROM "Session" JOIN "User" ON "User".id = "userId" WHERE "Session".id = $1`,
};

type SessionRow = Row<'User'> & Pick<Row<'Session'>, 'acknowledgedGeneration'>;

/** A signed-in citizen. The session is read on every request, so sign-out and deletion apply at once. */
export const citizenAccess: Access<Row<'User'>> = {
  securitySchemes: { citizenToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
  async authenticateRequest(context, http) {
    const token = /^Bearer +(\S+)$/i.exec(http.req.header('Authorization') ?? '')?.[1] ?? '';
    const { sid, generation } = await verifyAccessToken(context, token);
    const [session] = (await context.pool.query<SessionRow>({ ...SESSION_QUERY, values: [sid] })).rows;
    if (!session) throw new ApiError('unauthorized', 'The session has been revoked');
    const { acknowledgedGeneration, ...user } = session;
    if (acknowledgedGeneration < generation) {
      await context.db.orm.public.Session.where({ id: sid })
        .where((row) => row.acknowledgedGeneration.lt(generation))
        .updateAndCount({ acknowledgedGeneration: generation });
    }
    http.set('userId', user.id);
    return user;
  },
};

/** A citizen with the PRO plan in effect. Any other citizen gets `errorCode` before the body is read. */
export function createProAccess(errorCode: LockedErrorCode): Access<Row<'User'>> {
  return {
    ...citizenAccess,
    async authenticateRequest(context, http) {
      const user = await citizenAccess.authenticateRequest(context, http);
      assertProPlan(user, context.clock.now(), errorCode);
      return user;
    },
  };
}
