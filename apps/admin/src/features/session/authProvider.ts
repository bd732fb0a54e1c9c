import type { OperatorCredentials, OperatorSession } from '@legal-rights/contracts/admin/session';
import { HttpError, type AuthProvider } from 'react-admin';
import { sendRequest } from '../../api/sendRequest.ts';

function isUnauthorized(error: unknown): error is HttpError {
  return error instanceof HttpError && error.status === 401;
}

/** A rejection signs the operator out, which an outage must not do. */
function rejectIfUnauthorized(error: unknown): Promise<void> {
  return isUnauthorized(error) ? Promise.reject(error) : Promise.resolve();
}

export const authProvider: AuthProvider = {
  async login(credentials: OperatorCredentials) {
    await sendRequest('session', { method: 'POST', json: credentials });
  },
  async logout() {
    await sendRequest('session', { method: 'DELETE' }).catch((error: unknown) => {
      if (!isUnauthorized(error)) throw error;
    });
  },
  checkAuth: () => sendRequest('session').then(() => undefined, rejectIfUnauthorized),
  checkError: rejectIfUnauthorized,
  getIdentity: () => sendRequest<OperatorSession>('session'),
};
