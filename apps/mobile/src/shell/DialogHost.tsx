import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { SosButton } from '../features/sos/SosButton';
import { DialogHostContext } from '../ui';

interface Props {
  onSosPress: () => void;
  children: ReactNode;
}

/** Repeats SOS above the backdrop of a screen's dialogs, and hides them while another screen is focused. */
export function DialogHost({ onSosPress, children }: Props): ReactElement {
  const navigation = useNavigation();
  const isVisible = useIsFocused();

  function renderHeaderAction(dismissDialog: () => void): ReactElement {
    return (
      <SosButton
        onPress={() => {
          onSosPress();
          // SOS can lead to the current screen, which the dialog would still cover.
          if (navigation.isFocused()) dismissDialog();
        }}
      />
    );
  }

  return <DialogHostContext value={{ isVisible, renderHeaderAction }}>{children}</DialogHostContext>;
}
