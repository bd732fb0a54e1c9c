import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Sheet } from '../../ui';
import { SosSettingsStore } from '../sos/SosSettingsStore';
import { SosSetupRow } from '../sos/SosSetupRow';

/** Shown until SOS has a recipient, because an emergency leaves no time to add one. */
export const SosSetupPrompt = observer(function SosSetupPrompt(): ReactElement | null {
  if (useStore(SosSettingsStore).contacts.length > 0) return null;
  return (
    <Sheet>
      <SosSetupRow />
    </Sheet>
  );
});
