import type { Database, Row } from '../../database/database.ts';
import type { Access } from '../../http/access.ts';
import { ApiError } from '../../http/ApiError.ts';
import { memoizeByObject } from '../../memoizeByObject.ts';
import { assertProPlan, type LockedErrorCode } from '../quota/plan.ts';
import { verifyToken } from './tokens.ts';

// Every request runs this query, and preparing it halves its CPU time.
const prepareSessionQuery = memoizeByObject((db: Database) =>
  db.prepare({ id: 'pg/uuid@1' }, ({ id }) =>
    db.orm.public.Session.where((session) => session.id.eq(id))
      .include('user')
      .prepared.first(),
  ),
);

/** A signed-in citizen. The session is read on every request, so sign-out and deletion apply at once. */
export const citizenAccess: Access<Row<'User'>> = {
  securitySchemes: { citizenToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
  async authenticateRequest(context, http) {
    const token = /^Bearer +(\S+)$/i.exec(http.req.header('Authorization') ?? '')?.[1] ?? '';
    const { sid, generation } = await verifyToken(context, 'access', token);
    const sessionQuery = await prepareSessionQuery(context.db);
    const session = await sessionQuery.query(context.db.runtime(), { id: sid });
    if (!session) throw new ApiError('unauthorized', 'The session has been revoked');
    if (session.acknowledgedGeneration < generation) {
      await context.db.orm.public.Session.where({ id: sid })
        .where((row) => row.acknowledgedGeneration.lt(generation))
        .updateAndCount({ acknowledgedGeneration: generation });
    }
    http.set('userId', session.userId);
    return session.user;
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
