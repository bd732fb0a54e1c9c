import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { setSuccessHeaders } from '../../../apps/server/src/http/setSuccessHeaders.ts';

/** Serves an exported single-page build on a free loopback port. */
export function serveWebApp(root: string): Promise<{ url: string; close: () => void }> {
  const app = new Hono()
    // These file names contain a content hash.
    .on('GET', ['/_expo/*', '/assets/*'], setSuccessHeaders({ 'Cache-Control': 'max-age=3600, immutable' }))
    .use(serveStatic({ root }))
    .use(serveStatic({ root, path: 'index.html' }));
  return new Promise((resolve) => {
    const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }, ({ port }) => {
      resolve({ url: `http://127.0.0.1:${port}`, close: () => void server.close() });
    });
  });
}
