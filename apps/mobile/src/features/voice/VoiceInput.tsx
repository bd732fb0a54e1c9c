import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useServices, useStore } from '../../runtime/hooks';
import { useRefresh } from '../../runtime/useRefresh';
import { Button, Column } from '../../ui';
import { MicrophoneStore } from './MicrophoneStore';
import { RecordingPanel, TranscriptionPanel } from './panels';
import { useVoiceSession, VoiceSessionContext } from './useVoiceSession';
import { VoiceFailureBanner } from './VoiceFailureBanner';

interface Props {
  draftKey: string;
  /** The text input with its `VoiceButton`. A panel replaces it during dictation. */
  children: ReactNode;
}

export const VoiceInput = observer(function VoiceInput({ draftKey, children }: Props): ReactElement {
  const { openSettings } = useServices();
  const microphone = useStore(MicrophoneStore);
  const session = useVoiceSession(draftKey);
  useRefresh(microphone.refresh);
  const state = session.state.get();
  if (state.phase === 'recording') {
    return (
      <RecordingPanel
        durationMs={state.durationMs}
        levels={state.levels}
        onCancel={session.resetSession}
        onFinish={session.finishRecording}
      />
    );
  }
  if (state.phase === 'transcribing') return <TranscriptionPanel onCancel={session.resetSession} />;
  return (
    <VoiceSessionContext value={session}>
      <Column gap="sm">
        {state.phase === 'failed' && <VoiceFailureBanner failure={state.failure} session={session} />}
        {children}
        {microphone.isDenied.get() && (
          <Button
            variant="text"
            icon="microphone-off"
            label={t`Налаштування мікрофона`}
            onPress={openSettings}
          />
        )}
      </Column>
    </VoiceSessionContext>
  );
});
