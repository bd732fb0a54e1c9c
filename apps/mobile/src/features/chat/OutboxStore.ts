import type { QuestionRequest, QuestionResponse } from '@legal-rights/contracts/questions';
import { runInAction } from 'mobx';
import { getFailure, type ApiFailure } from '../../api/apiResult';
import { createState } from '../../runtime/createState';
import { AccountStore } from '../../runtime/Store';
import { ConversationListStore } from '../conversations/ConversationListStore';
import { getPaywallReason } from '../paywall/paywallReason';
import { ProfileStore } from '../profile/ProfileStore';
import { getDraftKey, type ChatParams } from './chatParams';
import { createMessages } from './createMessages';
import { QuestionDraftStore } from './QuestionDraftStore';
import { QUESTION_TIMEOUT_MS, ThreadStore } from './ThreadStore';

export interface OutgoingQuestion {
  /** Sent as the Idempotency-Key, so every attempt yields the same stored answer and one charge. */
  id: string;
  request: QuestionRequest;
  /** Where the question was typed. */
  chat: ChatParams;
  /** Absent while the question is being sent. */
  failure?: ApiFailure;
}

/** Holds each question on the device from the tap on Send until the server's copy has arrived. */
export class OutboxStore extends AccountStore {
  private readonly storedQuestions = this.context.storage.openValue<OutgoingQuestion[]>({
    name: 'outbox',
    defaultValue: [],
  });
  private readonly conversationIdsByQuestionId = createState<Record<string, string>>({});
  private readonly sendingIds = new Set<string>();
  private readonly drafts = this.context.getStore(QuestionDraftStore);
  private readonly threads = this.context.getStore(ThreadStore);
  private readonly profile = this.context.getStore(ProfileStore);

  get questions(): OutgoingQuestion[] {
    return this.storedQuestions.get();
  }

  findQuestion({ conversationId, questionId }: ChatParams): OutgoingQuestion | undefined {
    return this.questions.find(({ id, request }) =>
      conversationId ? request.conversationId === conversationId : id === questionId,
    );
  }

  /** Returns the conversation that the server created for a question. */
  findConversationId(questionId = ''): string | undefined {
    return this.conversationIdsByQuestionId.get()[questionId];
  }

  /** Moves a draft into the outbox. `sendQuestion` sends it. */
  addQuestion(chat: ChatParams, request: QuestionRequest): OutgoingQuestion {
    const question = { id: this.context.services.createUuid(), request, chat };
    void this.storedQuestions.set([...this.questions, question]);
    this.drafts.setText(getDraftKey(chat), '');
    return question;
  }

  async sendQuestion(question: OutgoingQuestion): Promise<ApiFailure | undefined> {
    const { id, request } = question;
    if (this.sendingIds.has(id)) return undefined;
    this.sendingIds.add(id);
    this.setFailure(id, undefined);
    const result = await this.context.api.request<QuestionResponse>('POST /questions', {
      json: request,
      headers: { 'Idempotency-Key': id },
      timeoutMs: QUESTION_TIMEOUT_MS,
    });
    // The question is gone if the user deleted its conversation meanwhile.
    if (this.findQuestion({ questionId: id })) {
      await (result.ok
        ? this.handleAnswer(question, result.data)
        : this.handleFailure(question, result.failure));
    }
    this.sendingIds.delete(id);
    return getFailure(result);
  }

  /** Repeats the questions whose response was lost to a restart or to the connection. */
  readonly resumeQuestions = async (): Promise<void> => {
    const interruptedQuestions = this.questions.filter(({ failure }) => failure?.kind !== 'rejected');
    await Promise.all(interruptedQuestions.map((question) => this.sendQuestion(question)));
  };

  /** The text returns as typed, because the server refuses `inputMode: 'voice'` once PRO has ended. */
  restoreDraft({ id, chat, request }: OutgoingQuestion): void {
    this.drafts.appendText(getDraftKey(chat), request.text, 'text');
    this.drafts.moveDraft(getDraftKey({ questionId: id }), getDraftKey(chat));
    this.removeQuestions((question) => question.id === id);
  }

  removeQuestions(shouldRemove: (question: OutgoingQuestion) => boolean): void {
    void this.storedQuestions.set(this.questions.filter((question) => !shouldRemove(question)));
  }

  private async handleAnswer({ id, request }: OutgoingQuestion, response: QuestionResponse): Promise<void> {
    const messages = createMessages(
      id,
      request,
      response,
      this.context.services.getCurrentTime().toISOString(),
    );
    this.profile.setQuota(response.quota);
    await this.threads.getThread(response.conversationId).addExchange(...messages);
    this.completeQuestion(id, response.conversationId);
  }

  private async handleFailure(question: OutgoingQuestion, failure: ApiFailure): Promise<void> {
    if (failure.kind !== 'rejected') return this.setFailure(question.id, failure);
    void this.profile.refresh();
    if (getPaywallReason(failure) && !failure.conversationId) return this.restoreDraft(question);
    if (failure.conversationId) {
      // The server stored the question. Its thread shows the failed or pending answer from here on.
      const thread = this.threads.getThread(failure.conversationId);
      await thread.refresh();
      if (!thread.failure.get()) return this.completeQuestion(question.id, failure.conversationId);
    }
    this.setFailure(question.id, failure);
  }

  private completeQuestion(questionId: string, conversationId: string): void {
    runInAction(() => {
      this.conversationIdsByQuestionId.set({
        ...this.conversationIdsByQuestionId.get(),
        [questionId]: conversationId,
      });
      this.drafts.moveDraft(getDraftKey({ questionId }), getDraftKey({ conversationId }));
      this.removeQuestions(({ id }) => id === questionId);
    });
    void this.context.getStore(ConversationListStore).refresh();
  }

  private setFailure(questionId: string, failure: ApiFailure | undefined): void {
    void this.storedQuestions.set(
      this.questions.map((question) => (question.id === questionId ? { ...question, failure } : question)),
    );
  }
}
