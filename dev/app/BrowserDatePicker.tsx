import type { DatePickerProps } from '@legal-rights/mobile/src/device/datePicker';
import { Dialog } from '@legal-rights/mobile/src/ui';
import { useState, type ReactElement } from 'react';

export function BrowserDatePicker({
  title,
  initialDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <Dialog
      title={title}
      action={{ label: 'Готово', isDisabled: !date, onPress: () => onSelect(date) }}
      onDismiss={onDismiss}
    >
      <input
        type="date"
        aria-label="Календар"
        value={date}
        max={maximumDate}
        style={{ padding: 12, fontSize: 16 }}
        onChange={({ target }) => setDate(target.value)}
      />
    </Dialog>
  );
}
