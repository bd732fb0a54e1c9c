import { draftRequestSchema, draftResponseSchema } from '@legal-rights/contracts/drafts';
import type { Feature } from '../../feature.ts';
import { publicAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { getClientAddress } from '../../http/getClientAddress.ts';
import { consumeRateLimit, type RateLimit } from '../../security/rateLimits.ts';
import { createDraftFile } from './createDraftFile.ts';

// Many subscribers of a mobile network share one address.
const DRAFT_LIMIT: RateLimit = { name: 'draft_address', points: 30, durationSeconds: 600 };

/** Holds every field of the longest form at its maximum length. */
const MAX_BODY_BYTES = 64 * 1024;

export const draftsFeature: Feature = {
  name: 'Drafts',
  createRoutes: (context) => [
    defineRoute({
      method: 'POST',
      path: '/drafts/docx',
      summary: 'Render a draft as a DOCX file, without storing the form data',
      access: publicAccess,
      body: draftRequestSchema,
      maxBodyBytes: MAX_BODY_BYTES,
      response: draftResponseSchema,
      async handleRequest({ body, http }) {
        await consumeRateLimit(context, DRAFT_LIMIT, getClientAddress(context, http));
        return createDraftFile(context, body);
      },
    }),
  ],
};
