import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {parseCalendarDate} from './calendarDate';

export type UnitSystem = 'metric' | 'imperial';
export type DecimalSeparator = '.' | ',';
type Timestamp = string | number | Date;

export const SQUARE_METRES_PER_HECTARE = 10_000;
const SQUARE_METRES_PER_ACRE = 4046.8564224;
const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;

interface FormatOptions {
  locale: string;
  decimalSeparator: DecimalSeparator;
  units: UnitSystem;
}

export function createFormatters({
  locale,
  decimalSeparator,
  units,
}: FormatOptions) {
  const dayOptions = {day: 'numeric', month: 'short', year: 'numeric'} as const;
  const dateFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...dayOptions,
    hour: 'numeric',
    minute: '2-digit',
  });

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return value.toLocaleString(locale, {maximumFractionDigits});
  }

  /** Uses fewer fraction digits as `value` grows: 3.42, 34.2, 342. */
  function formatMeasure(value: number, unit: string): string {
    const fractionDigits = value < 10 ? 2 : value < 100 ? 1 : 0;
    return `${formatNumber(value, fractionDigits)} ${unit}`;
  }

  function formatArea(squareMetres: number): string {
    const isSmall = squareMetres > 0 && squareMetres < 1000;
    if (units === 'imperial') {
      return isSmall
        ? `${formatNumber(squareMetres / METRES_PER_FOOT ** 2)} ft²`
        : formatMeasure(squareMetres / SQUARE_METRES_PER_ACRE, 'ac');
    }
    return isSmall
      ? `${formatNumber(squareMetres)} m²`
      : formatMeasure(squareMetres / SQUARE_METRES_PER_HECTARE, 'ha');
  }

  function formatDistance(metres: number): string {
    if (units === 'imperial') {
      const feet = metres / METRES_PER_FOOT;
      return feet < 1000
        ? `${formatNumber(feet)} ft`
        : formatMeasure(metres / METRES_PER_MILE, 'mi');
    }
    return metres < 1000
      ? `${formatNumber(metres)} m`
      : formatMeasure(metres / 1000, 'km');
  }

  function formatSpeed(metresPerSecond: number): string {
    const metresPerHour = metresPerSecond * 3600;
    return units === 'imperial'
      ? `${formatNumber(metresPerHour / METRES_PER_MILE, 1)} mph`
      : `${formatNumber(metresPerHour / 1000, 1)} km/h`;
  }

  function formatFileSize(bytes: number): string {
    return bytes < 1_000_000
      ? `${formatNumber(Math.ceil(bytes / 1000))} kB`
      : `${formatNumber(bytes / 1_000_000, 1)} MB`;
  }

  /** Lower case, for use inside a sentence: "updated 2 h ago". */
  function formatTimeAgo(timestamp: Timestamp, now = new Date()): string {
    const minuteCount = differenceInMinutes(now, timestamp);
    const dayCount = differenceInCalendarDays(now, timestamp);
    if (minuteCount < 1) {
      return 'just now';
    }
    if (minuteCount < 60) {
      return `${minuteCount} min ago`;
    }
    if (minuteCount < 24 * 60) {
      return `${Math.floor(minuteCount / 60)} h ago`;
    }
    if (dayCount < 7) {
      return dayCount <= 1 ? 'yesterday' : `${dayCount} days ago`;
    }
    return dateFormat.format(new Date(timestamp));
  }

  return {
    decimalSeparator,
    formatNumber,
    formatArea,
    formatDistance,
    formatSpeed,
    formatFileSize,
    formatTimeAgo,
    formatDateTime: (timestamp: Timestamp) =>
      dateTimeFormat.format(new Date(timestamp)),
    formatCalendarDate: (calendarDate: string) =>
      dateFormat.format(parseCalendarDate(calendarDate)),
    /** Localises a decimal string without converting it to a float. */
    formatDecimal: (decimal: string) => decimal.replace('.', decimalSeparator),
    /** Returns "1 point" or "2,000 points". */
    formatCount: (count: number, singular: string, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Returns m:ss, or h:mm:ss from one hour. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
