import { codeRequestSchema, verifyRequestSchema } from '@legal-rights/contracts/auth';
import { ERROR_STATUSES } from '@legal-rights/contracts/errors';
import type { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { csrf } from 'hono/csrf';
import { parseConfiguration } from '../../configuration/parseConfiguration.ts';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getClientAddress } from '../../http/getClientAddress.ts';
import { getPublicOrigin } from '../../http/getPublicOrigin.ts';
import { validateInput } from '../../http/validateInput.ts';
import { authConfigurationSchema } from '../auth/configuration.ts';
import { requestSignInCode } from '../auth/requestSignInCode.ts';
import { verifySignInCode } from '../auth/verifySignInCode.ts';
import { deleteAccount } from '../profile/deleteAccount.ts';
import { createCodePage, createPhonePage, createResultPage } from './accountDeletionPages.ts';
import { ACCOUNT_DELETION_PATH, respondWithPage, type Page } from './layout.ts';

const MAX_FORM_BYTES = 2048;

type Form = Record<string, string | undefined>;

async function sendDeletionCode(context: ServerContext, form: Form, clientAddress: string): Promise<Page> {
  const request = validateInput(codeRequestSchema, form);
  await requestSignInCode(
    context,
    parseConfiguration(authConfigurationSchema, context.environment),
    request,
    clientAddress,
  );
  return createCodePage(request.phone);
}

async function confirmDeletion(context: ServerContext, form: Form, clientAddress: string): Promise<Page> {
  const request = validateInput(verifyRequestSchema, form);
  await verifySignInCode(context, request, clientAddress);
  const user = await context.db.orm.public.User.where({ phone: request.phone }).first();
  if (user) await deleteAccount(context, user.id);
  return createResultPage(user !== null);
}

/** Deletion without the app, which both stores require. It uses no script, cookie or session. */
export function serveAccountDeletion(app: Hono, context: ServerContext): void {
  app.get(ACCOUNT_DELETION_PATH, (http) => respondWithPage(http, createPhonePage()));
  app.post(
    ACCOUNT_DELETION_PATH,
    // Otherwise another site could send codes from its visitors' addresses, past the limit per address.
    csrf({ origin: (origin, http) => origin === getPublicOrigin(context, http) }),
    bodyLimit({
      maxSize: MAX_FORM_BYTES,
      onError: (http) => {
        const error = new ApiError('phone_invalid', `The form must be at most ${MAX_FORM_BYTES} bytes`);
        return respondWithPage(http, { ...createPhonePage('', error), status: 413 });
      },
    }),
    async (http) => {
      const form: Form = Object.fromEntries(new URLSearchParams(await http.req.text()));
      const submitForm = form.code === undefined ? sendDeletionCode : confirmDeletion;
      try {
        return respondWithPage(http, await submitForm(context, form, getClientAddress(context, http)));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        // The request log reads it.
        http.error = error;
        const createPage =
          form.code === undefined && form.channel === undefined ? createPhonePage : createCodePage;
        return respondWithPage(http, {
          ...createPage(form.phone ?? '', error),
          status: ERROR_STATUSES[error.code],
        });
      }
    },
  );
}
