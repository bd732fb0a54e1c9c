import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useRuntime } from '../runtime/hooks';

const NOTICE_DURATION_MS = 4000;

export const NoticeSnackbar = observer(function NoticeSnackbar(): ReactElement | null {
  const { notice } = useRuntime();
  const text = notice.get();
  if (text === null) return null;
  return (
    <Snackbar
      key={text}
      visible
      elevation={0}
      duration={NOTICE_DURATION_MS}
      onDismiss={() => notice.set(null)}
      wrapperStyle={styles.wrapper}
    >
      {text}
    </Snackbar>
  );
});

// Clears the tab bar and the composer.
const styles = StyleSheet.create({ wrapper: { bottom: 96 } });
