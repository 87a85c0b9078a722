import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import {parseISO} from 'date-fns/parseISO';

/** Returns the device's calendar date as `yyyy-mm-dd`, which sorts like event dates. */
export const getTodayDate = () => format(Date.now(), 'yyyy-MM-dd');

/**
 * Formats a `yyyy-mm-dd` date identically in every time zone: `parseISO` reads
 * it as local midnight, whereas `new Date` reads it as UTC.
 */
export const formatCalendarDate = (date: string, pattern: string) =>
  format(parseISO(date), pattern);

/** For example "Mar 11–13" or "Mar 30 – Apr 2". */
export const formatDateRange = (
  startDate: string | null,
  endDate: string | null,
) => {
  const firstDate = startDate ?? endDate;
  if (!firstDate) {
    return 'Dates to come';
  }
  const start = formatCalendarDate(firstDate, 'MMM d');
  if (!endDate || endDate === firstDate) {
    return start;
  }
  return isSameMonth(parseISO(firstDate), parseISO(endDate))
    ? `${start}–${formatCalendarDate(endDate, 'd')}`
    : `${start} – ${formatCalendarDate(endDate, 'MMM d')}`;
};

export const formatTime = (timestamp: number) => format(timestamp, 'h:mm a');

const formatDay = (timestamp: number) =>
  format(timestamp, isThisYear(timestamp) ? 'MMM d' : 'MMM d, yyyy');

/** For a list row: "9:42 AM" today, otherwise "Mar 11, 9:42 AM". */
export const formatTimestamp = (timestamp: number) =>
  isToday(timestamp)
    ? formatTime(timestamp)
    : `${formatDay(timestamp)}, ${formatTime(timestamp)}`;

/** For a sentence: "today at 9:42 AM", "yesterday at ..." or "Mar 11 at ...". */
export const formatDayAndTime = (timestamp: number) => {
  const time = formatTime(timestamp);
  if (isToday(timestamp)) {
    return `today at ${time}`;
  }
  return `${isYesterday(timestamp) ? 'yesterday' : formatDay(timestamp)} at ${time}`;
};

export const formatTimeWithSeconds = (timestamp: number) =>
  format(timestamp, 'h:mm:ss a');
