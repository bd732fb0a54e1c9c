import { countDays, type CalendarDate, type Period } from '@legal-rights/content/dates';
import { plural, t } from '@lingui/core/macro';

export function formatPeriod({ count, unit }: Period): string {
  switch (unit) {
    case 'day':
      return plural(count, { one: '# день', few: '# дні', other: '# днів' });
    case 'working_day':
      return plural(count, { one: '# робочий день', few: '# робочі дні', other: '# робочих днів' });
    case 'month':
      return plural(count, { one: '# місяць', few: '# місяці', other: '# місяців' });
    case 'year':
      return plural(count, { one: '# рік', few: '# роки', other: '# років' });
  }
}

export function formatDaysLeft(lastDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDays(today, lastDate);
  if (dayCount === 0) return t`Сьогодні останній день`;
  if (dayCount === 1) return t`Завтра останній день`;
  if (dayCount > 0)
    return plural(dayCount, { one: 'Залишився # день', few: 'Залишилося # дні', other: 'Залишилося # днів' });
  const period = formatPeriod({ count: -dayCount, unit: 'day' });
  return t`Строк минув ${period} тому`;
}
