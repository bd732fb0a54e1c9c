import {
  formatLongDate,
  formatNumericDate,
  MAX_TYPED_DATE_LENGTH,
  parseTypedDate,
  type DateErrorCode,
} from '@legal-rights/content/dates';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useServices } from '../../runtime/hooks';
import { Icon, TextField, TOUCH_TARGET_SIZE } from '../../ui';
import { useToday } from './useToday';

export function getDateErrorMessages(): Record<DateErrorCode, string> {
  return {
    date_unrecognized: t`Не вдалося розпізнати дату. Напишіть день, місяць і рік: 25.12.2026.`,
    date_year_missing: t`Допишіть рік.`,
    date_nonexistent: t`Такої дати немає. Спершу пишіть день, потім місяць.`,
    date_in_future: t`Ця дата ще не настала. Перевірте місяць і рік.`,
    date_too_early: t`Ця дата не може бути ранішою за дату документа.`,
  };
}

interface Props {
  label: string;
  hint?: string;
  /** The text as typed. */
  value: string;
  errorMessage?: string;
  allowsFuture?: boolean;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  onBlur: () => void;
}

/** A text field for a date in any common spelling, with a button that opens the platform's calendar. */
export function DateField({ allowsFuture, onBlur, ...fieldProps }: Props): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { date } = parseTypedDate(value, today);
  return (
    <>
      <TextField
        {...fieldProps}
        // Shows how the text was read, which reveals a swapped day and month.
        hint={[date && `${formatLongDate(date)}.`, fieldProps.hint].filter(Boolean).join(' ') || undefined}
        placeholder={t`ДД.ММ.РРРР`}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={MAX_TYPED_DATE_LENGTH}
        onBlur={() => {
          // A stored `вчора` would mean another date tomorrow.
          if (date) onChangeText(formatNumericDate(date));
          onBlur();
        }}
        right={
          <TextInput.Icon
            icon={() => <Icon name="calendar-month-outline" />}
            accessibilityLabel={t`Відкрити календар: ${label}`}
            forceTextInputFocus={false}
            style={styles.calendarButton}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(true);
            }}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={date && (allowsFuture || date < today) ? date : today}
          maximumDate={allowsFuture ? undefined : today}
          onSelect={(selectedDate) => {
            setIsPickerOpen(false);
            onChangeText(formatNumericDate(selectedDate));
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendarButton: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE } });
