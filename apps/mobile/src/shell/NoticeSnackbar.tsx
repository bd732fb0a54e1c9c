import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../runtime/hooks';
import { HEADER_HEIGHT } from '../ui';

const NOTICE_DURATION_MS = 4000;

export const NoticeSnackbar = observer(function NoticeSnackbar(): ReactElement | null {
  const { notice } = useRuntime();
  const { top } = useSafeAreaInsets();
  const text = notice.get();
  if (text === null) return null;
  return (
    <Snackbar
      key={text}
      visible
      elevation={0}
      duration={NOTICE_DURATION_MS}
      onDismiss={() => notice.set(null)}
      // At the bottom it would be behind the keyboard or cover a footer's buttons.
      wrapperStyle={{ top: top + HEADER_HEIGHT, bottom: 'auto' }}
    >
      {text}
    </Snackbar>
  );
});
