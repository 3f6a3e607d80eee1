import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {setHours} from 'date-fns/setHours';

/** Returns local noon of a YYYY-MM-DD date, which no daylight-saving shift moves to another day. */
export function parseCalendarDate(calendarDate: string): Date {
  return setHours(parseISO(calendarDate), 12);
}

/** Returns the local calendar date of `date`, as YYYY-MM-DD. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
