import type { CalendarDate } from '@legal-rights/content/dates';

/** Props of a calendar dialog, which is open while mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}
