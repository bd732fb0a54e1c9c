import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { ADMIN_PATH } from '@legal-rights/contracts/admin/session';
import type { Hono } from 'hono';
import { compress } from 'hono/compress';
import { ApiError } from '../../http/ApiError.ts';
import { setSuccessHeaders } from '../../http/setSuccessHeaders.ts';

const ADMIN_DIRECTORY = join(import.meta.dirname, '../../../../admin');

/** Material UI injects its styles, and a selected photo is previewed from a data URL. */
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; base-uri 'none'; form-action 'self'; frame-ancestors 'none'";

/** Serves the output of `npm run build`. Routes of the single-page app are in the URL fragment. */
export function serveBackOffice(app: Hono): void {
  const serveFile = serveStatic({
    root: ADMIN_DIRECTORY,
    rewriteRequestPath: (path) => path.replace(ADMIN_PATH, '/dist'),
  });
  app.get(ADMIN_PATH, (http) => http.redirect(`${ADMIN_PATH}/`));
  app.get(
    `${ADMIN_PATH}/`,
    setSuccessHeaders({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY }),
    serveFile,
    () => {
      throw new ApiError('not_found', 'The back office is not built. Run `npm run build`.');
    },
  );
  app.get(
    `${ADMIN_PATH}/assets/*`,
    setSuccessHeaders({ 'Cache-Control': 'public, max-age=31536000, immutable' }),
    compress(),
    serveFile,
  );
}
