import { randomUUID } from 'node:crypto';
import type { LawyerStatus } from '@legal-rights/contracts/admin/lawyers';
import type { OperatorSession } from '@legal-rights/contracts/admin/session';
import {
  createOperator,
  type OperatorAccount,
} from '../../apps/server/src/features/operators/operatorAccounts.ts';
import { addLawyer } from '../../dev/seed/addLawyer.ts';
import type { ApiClient } from './createApiClient.ts';
import type { TestServer } from './startTestServer.ts';

export const SAMPLE_LAWYER_PROFILE = {
  fullName: 'Оксана Тестова',
  bio: 'Вигаданий профіль.',
  categories: ['traffic'],
  city: 'Київ',
  languages: ['uk'],
  yearsPractice: 10,
  phone: '+12025550100',
};

export interface TestOperator extends OperatorAccount {
  id: string;
  cookie: string;
  /** Paths are relative to /admin/api. */
  request: ApiClient;
  addLawyer: (profile?: object, status?: LawyerStatus) => Promise<string>;
}

/** Creates an operator and starts a session. */
export async function signInOperator(server: TestServer): Promise<TestOperator> {
  const account = {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    fullName: 'Ганна Операторська',
    password: randomUUID(),
  };
  const id = await createOperator(server.context, account);
  const response = await server.request('POST', '/admin/api/session', account);
  const cookie = response.headers.get('Set-Cookie')!.split(';')[0]!;
  const sessionHeaders = { Cookie: cookie, 'X-CSRF-Token': (response.body as OperatorSession).csrfToken };
  return {
    ...account,
    id,
    cookie,
    request: (method, path, body, headers) =>
      server.request(method, `/admin/api${path}`, body, { ...sessionHeaders, ...headers }),
    addLawyer: (profile, status = 'listed') =>
      addLawyer(server.context, id, { ...SAMPLE_LAWYER_PROFILE, ...profile }, status),
  };
}
