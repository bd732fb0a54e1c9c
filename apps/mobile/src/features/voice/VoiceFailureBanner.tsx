import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { getErrorMessage, getFailureMessage } from '../../api/errorMessages';
import { Banner, Button, Column, Row } from '../../ui';
import type { VoiceFailure, VoiceSession } from './VoiceSession';

/** The server refused the audio itself, so sending it again cannot help. */
const UNUSABLE_AUDIO_STATUSES = [400, 413, 422];

function describeFailure(failure: VoiceFailure): { message: string; isRetryable: boolean } {
  if (failure.kind === 'too_short')
    return { message: getErrorMessage('audio_too_short'), isRetryable: false };
  if (failure.kind === 'recorder_failed') {
    return { message: t`Не вдалося записати. Можливо, мікрофон зайнятий дзвінком.`, isRetryable: false };
  }
  return {
    message: getFailureMessage(failure),
    isRetryable: failure.kind !== 'rejected' || !UNUSABLE_AUDIO_STATUSES.includes(failure.status),
  };
}

export function VoiceFailureBanner({
  failure,
  session,
}: {
  failure: VoiceFailure;
  session: VoiceSession;
}): ReactElement {
  const { message, isRetryable } = describeFailure(failure);
  return (
    <Column gap="sm">
      <Banner tone="danger" message={message} />
      <Row isWrapping>
        <Button
          variant="secondary"
          label={isRetryable ? t`Повторити` : t`Записати знову`}
          onPress={isRetryable ? session.retryTranscription : session.startRecording}
        />
        <Button variant="text" label={t`Ввести текст`} onPress={session.resetSession} />
      </Row>
    </Column>
  );
}
