import { DEFAULT_PAGE_SIZE } from '@legal-rights/contracts/pagination';
import type { ApiResult } from '../../api/apiResult';
import { AccountStore } from '../../runtime/Store';
import { getDraftKey } from '../chat/chatParams';
import { OutboxStore } from '../chat/OutboxStore';
import { QuestionDraftStore } from '../chat/QuestionDraftStore';
import { ThreadStore } from '../chat/ThreadStore';
import { DocumentUploadStore } from '../documents/DocumentUploadStore';
import { ProvisionChangeStore } from '../provisions/ProvisionChangeStore';
import { ProvisionStore } from '../provisions/ProvisionStore';
import { ConversationListStore } from './ConversationListStore';

/** Operations that span every store that holds a part of a conversation. */
export class HistoryStore extends AccountStore {
  private readonly list = this.context.getStore(ConversationListStore);
  private readonly threads = this.context.getStore(ThreadStore);
  private readonly outbox = this.context.getStore(OutboxStore);
  private readonly drafts = this.context.getStore(QuestionDraftStore);

  /** Also downloads the latest conversations that this device has not opened, for offline reading. */
  readonly synchronizeHistory = async (): Promise<void> => {
    await this.list.sendPendingDeletions();
    await this.list.refresh();
    for (const { id, updatedAt } of this.list.conversations.slice(0, DEFAULT_PAGE_SIZE)) {
      if (!this.context.api.isOnline.get()) return;
      if (this.list.findConversation(id)) await this.threads.getThread(id).refreshIfOlderThan(updatedAt);
    }
  };

  async deleteConversation(conversationId: string): Promise<void> {
    this.drafts.setText(getDraftKey({ conversationId }), '');
    this.outbox.removeQuestions(({ request }) => request.conversationId === conversationId);
    await this.list.deleteConversation(conversationId);
  }

  async deleteAllConversations(): Promise<ApiResult<void>> {
    const result = await this.context.api.request('DELETE /conversations');
    if (!result.ok) return result;
    this.outbox.removeQuestions(() => true);
    this.context.getStore(DocumentUploadStore).clearUpload();
    await Promise.all([
      this.list.clearList(),
      this.threads.clearThreads(),
      this.drafts.clearDrafts(),
      this.context.getStore(ProvisionStore).clearProvisions(),
      this.context.getStore(ProvisionChangeStore).clearChanges(),
    ]);
    return result;
  }
}
