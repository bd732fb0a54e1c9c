import {
  ADVOCATE_REGISTER_URL,
  formatConsultationFormat,
  formatLanguages,
  formatPractice,
  formatSpecialisations,
  MESSENGER_NAMES,
} from '@legal-rights/content/lawyers';
import { createContactLinks, type ContactLink } from '@legal-rights/contracts/lawyerContacts';
import { LAWYER_SHARE_PATH, type Lawyer } from '@legal-rights/contracts/lawyers';
import { html } from 'hono/html';
import type { Environment } from '../../configuration/parseConfiguration.ts';
import { APP_NAME, renderFolderCard, type Markup, type Page } from './layout.ts';
import { formatDate, renderAppCard, renderLegalAidCard } from './textPages.ts';

/** The Open Graph tags from which messengers build a link preview. */
function renderPreviewTags(lawyer: Lawyer): Markup {
  const description = `${formatSpecialisations(lawyer.categories)}. ${lawyer.city}, ${formatPractice(lawyer.yearsPractice)}.`;
  return html`<meta name="description" content="${description}" />
    <meta property="og:type" content="profile" />
    <meta property="og:locale" content="uk_UA" />
    <meta property="og:site_name" content="${APP_NAME}" />
    <meta property="og:title" content="Адвокат ${lawyer.fullName}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${lawyer.shareUrl}" />
    ${lawyer.photoUrl && html`<meta property="og:image" content="${lawyer.photoUrl}" />`}
    <meta name="twitter:card" content="summary" />`;
}

function renderContactLink({ messenger, address, url }: ContactLink): Markup {
  return html`<a class="button" href="${url}">${MESSENGER_NAMES[messenger]} <small>${address}</small></a>`;
}

function renderDetails({ onlineConsult, languages, feeNote, certificateNumber, verifiedAt }: Lawyer): Markup {
  return html`<dl>
    <dt>Консультації</dt>
    <dd>${formatConsultationFormat(onlineConsult)}</dd>
    <dt>Мови</dt>
    <dd>${formatLanguages(languages)}</dd>
    ${
      feeNote &&
      html`<dt>Орієнтовна вартість</dt>
        <dd>${feeNote}</dd>`
    }
    ${
      verifiedAt &&
      html`<dt>Свідоцтво адвоката</dt>
        <dd>
          № ${certificateNumber}, перевірено ${formatDate(verifiedAt)}.
          <a href="${ADVOCATE_REGISTER_URL}">Єдиний реєстр адвокатів</a>
        </dd>`
    }
  </dl>`;
}

export function createLawyerPage(lawyer: Lawyer, environment: Environment): Page {
  const summary = html`<div class="identity">
      ${lawyer.photoUrl && html`<img src="${lawyer.photoUrl}" alt="" width="96" height="96" />`}
      <div>
        <h1>${lawyer.fullName}</h1>
        <p class="secondary">${formatSpecialisations(lawyer.categories)}</p>
        <p class="stamp">${lawyer.city} · ${formatPractice(lawyer.yearsPractice)}</p>
      </div>
    </div>
    <div class="actions">${createContactLinks(lawyer.messengers).map(renderContactLink)}</div>
    <p class="secondary">Про послуги й оплату ви домовляєтеся з юристом напряму.</p>`;
  return {
    title: lawyer.fullName,
    head: renderPreviewTags(lawyer),
    content: html`${[
      renderFolderCard('Перевірений адвокат', summary),
      renderFolderCard('Про практику', html`<p class="multiline">${lawyer.bio}</p>`),
      html`<section class="sheet">${renderDetails(lawyer)}</section>`,
      renderAppCard(environment, `${LAWYER_SHARE_PATH}/${lawyer.id}`),
    ]}`,
  };
}

/** The same for a hidden, an unverified and an unknown lawyer. */
export function createMissingLawyerPage(environment: Environment): Page {
  const title = 'Профіль недоступний';
  return {
    title,
    status: 404,
    content: html`<div>
        <h1>${title}</h1>
        <p>Цього юриста немає в каталозі або посилання неповне. Інших юристів можна знайти в застосунку.</p>
      </div>
      ${renderAppCard(environment, '/find-lawyer')} ${renderLegalAidCard()}`,
  };
}
