import { parseTypedDate, type CalendarDate } from '@legal-rights/content/dates';
import { ILLEGIBLE_MARK } from '../reading/transcribeRow.ts';

const MONTH =
  'січня|лютого|березня|квітня|травня|червня|липня|серпня|вересня|жовтня|листопада|грудня|' +
  'января|февраля|марта|апреля|мая|июня|июля|августа|сентября|октября|ноября|декабря';
const MARK = ILLEGIBLE_MARK.replace(/[[\]]/g, '\\$&');
const DATE = new RegExp(
  String.raw`(?<![\d./])(?<!№ ?)(?:\d{1,2}(?:\. ?|[/-])\d{2}(?:\. ?|[/-])(?:19|20)\d{2}|(?<!п\. ?)\d{2}\.\d{2}\.(?:[23]\d|\d{2}(?= ?р)))(?!\d)|` +
    String.raw`(?:[«"“„] ?)?(?<!\d)(?:\d{1,2}|${MARK})[ »"”_]{1,4}(?:${MONTH})[ _]{1,3}(?:\d{4}|${MARK})`,
  'giu',
);

export interface DateMention {
  /** Absent when a part of the date was not legible. */
  date?: CalendarDate;
  textBefore: string;
  textAfter: string;
}

/** `today` only places a two-digit year in its century. */
export function findDates(text: string, today: CalendarDate): DateMention[] {
  return Array.from(text.matchAll(DATE), (match) => ({
    date: parseTypedDate(match[0], today).date,
    textBefore: text.slice(0, match.index),
    textAfter: text.slice(match.index + match[0].length),
  }));
}

export function isBirthDate({ textBefore, textAfter }: DateMention): boolean {
  return (
    /народж\S*\P{L}+$/iu.test(textBefore.slice(-20)) || /^ ?(?:р\. ?н\.|(?:року|р\.) народж)/i.test(textAfter)
  );
}
