import type { Message, Rating, ReportRequest } from '@legal-rights/contracts/messages';
import { ANSWER_TIMEOUT_MS, type QuestionResponse } from '@legal-rights/contracts/questions';
import { getFailure, hasErrorCode, type ApiFailure, type ApiResult } from '../../api/apiResult';
import { AccountStore } from '../../runtime/Store';
import { ProfileStore } from '../profile/ProfileStore';
import { getAnswerFields } from './createMessages';
import { Thread } from './Thread';

/** Longer than the server's limit, so that its own timeout error arrives on a slow connection. */
export const QUESTION_TIMEOUT_MS = ANSWER_TIMEOUT_MS + 15_000;

export class ThreadStore extends AccountStore {
  private readonly cache = this.context.storage.openCollection<Message[]>({
    name: 'threads',
    defaultValue: [],
  });
  private readonly threads = new Map<string, Thread>();

  getThread(conversationId: string): Thread {
    const thread = this.threads.get(conversationId) ?? new Thread(conversationId, this.context, this.cache);
    this.threads.set(conversationId, thread);
    return thread;
  }

  removeThread(conversationId: string): Promise<void> {
    this.threads.get(conversationId)?.close();
    this.threads.delete(conversationId);
    return this.cache.remove(conversationId);
  }

  clearThreads(): Promise<void> {
    for (const thread of this.threads.values()) thread.close();
    this.threads.clear();
    return this.cache.clear();
  }

  async retryAnswer({ id, conversationId }: Message): Promise<ApiFailure | undefined> {
    const thread = this.getThread(conversationId);
    thread.updateMessage(id, { status: 'pending' });
    const result = await this.context.api.request<QuestionResponse>('POST /messages/:id/retry', {
      id,
      timeoutMs: QUESTION_TIMEOUT_MS,
    });
    if (result.ok) thread.updateMessage(id, getAnswerFields(result.data));
    else if (!hasErrorCode(result, 'answer_pending')) thread.updateMessage(id, { status: 'failed' });
    void this.context.getStore(ProfileStore).refresh();
    return getFailure(result);
  }

  /** Shows the rating at once and takes it back if the request fails. */
  async rateAnswer(
    { id, conversationId, rating: previousRating }: Message,
    rating: Rating | null,
  ): Promise<ApiFailure | undefined> {
    const thread = this.getThread(conversationId);
    thread.updateMessage(id, { rating });
    const result = await this.context.api.request<Message>('PUT /messages/:id/rating', {
      id,
      json: { rating },
    });
    thread.updateMessage(id, { rating: result.ok ? result.data.rating : previousRating });
    return getFailure(result);
  }

  async reportAnswer({ id, conversationId }: Message, report: ReportRequest): Promise<ApiResult<Message>> {
    const thread = this.getThread(conversationId);
    const result = await this.context.api.request<Message>('POST /messages/:id/report', { id, json: report });
    if (result.ok) thread.updateMessage(id, result.data);
    return result;
  }
}
