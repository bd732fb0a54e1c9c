import { randomInt } from 'node:crypto';
import { getKyivDate } from '@legal-rights/content/dates';
import { DRAFTS } from '@legal-rights/content/drafts';
import { CATEGORIES } from '@legal-rights/contracts/category';
import { createDraftValues } from '../draftValues.ts';
import type { RouteSamples } from './sampleRequest.ts';

const PROVISION = { actId: '8073-10', article: '210-1' };
/** About as many as the app's bundled content cites. */
const CHECKED_PROVISION_COUNT = 300;
const PATHS_WITHOUT_INPUT = [
  '/health/live',
  '/health',
  '/health/ready',
  '/openapi.json',
  '/acts',
  '/lawyer-cities',
  '/',
  '/disclaimer',
  '/privacy',
  '/terms',
  '/delete-account',
  '/assets/pages.css',
  '/assets/icon.svg',
];

export const PUBLIC_SAMPLES: RouteSamples = {
  ...Object.fromEntries(PATHS_WITHOUT_INPUT.map((path) => [`GET ${path}`, () => ({})])),
  'GET /assets/files/*': () => ({ parameter: 'ibm-plex-sans-cyrillic-400-normal.woff2' }),
  'GET /provisions': () => ({ query: PROVISION }),
  'POST /provisions/changes': () => ({
    body: { provisions: Array(CHECKED_PROVISION_COUNT).fill({ ...PROVISION, hash: 'outdated' }) },
  }),
  'GET /lawyers': () => ({ query: { category: CATEGORIES[randomInt(CATEGORIES.length)]! } }),
  'GET /lawyers/:id': ({ lawyerId }) => ({ parameter: lawyerId }),
  'GET /lawyers/:id/photo': ({ lawyerId }) => ({ parameter: lawyerId }),
  'GET /lawyer/:id': ({ lawyerId }) => ({ parameter: lawyerId }),
  'POST /drafts/docx': ({ context }) => ({
    body: { draftId: DRAFTS[0]!.id, values: createDraftValues(DRAFTS[0]!, getKyivDate(context.clock.now())) },
  }),
};
