import { TZDate } from '@date-fns/tz';
import { KYIV_TIME_ZONE } from '@legal-rights/contracts/quota';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';

interface QuotaPeriod {
  periodMonth: string;
  resetsAt: Date;
}

/** Time zone arithmetic is slow, and nearly every call is about the same month. */
let lastResult: { startsAt: Date; period: QuotaPeriod } | undefined;

/** The Kyiv calendar month that contains `now`. */
export function getQuotaPeriod(now: Date): QuotaPeriod {
  if (!lastResult || now < lastResult.startsAt || now >= lastResult.period.resetsAt) {
    const startsAt = startOfMonth(new TZDate(now, KYIV_TIME_ZONE));
    const resetsAt = new Date(addMonths(startsAt, 1).getTime());
    lastResult = { startsAt, period: { periodMonth: lightFormat(startsAt, 'yyyy-MM'), resetsAt } };
  }
  return lastResult.period;
}
