import { HOTLINES } from '@legal-rights/content/hotlines';
import type { Policy } from '@legal-rights/content/policies';
import { KYIV_TIME_ZONE } from '@legal-rights/contracts/quota';
import { html } from 'hono/html';
import type { Environment } from '../../configuration/parseConfiguration.ts';
import { renderStoreLinks } from './appLinks.ts';
import { APP_NAME, renderFolderCard, type Markup, type Page } from './layout.ts';

export function formatDate(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString('uk', { timeZone: KYIV_TIME_ZONE });
}

/** A messenger's built-in browser ignores universal links, so the button uses the app's own scheme. */
export function renderAppCard(environment: Environment, appPath: string): Markup {
  return renderFolderCard(
    'Застосунок',
    html`<p>«${APP_NAME}» простими словами пояснюють, що каже закон і що робити зараз.</p>
      <div class="actions">
        <a class="button tonal" href="moiprava:/${appPath}">Відкрити в застосунку</a>
        ${renderStoreLinks(environment)}
      </div>`,
  );
}

export function renderLegalAidCard(): Markup {
  const { title, description, phone } = HOTLINES.legal_aid;
  return renderFolderCard(
    title,
    html`<p>${description}.</p>
      <div class="actions">
        <a class="button tonal" href="tel:${phone.replaceAll(' ', '')}">${phone}</a>
      </div>`,
  );
}

export function createHomePage(environment: Environment): Page {
  const title = 'Що каже закон і що робити зараз';
  return {
    title,
    content: html`<h1>Повістка, поліція, суд, робота чи житло: знайте свої права</h1>
      ${renderAppCard(environment, '/')} ${renderLegalAidCard()}`,
  };
}

export function createPolicyPage({ title, updatedOn, sections }: Policy): Page {
  const renderedSections = sections.map(
    ({ heading, paragraphs }) =>
      html`<section class="sheet">
        <h2>${heading}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </section>`,
  );
  return {
    title,
    content: html`<div>
        <h1>${title}</h1>
        <p class="stamp">Оновлено ${formatDate(updatedOn)}</p>
      </div>
      ${renderedSections}`,
  };
}
