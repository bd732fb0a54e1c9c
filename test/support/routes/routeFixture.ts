import { randomInt, randomUUID } from 'node:crypto';
import type { TokenResponse } from '@legal-rights/contracts/auth';
import { CSRF_HEADER } from '@legal-rights/contracts/admin/session';
import type { DocumentUploadResponse } from '@legal-rights/contracts/documents';
import type { QuestionResponse } from '@legal-rights/contracts/questions';
import { addYears } from 'date-fns/addYears';
import type { BaseContext } from '../../../apps/server/src/context.ts';
import { createSession } from '../../../apps/server/src/features/auth/sessions.ts';
import { SESSION_COOKIE_NAME } from '../../../apps/server/src/features/operators/operatorAccess.ts';
import {
  createOperator,
  type OperatorAccount,
} from '../../../apps/server/src/features/operators/operatorAccounts.ts';
import {
  createOperatorSession,
  getOperatorSession,
} from '../../../apps/server/src/features/operators/operatorSessions.ts';
import { addLawyer } from '../../../dev/seed/addLawyer.ts';
import { createApiClient } from '../createApiClient.ts';
import { createUploadForm, readFixturePages } from '../documentFixtures.ts';
import { SAMPLE_LAWYER_PROFILE } from '../operators.ts';
import { renderPage } from '../renderPage.ts';

export const SAMPLE_QUESTION = 'Який штраф за неявку за повісткою?';

type Headers = Record<string, string>;

export interface Citizen extends TokenResponse {
  userId: string;
  phone: string;
  headers: Headers;
}

/** One of every resource that a route can name. `citizen` owns those that have an owner. */
export interface RouteFixture {
  /** A connection to the database of the server at `url`, which can be another process. */
  context: BaseContext;
  url: string;
  citizen: Citizen;
  operator: OperatorAccount & { id: string; headers: Headers };
  pageImage: Buffer;
  conversationId: string;
  messageId: string;
  documentId: string;
  lawyerId: string;
  reportId: string;
}

export function generatePhone(): string {
  return `+38067${randomInt(1_000_000, 10_000_000)}`;
}

/** Starts a session of a PRO user. */
export async function signInCitizen(context: BaseContext, phone = generatePhone()): Promise<Citizen> {
  const tokens = await createSession(context, phone);
  const user = await context.db.orm.public.User.where({ phone }).updateFirst({
    plan: 'pro',
    proExpiresAt: addYears(context.clock.now(), 1),
  });
  return { ...tokens, userId: user!.id, phone, headers: { Authorization: `Bearer ${tokens.token}` } };
}

export async function createOperatorHeaders(
  context: BaseContext,
  account: OperatorAccount,
): Promise<Headers> {
  const token = await createOperatorSession(context, account, 'fixture');
  const { csrfToken } = await getOperatorSession(context, token);
  return { Cookie: `${SESSION_COOKIE_NAME}=${token}`, [CSRF_HEADER]: csrfToken };
}

export async function createRouteFixture(context: BaseContext, url: string): Promise<RouteFixture> {
  const citizen = await signInCitizen(context);
  async function postResource<Result>(path: string, requestBody: unknown): Promise<Result> {
    const { status, body } = await createApiClient(url, citizen.token)('POST', path, requestBody);
    if (status >= 400) throw new Error(`POST ${path} responded with ${JSON.stringify(body)}`);
    return body as Result;
  }

  const pageImage = await renderPage(readFixturePages('tcc_summons')[0]!);
  const { conversationId, messageId } = await postResource<QuestionResponse>('/questions', {
    text: SAMPLE_QUESTION,
  });
  await postResource(`/messages/${messageId}/report`, { reason: 'other' });
  const { documentId } = await postResource<DocumentUploadResponse>(
    '/documents',
    createUploadForm([pageImage]),
  );
  const account = { email: `${randomUUID()}@example.com`, fullName: 'Оператор', password: randomUUID() };
  const operatorId = await createOperator(context, account);
  const lawyerProfile = { ...SAMPLE_LAWYER_PROFILE, photo: pageImage.toString('base64') };
  return {
    context,
    url,
    citizen,
    operator: { ...account, id: operatorId, headers: await createOperatorHeaders(context, account) },
    pageImage,
    conversationId,
    messageId,
    documentId,
    lawyerId: await addLawyer(context, operatorId, lawyerProfile, 'listed'),
    reportId: (await context.db.orm.public.Report.where({ messageId }).first())!.id,
  };
}
