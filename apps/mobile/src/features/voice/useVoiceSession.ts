import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';
import { useRuntime, useStore } from '../../runtime/hooks';
import { useInterval } from '../../runtime/useInterval';
import { QuestionDraftStore } from '../chat/QuestionDraftStore';
import { useOpenPaywall } from '../paywall/useOpenPaywall';
import { VoiceSession } from './VoiceSession';

const PROGRESS_INTERVAL_MS = 100;

export const VoiceSessionContext = createContext<VoiceSession | null>(null);

/** Appends each transcript to the draft at `draftKey`. The calling component must be an `observer`. */
export function useVoiceSession(draftKey: string): VoiceSession {
  const runtime = useRuntime();
  const drafts = useStore(QuestionDraftStore);
  const openPaywall = useOpenPaywall();
  const isFocused = useIsFocused();
  const { useRecorder } = runtime.services.microphone;
  const recorder = useRecorder();
  const session = useMemo(() => new VoiceSession(runtime, recorder), [runtime, recorder]);
  const { phase } = session.state.get();
  useInterval(session.updateProgress, PROGRESS_INTERVAL_MS, phase === 'recording');

  const handleResult = useEffectEvent(() => {
    const state = session.state.get();
    if (state.phase === 'transcribed') drafts.appendText(draftKey, state.text, 'voice');
    const hasOpenedPaywall =
      isFocused &&
      state.phase === 'failed' &&
      state.failure.kind === 'rejected' &&
      openPaywall(state.failure, draftKey);
    if (state.phase === 'transcribed' || hasOpenedPaywall) void session.resetSession();
  });
  useEffect(() => handleResult(), [phase]);

  // The microphone is never on while its indicator is hidden. What was said until then is transcribed.
  useEffect(() => {
    if (!isFocused) void session.finishRecording();
  }, [session, isFocused, phase]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') void session.finishRecording();
    });
    return () => {
      subscription.remove();
      void session.resetSession();
    };
  }, [session]);
  return session;
}
