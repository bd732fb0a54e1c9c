import type { ErrorCode } from '@legal-rights/contracts/errors';
import { trimText } from '@legal-rights/contracts/fields';
import { questionTextSchema } from '@legal-rights/contracts/questions';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useIsOnline, useStore } from '../../runtime/hooks';
import { useOpenPaywall } from '../paywall/useOpenPaywall';
import { getDraftKey, type ChatParams } from './chatParams';
import { OutboxStore } from './OutboxStore';
import { QuestionDraftStore } from './QuestionDraftStore';

export interface ComposerState {
  draftKey: string;
  text: string;
  errorCode: ErrorCode | undefined;
  canSend: boolean;
  setText: (text: string) => void;
  sendDraft: () => Promise<void>;
}

/** The calling component must be an `observer`. */
export function useComposer(chat: ChatParams, onSent: (questionId: string) => void): ComposerState {
  const drafts = useStore(QuestionDraftStore);
  const outbox = useStore(OutboxStore);
  const isOnline = useIsOnline();
  const openPaywall = useOpenPaywall();
  const [hasTriedSending, setHasTriedSending] = useState(false);
  const draftKey = getDraftKey(chat);
  const { text } = drafts.getDraft(draftKey);

  function getErrorCode(): ErrorCode | undefined {
    if (trimText(text) === '') return hasTriedSending ? 'text_empty' : undefined;
    return questionTextSchema.isValidSync(text) ? undefined : 'text_too_long';
  }

  async function sendDraft(): Promise<void> {
    // Read again, so that the second tap of a double tap finds the draft already sent.
    const draft = drafts.getDraft(draftKey);
    if (!questionTextSchema.isValidSync(draft.text)) return setHasTriedSending(true);
    const { conversationId, category } = chat;
    const question = outbox.addQuestion(chat, {
      conversationId,
      category,
      ...draft,
      text: trimText(draft.text),
    });
    Keyboard.dismiss();
    onSent(question.id);
    openPaywall(await outbox.sendQuestion(question), draftKey);
  }

  return {
    draftKey,
    text,
    errorCode: getErrorCode(),
    canSend: isOnline && !outbox.findQuestion(chat),
    setText: (newText) => {
      setHasTriedSending(false);
      drafts.setText(draftKey, newText);
    },
    sendDraft,
  };
}
