import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Button, Dialog } from '../../ui';

/** Asks before it discards typed text. */
export function ClearButton({ label, onConfirm }: { label: string; onConfirm: () => unknown }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmClearing = (): void => {
    setIsConfirming(false);
    onConfirm();
  };
  return (
    <>
      <Button variant="text" icon="eraser" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={`${label}?`}
          message={t`Введений раніше текст не можна буде відновити.`}
          action={{ variant: 'danger', label: t`Стерти`, onPress: confirmClearing }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
