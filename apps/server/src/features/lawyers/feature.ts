import { idParamsSchema } from '@legal-rights/contracts/fields';
import {
  lawyerCitiesSchema,
  lawyerPageSchema,
  lawyerQuerySchema,
  lawyerSchema,
} from '@legal-rights/contracts/lawyers';
import { coalesceCalls } from '../../coalesceCalls.ts';
import type { Feature } from '../../feature.ts';
import { publicAccess } from '../../http/access.ts';
import { ApiError } from '../../http/ApiError.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { getPublicOrigin } from '../../http/getPublicOrigin.ts';
import { createPhotoResponse, PHOTO_RESPONSES } from './lawyerPhotos.ts';
import { findLawyer, listLawyerCities, listLawyers } from './listedLawyers.ts';
import { createOperatorRoutes } from './operatorRoutes.ts';
import { LISTED_LAWYER } from './selectLawyers.ts';

const getLawyerPage = coalesceCalls(listLawyers);
const getLawyerCities = coalesceCalls(listLawyerCities);

/** The directory needs no account, so that a shared link opens for anyone. */
export const lawyersFeature: Feature = {
  name: 'Lawyers',
  createRoutes: (context) => [
    defineRoute({
      method: 'GET',
      path: '/lawyers',
      summary: 'List verified, active lawyers, most experienced first',
      access: publicAccess,
      query: lawyerQuerySchema,
      response: lawyerPageSchema,
      handleRequest: ({ query, http }) => getLawyerPage(context, query, getPublicOrigin(context, http)),
    }),
    defineRoute({
      method: 'GET',
      path: '/lawyer-cities',
      summary: 'List the cities that have a verified, active lawyer',
      access: publicAccess,
      response: lawyerCitiesSchema,
      handleRequest: () => getLawyerCities(context),
    }),
    defineRoute({
      method: 'GET',
      path: '/lawyers/:id',
      summary: 'Get a verified, active lawyer',
      access: publicAccess,
      params: idParamsSchema,
      response: lawyerSchema,
      async handleRequest({ params, http }) {
        const lawyer = await findLawyer(context, params.id, getPublicOrigin(context, http));
        if (!lawyer) throw new ApiError('not_found', 'The lawyer is not listed');
        return lawyer;
      },
    }),
    defineRoute({
      method: 'GET',
      path: '/lawyers/:id/photo',
      summary: 'Get the photo of a verified, active lawyer',
      access: publicAccess,
      params: idParamsSchema,
      openApi: { responses: PHOTO_RESPONSES },
      handleRequest: ({ params }) => createPhotoResponse(context, { ...params, ...LISTED_LAWYER }),
    }),
    ...createOperatorRoutes(context),
  ],
};
