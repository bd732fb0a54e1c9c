import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SosButton } from '../features/sos/SosButton';
import { useStartSos } from '../features/sos/useStartSos';
import { useServices } from '../runtime/hooks';
import { Column } from '../ui';
import { DialogHost } from './DialogHost';
import { ErrorBoundary } from './ErrorBoundary';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface Props {
  title?: string;
  /** `root` and `tab` screens have no back button. Below a `tab` screen, the tab bar takes the bottom inset. */
  placement: 'root' | 'tab' | 'pushed';
  children: ReactNode;
}

/** Wraps every screen. The header is outside the error boundary, so it works after the screen has crashed. */
export function ScreenFrame({ title = '', placement, children }: Props): ReactElement {
  const { monitoring } = useServices();
  const startSos = useStartSos();
  const windowInsets = useSafeAreaInsets();
  const insets = placement === 'tab' ? { ...windowInsets, bottom: 0 } : windowInsets;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the bottom inset that the screen already reserves.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Column isFlexible style={styles.content}>
        <Header title={title} isRoot={placement !== 'pushed'} action={<SosButton onPress={startSos} />} />
        <OfflineBanner />
        <SafeAreaInsetsContext value={insets}>
          <DialogHost onSosPress={startSos}>
            <ErrorBoundary onError={(error) => monitoring.reportError(error)}>{children}</ErrorBoundary>
          </DialogHost>
        </SafeAreaInsetsContext>
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  content: { width: '100%', maxWidth: 640 },
});
