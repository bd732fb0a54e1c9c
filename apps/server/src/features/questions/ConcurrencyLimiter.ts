import { QUESTION_LIMITS } from '@legal-rights/contracts/quota';
import { ApiError } from '../../http/ApiError.ts';

export const RETRY_AFTER_SECONDS = 5;
const MAX_USER_SHARE = 0.25;

function createBusyError(): ApiError {
  return new ApiError('model_busy', 'The concurrency limit is reached', {
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  });
}

/** Bounds the answers or uploads that one process handles at once. It has no queue: waiting would only end in a timeout. */
export class ConcurrencyLimiter {
  readonly #permits = new Set<{ userId: string }>();
  readonly #maxCount: number;

  constructor(maxCount: number) {
    this.#maxCount = maxCount;
  }

  assertCapacity(): void {
    if (this.#permits.size >= this.#maxCount) throw createBusyError();
  }

  /** Throws `model_busy` when the process, or the user's share of it, is saturated. */
  acquirePermit(userId: string): Disposable {
    const userPermitCount = [...this.#permits].filter((permit) => permit.userId === userId).length;
    const maxUserPermitCount = Math.max(QUESTION_LIMITS.free, this.#maxCount * MAX_USER_SHARE);
    if (userPermitCount >= maxUserPermitCount) throw createBusyError();
    this.assertCapacity();
    const permit = { userId };
    this.#permits.add(permit);
    return { [Symbol.dispose]: () => this.#permits.delete(permit) };
  }
}
