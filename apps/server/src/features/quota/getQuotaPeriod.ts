import { TZDate } from '@date-fns/tz';
import { KYIV_TIME_ZONE } from '@legal-rights/contracts/quota';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';

/** The Kyiv calendar month that contains `now`. */
export function getQuotaPeriod(now: Date): { periodMonth: string; resetsAt: Date } {
  const monthStart = startOfMonth(new TZDate(now, KYIV_TIME_ZONE));
  return {
    periodMonth: lightFormat(monthStart, 'yyyy-MM'),
    resetsAt: new Date(addMonths(monthStart, 1).getTime()),
  };
}
