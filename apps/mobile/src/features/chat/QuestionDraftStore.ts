import { AccountStore } from '../../runtime/Store';

export interface QuestionDraft {
  text: string;
  inputMode: 'text' | 'voice';
}

const EMPTY_DRAFT: QuestionDraft = { text: '', inputMode: 'text' };

/** Unsent questions by `getDraftKey`. Every change is stored, so typed text survives a restart. */
export class QuestionDraftStore extends AccountStore {
  private readonly drafts = this.context.storage.openValue<Record<string, QuestionDraft | undefined>>({
    name: 'questionDrafts',
    defaultValue: {},
  });

  getDraft(draftKey: string): QuestionDraft {
    return this.drafts.get()[draftKey] ?? EMPTY_DRAFT;
  }

  setText(draftKey: string, text: string, inputMode = this.getDraft(draftKey).inputMode): void {
    void this.drafts.set({ ...this.drafts.get(), [draftKey]: text === '' ? undefined : { text, inputMode } });
  }

  /** Adds to what the user has typed meanwhile. */
  appendText(draftKey: string, text: string, inputMode?: QuestionDraft['inputMode']): void {
    this.setText(draftKey, `${this.getDraft(draftKey).text.trimEnd()} ${text}`.trimStart(), inputMode);
  }

  moveDraft(sourceKey: string, targetKey: string): void {
    const { text, inputMode } = this.getDraft(sourceKey);
    if (text === '') return;
    this.appendText(targetKey, text, inputMode);
    this.setText(sourceKey, '');
  }

  async clearDrafts(): Promise<void> {
    await this.drafts.set({});
  }
}
