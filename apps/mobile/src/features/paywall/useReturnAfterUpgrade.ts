import { t } from '@lingui/core/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useShowNotice, useStore } from '../../runtime/hooks';
import { ProfileStore } from '../profile/ProfileStore';

/** Closes the paywall when the plan changes from free to PRO. The calling component must be an `observer`. */
export function useReturnAfterUpgrade(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showNotice = useShowNotice();
  const plan = useStore(ProfileStore).profile?.plan;
  const wasFreeRef = useRef(false);
  useEffect(() => {
    if (plan === 'free') wasFreeRef.current = true;
    if (plan !== 'pro' || !wasFreeRef.current || !isFocused) return;
    wasFreeRef.current = false;
    showNotice(t`PRO ввімкнено`);
    if (navigation.canGoBack()) navigation.goBack();
  }, [plan, isFocused, navigation, showNotice]);
}
