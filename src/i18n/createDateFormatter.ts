import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { preventLineBreaks } from '../lib/formatting';
import { i18n } from './i18n';

/** Formats ISO 8601 times in the phone's time zone, locale and clock format. */
export function createDateFormatter(locale: string | undefined, uses24HourClock: boolean) {
  const createFormat = (options: Intl.DateTimeFormatOptions) => {
    // Constructing a DateTimeFormat is slow, so each is built on first use and kept.
    let format: Intl.DateTimeFormat | undefined;
    return (isoTime: string) => {
      format ??= new Intl.DateTimeFormat(locale, options);
      return format.format(new Date(isoTime));
    };
  };
  const clockOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  const formatClockTime = createFormat(clockOptions);
  const formatTime = (isoTime: string) => preventLineBreaks(formatClockTime(isoTime));
  const formatFullDate = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatShortDate = createFormat({ day: 'numeric', month: 'short' });
  const formatWeekday = createFormat({ weekday: 'long', day: 'numeric', month: 'long' });

  const formatDay = (isoTime: string, formatThisYear: (isoTime: string) => string) => {
    const date = new Date(isoTime);
    if (isToday(date)) {
      return i18n.t('common.today');
    }
    if (isYesterday(date)) {
      return i18n.t('common.yesterday');
    }
    return isThisYear(date) ? formatThisYear(isoTime) : formatFullDate(isoTime);
  };
  const appendTime = (day: string, isoTime: string): string =>
    i18n.t('common.dayAndTime', { day, time: formatTime(isoTime) });

  return {
    /** "08:52" */
    formatTime,
    /** "08:52:07" */
    formatTimeWithSeconds: createFormat({ ...clockOptions, second: '2-digit' }),
    /** "Today", "Sunday 3 January", "3 Jan 2025" */
    formatDayHeading: (isoTime: string) => formatDay(isoTime, formatWeekday),
    /** "Today, 08:52", "3 Jan, 08:52" */
    formatDateTime: (isoTime: string) => appendTime(formatDay(isoTime, formatShortDate), isoTime),
    /** "today, 08:52", for the middle of a sentence. */
    formatInlineDateTime: (isoTime: string) => {
      const day = formatDay(isoTime, formatShortDate);
      const isWord = isToday(new Date(isoTime)) || isYesterday(new Date(isoTime));
      return appendTime(isWord ? day.toLowerCase() : day, isoTime);
    },
    /** "3 Jan 2027, 08:52", for text that is read on another day. */
    formatFullDateTime: (isoTime: string) => appendTime(formatFullDate(isoTime), isoTime),
  };
}
