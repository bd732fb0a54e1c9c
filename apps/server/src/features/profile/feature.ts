import { codeResponseSchema } from '@legal-rights/contracts/auth';
import {
  emailCodeRequestSchema,
  emailConfirmationSchema,
  profileSchema,
  profileUpdateSchema,
} from '@legal-rights/contracts/profile';
import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { getClientAddress } from '../../http/getClientAddress.ts';
import { citizenAccess } from '../auth/citizenAccess.ts';
import { deleteAccount } from './deleteAccount.ts';
import { confirmEmail, requestEmailCode } from './email.ts';
import { getProfile, updateProfile } from './profile.ts';

export const profileFeature: Feature = {
  name: 'Profile',
  createRoutes: (context) => [
    defineRoute({
      method: 'GET',
      path: '/me',
      summary: 'Get the profile, plan and quota',
      access: citizenAccess,
      response: profileSchema,
      handleRequest: ({ principal }) => getProfile(context, principal),
    }),
    defineRoute({
      method: 'PATCH',
      path: '/me',
      summary: 'Change the display name',
      access: citizenAccess,
      body: profileUpdateSchema,
      response: profileSchema,
      handleRequest: ({ principal, body }) =>
        updateProfile(context, principal, { displayName: body.displayName || null }),
    }),
    defineRoute({
      method: 'DELETE',
      path: '/me',
      summary: 'Delete the account and all its data',
      access: citizenAccess,
      handleRequest: ({ principal }) => deleteAccount(context, principal.id),
    }),
    defineRoute({
      method: 'POST',
      path: '/me/email/code',
      summary: 'Send a confirmation code to an email address',
      access: citizenAccess,
      body: emailCodeRequestSchema,
      response: codeResponseSchema,
      handleRequest: ({ principal, body, http }) =>
        requestEmailCode(context, principal, body.email, getClientAddress(context, http)),
    }),
    defineRoute({
      method: 'PUT',
      path: '/me/email',
      summary: 'Confirm the email address that receives sign-in codes',
      access: citizenAccess,
      body: emailConfirmationSchema,
      response: profileSchema,
      handleRequest: ({ principal, body }) => confirmEmail(context, principal, body),
    }),
    defineRoute({
      method: 'DELETE',
      path: '/me/email',
      summary: 'Remove the email address',
      access: citizenAccess,
      response: profileSchema,
      handleRequest: ({ principal }) => updateProfile(context, principal, { email: null }),
    }),
  ],
};
