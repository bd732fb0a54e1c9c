import type { ErrorCode, ErrorResponse } from '@legal-rights/contracts/errors';
import { OperationalError } from '../logging/OperationalError.ts';

type ErrorDetails = Omit<ErrorResponse['error'], 'code' | 'message'>;

/** A failure that is sent to the client. `code` determines the HTTP status. */
export class ApiError extends OperationalError {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, { cause, ...details }: ErrorDetails & ErrorOptions = {}) {
    super(message, { cause });
    this.code = code;
    this.details = details;
  }
}
