import type { Context } from 'hono';
import type { BaseContext } from '../context.ts';

/** The origin that the client used. A trusted proxy keeps `Host` and terminates TLS, unless it reports `http`. */
export function getPublicOrigin(context: BaseContext, http: Context): string {
  const usesTls =
    context.configuration.TRUSTED_PROXY_COUNT > 0 && http.req.header('X-Forwarded-Proto') !== 'http';
  return `${usesTls ? 'https' : 'http'}://${new URL(http.req.url).host}`;
}
