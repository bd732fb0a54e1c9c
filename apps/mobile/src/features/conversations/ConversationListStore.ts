import type { Category } from '@legal-rights/contracts/category';
import type { Conversation, ConversationPage } from '@legal-rights/contracts/conversations';
import { MAX_PAGE_SIZE } from '@legal-rights/contracts/pagination';
import { getFailure, hasErrorCode, type ApiFailure, type ApiResult } from '../../api/apiResult';
import { createState } from '../../runtime/createState';
import { AccountStore } from '../../runtime/Store';
import { ThreadStore } from '../chat/ThreadStore';
import { findMissingIds, mergeConversations } from './conversationOrder';

export class ConversationListStore extends AccountStore {
  readonly failure = createState<ApiFailure | undefined>(undefined);
  readonly isLoadingMore = createState(false);
  /** Null until the first page has been received. */
  private readonly storedList = this.context.storage.openValue<Conversation[] | null>({
    name: 'conversations',
    defaultValue: null,
  });
  /** Deleted on this device, but not yet on the server. */
  private readonly pendingDeletionIds = this.context.storage.openValue<string[]>({
    name: 'pendingDeletions',
    defaultValue: [],
  });
  /** Also holds completed deletions, which a response that was already in flight may still list. */
  private readonly deletedIds = new Set(this.pendingDeletionIds.get());
  private lastPage: ConversationPage | undefined;
  /** Incremented to discard the responses in flight. */
  private generation = 0;

  get conversations(): Conversation[] {
    return this.storedList.get() ?? [];
  }

  get isLoaded(): boolean {
    return this.storedList.get() !== null;
  }

  findConversation(id: string | undefined): Conversation | undefined {
    return this.conversations.find((conversation) => conversation.id === id);
  }

  readonly refresh = async (): Promise<void> => {
    await this.loadPage(undefined);
  };

  /** The cache can be longer than the pages read since the last refresh, so it reads until the list grows. */
  readonly loadMore = async (): Promise<void> => {
    if (this.isLoadingMore.get()) return;
    const initialCount = this.conversations.length;
    while (this.lastPage?.nextCursor && this.conversations.length <= initialCount) {
      this.isLoadingMore.set(true);
      if (!(await this.loadPage(this.lastPage))) break;
    }
    this.isLoadingMore.set(false);
  };

  async loadCategory(category: Category): Promise<void> {
    const { generation } = this;
    const result = await this.context.api.request<ConversationPage>('GET /conversations', {
      query: { category },
    });
    if (result.ok && generation === this.generation) this.updateList(result.data.conversations);
  }

  async renameConversation(id: string, title: string): Promise<ApiResult<Conversation>> {
    const result = await this.context.api.request<Conversation>('PATCH /conversations/:id', {
      id,
      json: { title },
    });
    if (result.ok) this.updateList([result.data]);
    return result;
  }

  /** Takes effect at once. Without a connection, the server is told by a later `sendPendingDeletions`. */
  async deleteConversation(id: string): Promise<void> {
    this.deletedIds.add(id);
    void this.pendingDeletionIds.set([...this.pendingDeletionIds.get(), id]);
    this.updateList([], [id]);
    await this.sendPendingDeletions();
  }

  async sendPendingDeletions(): Promise<void> {
    for (const id of this.pendingDeletionIds.get()) {
      const result = await this.context.api.request('DELETE /conversations/:id', { id });
      if (!result.ok && !hasErrorCode(result, 'not_found')) return;
      await this.pendingDeletionIds.set(
        this.pendingDeletionIds.get().filter((pendingId) => pendingId !== id),
      );
    }
  }

  async clearList(): Promise<void> {
    this.generation++;
    this.lastPage = undefined;
    await this.storedList.set([]);
  }

  private async loadPage(previousPage: ConversationPage | undefined): Promise<boolean> {
    // A conversation that is added while the request is in flight is not missing from the response.
    const { generation, conversations: cachedConversations } = this;
    const query = previousPage?.nextCursor
      ? { cursor: previousPage.nextCursor, limit: MAX_PAGE_SIZE }
      : undefined;
    const result = await this.context.api.request<ConversationPage>('GET /conversations', { query });
    if (generation !== this.generation) return false;
    this.failure.set(getFailure(result));
    if (!result.ok) return false;
    this.lastPage = result.data;
    this.updateList(
      result.data.conversations,
      findMissingIds(cachedConversations, result.data, previousPage?.conversations.at(-1)),
    );
    return true;
  }

  private updateList(received: readonly Conversation[], removedIds: readonly string[] = []): void {
    const hiddenIds = new Set([...this.deletedIds, ...removedIds]);
    void this.storedList.set(
      mergeConversations(this.conversations, received).filter(({ id }) => !hiddenIds.has(id)),
    );
    for (const id of removedIds) void this.context.getStore(ThreadStore).removeThread(id);
  }
}
