import { toCalendarDate, toLocalDate } from '@legal-rights/content/dates';
import { t } from '@lingui/core/macro';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Dialog, useColors } from '../ui';
import type { DatePickerProps } from './datePicker';

/** Android's picker is a dialog of its own. The one of iOS is a view, which the app's dialog holds. */
export function NativeDatePicker({
  title,
  initialDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { primary } = useColors();
  const [value, setValue] = useState(() => toLocalDate(initialDate));
  const dateProps = { value, maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined };
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...dateProps}
        onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog
      title={title}
      action={{ label: t`Готово`, onPress: () => onSelect(toCalendarDate(value)) }}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        {...dateProps}
        display="inline"
        locale="uk"
        accentColor={primary}
        onValueChange={(_event, date) => setValue(date)}
      />
    </Dialog>
  );
}
