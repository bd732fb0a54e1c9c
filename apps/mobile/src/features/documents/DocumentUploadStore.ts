import type { DocumentResponse, DocumentUploadResponse } from '@legal-rights/contracts/documents';
import { ERROR_STATUSES, type ErrorCode } from '@legal-rights/contracts/errors';
import { getFailure, hasErrorCode, type ApiFailure, type ApiResult } from '../../api/apiResult';
import { createState } from '../../runtime/createState';
import { AccountStore } from '../../runtime/Store';
import { ThreadStore } from '../chat/ThreadStore';
import { ConversationListStore } from '../conversations/ConversationListStore';
import { PageListStore } from './PageListStore';

/** Five compressed pages are about 4 MB, which takes two minutes on a weak mobile connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

interface UploadState {
  question: string;
  /** The last upload whose response was lost. Sending the same `content` again reuses its key. */
  attempt?: { idempotencyKey: string; content: string };
  /** Set while the server analyses the upload. */
  documentId?: string;
  failure?: ApiFailure;
  /** Set from the end of an analysis until the user opens it. */
  readyConversationId?: string;
}

function createFailure(code: ErrorCode): ApiFailure {
  return { kind: 'rejected', status: ERROR_STATUSES[code], code };
}

/** Uploads the pages and follows their analysis. The state is stored, so the analysis outlives the app's process. */
export class DocumentUploadStore extends AccountStore {
  readonly isUploading = createState(false);
  private readonly pageList = this.context.getStore(PageListStore);
  private readonly storedState = this.context.storage.openValue<UploadState>({
    name: 'documentUpload',
    defaultValue: { question: '' },
  });
  private isCheckingStatus = false;

  get state(): UploadState {
    return this.storedState.get();
  }

  get isAnalyzing(): boolean {
    return this.state.documentId !== undefined;
  }

  readonly setQuestion = (question: string): void => this.updateState({ question });

  dismissResult(): void {
    this.updateState({ readyConversationId: undefined });
  }

  clearUpload(readyConversationId?: string): void {
    void this.storedState.set({ question: '', readyConversationId });
    this.pageList.clearPages();
  }

  async uploadPages(): Promise<ApiFailure | undefined> {
    const { pages } = this.pageList;
    this.pageList.synchronizeFiles();
    if (this.isUploading.get() || this.pageList.pages.length < pages.length) return undefined;
    this.isUploading.set(true);
    const result = await this.sendPages(pages.map(({ uri }) => uri)).catch((): ApiResult<never> => ({
      ok: false,
      failure: createFailure('image_invalid'),
    }));
    const failure = getFailure(result);
    const isResponseLost = failure !== undefined && failure.kind !== 'rejected';
    this.updateState({
      failure,
      attempt: isResponseLost ? this.state.attempt : undefined,
      documentId: result.ok ? result.data.documentId : undefined,
    });
    this.isUploading.set(false);
    return failure;
  }

  readonly checkStatus = async (): Promise<void> => {
    const { documentId } = this.state;
    if (!documentId || this.isCheckingStatus) return;
    this.isCheckingStatus = true;
    const result = await this.context.api.request<DocumentResponse>('GET /documents/:id', { id: documentId });
    this.isCheckingStatus = false;
    if (this.state.documentId !== documentId) return;
    if (result.ok) this.applyStatus(result.data);
    // The user deleted the conversation during its analysis.
    else if (hasErrorCode(result, 'not_found')) this.clearUpload();
  };

  private applyStatus({
    analysisStatus,
    conversationId,
    errorCode = 'analysis_failed',
    unclearPageNumbers,
  }: DocumentResponse): void {
    if (analysisStatus === 'done') {
      void this.context.getStore(ThreadStore).getThread(conversationId).refresh();
      this.clearUpload(conversationId);
    } else if (analysisStatus === 'failed') {
      this.pageList.markUnclearPages(unclearPageNumbers);
      this.updateState({
        documentId: undefined,
        failure: errorCode === 'photo_unclear' ? undefined : createFailure(errorCode),
      });
    } else return;
    void this.context.getStore(ConversationListStore).refresh();
  }

  private async sendPages(uris: string[]): Promise<ApiResult<DocumentUploadResponse>> {
    const { temporaryFiles, createUuid } = this.context.services;
    const { question, attempt: previousAttempt } = this.state;
    const content = JSON.stringify([question, uris]);
    const attempt =
      previousAttempt?.content === content ? previousAttempt : { idempotencyKey: createUuid(), content };
    this.updateState({ attempt, failure: undefined });
    const body = new FormData();
    for (const uri of uris) body.append('pages', await temporaryFiles.readFile(uri));
    body.append('question', question);
    return this.context.api.request('POST /documents', {
      body,
      headers: { 'Idempotency-Key': attempt.idempotencyKey },
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
  }

  private updateState(changes: Partial<UploadState>): void {
    void this.storedState.set({ ...this.state, ...changes });
  }
}
