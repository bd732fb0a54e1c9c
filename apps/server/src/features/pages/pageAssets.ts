import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@legal-rights/content/brand';
import type { Hono } from 'hono';
import { setSuccessHeaders } from '../../http/setSuccessHeaders.ts';

export const STYLESHEET_PATH = '/assets/pages.css';
export const ICON_PATH = '/assets/icon.svg';

const FONT_STYLESHEETS = ['ibm-plex-sans/400.css', 'ibm-plex-sans/600.css', 'ibm-plex-mono/500.css'].map(
  (name) => fileURLToPath(import.meta.resolve(`@fontsource/${name}`)),
);

function declareColors(colors: Colors): string {
  const variables = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${variables.join(' ')} }`;
}

/** Fonts come from this server, so that no third party learns who opens a lawyer's page. */
export function servePageAssets(app: Hono): void {
  const stylesheet = [
    ...FONT_STYLESHEETS.map((path) => readFileSync(path, 'utf8')),
    declareColors(LIGHT_COLORS),
    `@media (prefers-color-scheme: dark) { ${declareColors(DARK_COLORS)} }`,
    readFileSync(join(import.meta.dirname, 'pages.css'), 'utf8'),
  ].join('\n');

  app.get('/assets/*', setSuccessHeaders({ 'Cache-Control': 'public, max-age=3600' }));
  app.get(STYLESHEET_PATH, (http) =>
    http.body(stylesheet, 200, { 'Content-Type': 'text/css; charset=utf-8' }),
  );
  app.get(ICON_PATH, serveStatic({ path: join(import.meta.dirname, 'icon.svg') }));
  for (const root of new Set(FONT_STYLESHEETS.map(dirname))) {
    app.get(
      '/assets/files/*',
      serveStatic({ root, rewriteRequestPath: (path) => path.replace('/assets', '') }),
    );
  }
}
