import { addPeriod, type CalendarDate } from '@legal-rights/content/dates';
import { t } from '@lingui/core/macro';
import type { LocalNotification } from '../../device/notifications';

const LEAD_DAY_COUNTS = [30, 7, 3, 1, 0];

/** 09:00 in Kyiv in winter and 10:00 in summer, so a whole working day remains wherever the phone is. */
const NOTIFICATION_TIME = 'T07:00:00Z';

/** iOS keeps no more pending notifications than this. Later ones are scheduled when the app next opens. */
const MAX_NOTIFICATION_COUNT = 64;

/** Takes dates only and uses one fixed text, so nothing about a case can reach the lock screen. */
export function createNotifications(dueDates: CalendarDate[], now: Date): LocalNotification[] {
  const dates = dueDates.flatMap((dueDate) =>
    LEAD_DAY_COUNTS.map((dayCount) => addPeriod(dueDate, { count: -dayCount, unit: 'day' })),
  );
  return [...new Set(dates)]
    .sort()
    .map((date) => new Date(date + NOTIFICATION_TIME))
    .filter((time) => time > now)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((time) => ({
      title: t`Нагадування`,
      body: t`Наближається збережена дата. Подробиці — у застосунку.`,
      time,
    }));
}
