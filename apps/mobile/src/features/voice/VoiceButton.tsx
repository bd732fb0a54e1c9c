import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline, useStore } from '../../runtime/hooks';
import { IconButton, RADIUS, SPACING, useColors } from '../../ui';
import { ProBadge } from '../paywall/ProBadge';
import { ProfileStore } from '../profile/ProfileStore';
import { MicrophoneStore } from './MicrophoneStore';
import { VoiceSessionContext } from './useVoiceSession';

/** Starts the dictation of the enclosing `VoiceInput`. A free user gets the paywall instead. */
export const VoiceButton = observer(function VoiceButton({
  draftKey,
}: {
  draftKey: string;
}): ReactElement | null {
  const colors = useColors();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const session = use(VoiceSessionContext);
  const { profile } = useStore(ProfileStore);
  const isDenied = useStore(MicrophoneStore).isDenied.get();
  if (!session || isDenied) return null;

  const isLocked = profile?.plan === 'free';
  return (
    <View style={{ borderRadius: RADIUS, backgroundColor: colors.primaryContainer }}>
      <IconButton
        icon="microphone-outline"
        label={isLocked ? t`Продиктувати, доступно з PRO` : t`Продиктувати`}
        isDisabled={!isOnline || !profile}
        onPress={
          isLocked
            ? () => navigation.navigate('Paywall', { reason: 'voice_locked', draftKey })
            : session.startRecording
        }
      />
      {isLocked && (
        <View aria-hidden style={styles.badge}>
          <ProBadge />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -6, right: -SPACING.xs, pointerEvents: 'none' },
});
