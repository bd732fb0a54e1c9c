import type { Context } from 'hono';
import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { ICON_PATH, STYLESHEET_PATH } from './pageAssets.ts';

export const APP_NAME = 'Мої права';
export const ACCOUNT_DELETION_PATH = '/delete-account';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'";

/** The result of the `html` tag, which escapes every interpolated string. */
export type Markup = ReturnType<typeof html>;

export interface Page {
  title: string;
  content: Markup;
  head?: Markup;
  status?: ContentfulStatusCode;
}

export function renderFolderCard(label: string, content: Markup): Markup {
  return html`<section>
    <p class="tab">${label}</p>
    <div class="sheet">${content}</div>
  </section>`;
}

export function respondWithPage(
  http: Context,
  { title, content, head, status = 200 }: Page,
): Response | Promise<Response> {
  const document = html`<!doctype html>
    <html lang="uk">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="referrer" content="same-origin" />
        <title>${title} · ${APP_NAME}</title>
        ${head}
        <link rel="icon" href="${ICON_PATH}" />
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
      </head>
      <body>
        <header>
          <a href="/"><img src="${ICON_PATH}" alt="" width="32" height="32" />${APP_NAME}</a>
        </header>
        <main>${content}</main>
        <footer>
          <nav>
            <a href="/privacy">Приватність</a>
            <a href="/terms">Умови</a>
            <a href="${ACCOUNT_DELETION_PATH}">Видалення даних</a>
          </nav>
          <p>Це не державний сервіс. Застосунок не замінює адвоката.</p>
        </footer>
      </body>
    </html>`;
  return http.html(document, status, { 'Content-Security-Policy': CONTENT_SECURITY_POLICY });
}
