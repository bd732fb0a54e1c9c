import {
  lawyerCreationSchema,
  lawyerRecordQuerySchema,
  lawyerRecordSchema,
  lawyerUpdateSchema,
  lawyerVerificationSchema,
  lawyerVisibilitySchema,
  MAX_PHOTO_BASE64_LENGTH,
} from '@legal-rights/contracts/admin/lawyers';
import { createListPageSchema } from '@legal-rights/contracts/admin/lists';
import { ADMIN_API_PATH } from '@legal-rights/contracts/admin/session';
import { idParamsSchema } from '@legal-rights/contracts/fields';
import type { ServerContext } from '../../context.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { operatorAccess } from '../operators/operatorAccess.ts';
import type { LawyerTarget } from './changeLawyer.ts';
import { createPhotoResponse, PHOTO_RESPONSES } from './lawyerPhotos.ts';
import { getLawyerRecord, listLawyerRecords } from './lawyerRecords.ts';
import { revokeVerification, setLawyerVisibility, verifyLawyer } from './lawyerStatus.ts';
import { createLawyer, updateLawyer } from './saveLawyer.ts';

const LAWYERS_PATH = `${ADMIN_API_PATH}/lawyers`;
const MAX_SAVE_BODY_BYTES = MAX_PHOTO_BASE64_LENGTH + 32 * 1024;
const RECORD_ROUTE = { access: operatorAccess, params: idParamsSchema, response: lawyerRecordSchema };

function getTarget({ principal, params }: Record<'principal' | 'params', { id: string }>): LawyerTarget {
  return { operatorId: principal.id, lawyerId: params.id };
}

export function createOperatorRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'GET',
      path: LAWYERS_PATH,
      summary: 'List lawyers of any status',
      access: operatorAccess,
      query: lawyerRecordQuerySchema,
      response: createListPageSchema(lawyerRecordSchema),
      handleRequest: ({ query }) => listLawyerRecords(context, query),
    }),
    defineRoute({
      method: 'POST',
      path: LAWYERS_PATH,
      summary: 'Add an unverified lawyer',
      access: operatorAccess,
      body: lawyerCreationSchema,
      maxBodyBytes: MAX_SAVE_BODY_BYTES,
      response: lawyerRecordSchema,
      status: 201,
      handleRequest: ({ principal, body }) => createLawyer(context, principal.id, body),
    }),
    defineRoute({
      ...RECORD_ROUTE,
      method: 'GET',
      path: `${LAWYERS_PATH}/:id`,
      summary: 'Get a lawyer of any status',
      handleRequest: ({ params }) => getLawyerRecord(context.db, params.id),
    }),
    defineRoute({
      ...RECORD_ROUTE,
      method: 'PUT',
      path: `${LAWYERS_PATH}/:id`,
      summary: "Replace a lawyer's profile",
      body: lawyerUpdateSchema,
      maxBodyBytes: MAX_SAVE_BODY_BYTES,
      handleRequest: (request) => updateLawyer(context, getTarget(request), request.body),
    }),
    defineRoute({
      ...RECORD_ROUTE,
      method: 'PUT',
      path: `${LAWYERS_PATH}/:id/verification`,
      summary: "Record the check of a lawyer's bar certificate",
      body: lawyerVerificationSchema,
      handleRequest: (request) => verifyLawyer(context, getTarget(request), request.body.certificateNumber),
    }),
    defineRoute({
      ...RECORD_ROUTE,
      method: 'DELETE',
      path: `${LAWYERS_PATH}/:id/verification`,
      summary: "Revoke a lawyer's verification",
      handleRequest: (request) => revokeVerification(context, getTarget(request)),
    }),
    defineRoute({
      ...RECORD_ROUTE,
      method: 'PUT',
      path: `${LAWYERS_PATH}/:id/visibility`,
      summary: 'Hide or restore a lawyer',
      body: lawyerVisibilitySchema,
      handleRequest: (request) => setLawyerVisibility(context, getTarget(request), request.body.active),
    }),
    defineRoute({
      method: 'GET',
      path: `${LAWYERS_PATH}/:id/photo`,
      summary: 'Get the photo of a lawyer of any status',
      access: operatorAccess,
      params: idParamsSchema,
      openApi: { responses: PHOTO_RESPONSES },
      handleRequest: ({ params }) => createPhotoResponse(context, params),
    }),
  ];
}
