import { parseISO } from 'date-fns/parseISO';

const EARLIEST_PLAUSIBLE_TIME_MS = Date.UTC(2015, 0, 1);
const MAX_CLOCK_LEAD_MS = 24 * 60 * 60 * 1000;

// Eight digits are a date in the basic ISO 8601 format. A shorter number is an uptime, not a year.
const UNIX_SECONDS_PATTERN = /^(?!\d{8}$)\d+(\.\d+)?$/;
const TIME_PATTERN = /[T ]\d/;
const TIME_WITH_ZONE_PATTERN = /[T ][\d:.,]+(Z|[+-]\d\d(:?\d\d)?)$/;
const TIME_WITHOUT_ZONE_PATTERN = /[T ][\d:.,]+$/;

function parseTimeMs(text: string): number {
  if (UNIX_SECONDS_PATTERN.test(text)) {
    return Number(text) * 1000;
  }
  if (TIME_WITH_ZONE_PATTERN.test(text)) {
    return parseISO(text).getTime();
  }
  // parseISO would read a time without a zone as local time.
  if (TIME_WITHOUT_ZONE_PATTERN.test(text)) {
    return parseISO(`${text}Z`).getTime();
  }
  return TIME_PATTERN.test(text) ? NaN : parseISO(`${text}T00:00Z`).getTime();
}

/** Returns ISO 8601 in UTC, or null for a value that only a device without a clock would report. */
export function parseDeviceDate(value: unknown): string | null {
  if (typeof value !== 'string' && typeof value !== 'number') {
    return null;
  }
  const timeMs = typeof value === 'number' ? value * 1000 : parseTimeMs(value.trim().toUpperCase());
  const isPlausible =
    timeMs >= EARLIEST_PLAUSIBLE_TIME_MS && timeMs <= Date.now() + MAX_CLOCK_LEAD_MS;
  return isPlausible ? new Date(timeMs).toISOString() : null;
}
