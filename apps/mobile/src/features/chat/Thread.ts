import type { Message, MessagePage } from '@legal-rights/contracts/messages';
import { MAX_PAGE_SIZE } from '@legal-rights/contracts/pagination';
import { getFailure, hasErrorCode, type ApiFailure, type ApiResult } from '../../api/apiResult';
import { createState } from '../../runtime/createState';
import type { StoreContext } from '../../runtime/Store';
import type { StoredCollection } from '../../storage/StorageScope';
import { ProvisionStore } from '../provisions/ProvisionStore';

/** The messages of one conversation. Its newest page is kept on the device. */
export class Thread {
  /** Oldest first. Undefined while the cache is being read. */
  readonly messages = createState<Message[] | undefined>(undefined);
  readonly failure = createState<ApiFailure | undefined>(undefined);
  readonly isLoadingOlder = createState(false);
  private readonly id: string;
  private readonly context: StoreContext;
  private readonly cache: StoredCollection<Message[]>;
  private readonly cacheRead: Promise<void>;
  /** Undefined until the first page has been received, and null once the oldest has. */
  private olderCursor: string | null | undefined;
  private localChangeCount = 0;
  private isClosed = false;

  constructor(id: string, context: StoreContext, cache: StoredCollection<Message[]>) {
    this.id = id;
    this.context = context;
    this.cache = cache;
    this.cacheRead = cache.read(id).then(this.messages.set);
  }

  get hasPendingAnswer(): boolean {
    return this.loadedMessages.some(({ status }) => status === 'pending');
  }

  readonly refresh = async (): Promise<void> => {
    await this.cacheRead;
    const { localChangeCount } = this;
    const result = await this.fetchPage();
    if (hasErrorCode(result, 'not_found')) this.setMessages([]);
    if (!result.ok) return;
    // The page may predate an answer or a rating that arrived while it was in flight.
    if (localChangeCount !== this.localChangeCount) return this.refresh();

    const newestMessages = [...result.data.messages].reverse();
    const overlapIndex = this.loadedMessages.findIndex(({ id }) => id === newestMessages[0]?.id);
    const keepsOlderPages = overlapIndex > 0 && this.olderCursor !== undefined;
    if (!keepsOlderPages) this.olderCursor = result.data.nextCursor;
    this.setMessages([
      ...this.loadedMessages.slice(0, keepsOlderPages ? overlapIndex : 0),
      ...newestMessages,
    ]);
  };

  async refreshIfOlderThan(updatedAt: string): Promise<void> {
    await this.cacheRead;
    if (this.hasPendingAnswer || (this.loadedMessages.at(-1)?.createdAt ?? '') < updatedAt)
      await this.refresh();
    else await this.prefetchCitations();
  }

  readonly loadOlder = async (): Promise<void> => {
    const cursor = this.olderCursor;
    if (!cursor || this.isLoadingOlder.get()) return;
    this.isLoadingOlder.set(true);
    const result = await this.fetchPage(cursor);
    this.isLoadingOlder.set(false);
    if (!result.ok || cursor !== this.olderCursor) return;
    this.olderCursor = result.data.nextCursor;
    this.messages.set([...[...result.data.messages].reverse(), ...this.loadedMessages]);
  };

  /** A refresh may already have brought the pair, with the answer still pending. */
  async addExchange(question: Message, answer: Message): Promise<void> {
    await this.cacheRead;
    if (this.loadedMessages.some(({ id }) => id === answer.id)) return this.updateMessage(answer.id, answer);
    this.localChangeCount++;
    this.setMessages([...this.loadedMessages, question, answer]);
  }

  updateMessage(messageId: string, changes: Partial<Message>): void {
    this.localChangeCount++;
    this.setMessages(
      this.loadedMessages.map((message) => (message.id === messageId ? { ...message, ...changes } : message)),
    );
  }

  /** Keeps a response in flight from caching a deleted conversation again. */
  close(): void {
    this.isClosed = true;
  }

  private get loadedMessages(): Message[] {
    return this.messages.get() ?? [];
  }

  private async fetchPage(cursor?: string): Promise<ApiResult<MessagePage>> {
    const result = await this.context.api.request<MessagePage>('GET /conversations/:id/messages', {
      id: this.id,
      query: { cursor, limit: MAX_PAGE_SIZE },
    });
    this.failure.set(getFailure(result));
    return result;
  }

  private setMessages(messages: Message[]): void {
    if (this.isClosed) return;
    this.messages.set(messages);
    void (messages.length > 0
      ? this.cache.write(this.id, messages.slice(-MAX_PAGE_SIZE))
      : this.cache.remove(this.id));
    void this.prefetchCitations();
  }

  private prefetchCitations(): Promise<void> {
    return this.context
      .getStore(ProvisionStore)
      .prefetchProvisions(this.loadedMessages.slice(-MAX_PAGE_SIZE).flatMap(({ citations }) => citations));
  }
}
